import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MonitorKind } from '@/modules/flute-engine/src/types';
import { describeMessage } from '@/src/midi/describeMessage';
import { type MidiMessage, MidiStatus } from '@/src/midi/MidiInput';
import { colors, spacing } from '@/src/theme';

import { AppText } from '../controls/AppText';
import { useFontScale } from '../controls/fontScale';

/** The widths of the type, channel and data columns, at the default text size. */
const COLUMN_WIDTHS = [98, 38, 104];

interface MonitorColumnsProps {
  texts: [type: string, channel: string, data: string];
  textColors: [type: string, channel: string, data: string];
  variant: 'label' | 'smallValue';
  accessibilityHint?: string;
  testID?: string;
}

function MonitorColumns({
  texts,
  textColors,
  variant,
  accessibilityHint,
  testID,
}: MonitorColumnsProps): ReactNode {
  const fontScale = useFontScale();
  return (
    <View accessibilityHint={accessibilityHint} accessible style={styles.row} testID={testID}>
      {texts.map((text, index) => (
        <AppText
          key={index}
          color={textColors[index]}
          style={{ minWidth: COLUMN_WIDTHS[index] * fontScale }}
          variant={variant}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

const MUTED_COLORS: MonitorColumnsProps['textColors'] = [
  colors.textMuted,
  colors.textMuted,
  colors.textMuted,
];

export function MonitorHeading(): ReactNode {
  return (
    <MonitorColumns textColors={MUTED_COLORS} texts={['Type', 'Ch', 'Data']} variant="label" />
  );
}

function getTypeColor({ status, data1, data2 }: MidiMessage, breathController: number): string {
  if (status === MidiStatus.ControlChange && data1 === breathController) {
    return colors.breath;
  }
  return status === MidiStatus.NoteOn && data2 > 0 ? colors.accent : colors.textPrimary;
}

interface MonitorRowProps {
  message: MidiMessage;
  breathController: number;
}

export function MonitorRow({ message, breathController }: MonitorRowProps): ReactNode {
  if (message.kind === MonitorKind.ModelReset) {
    return (
      <AppText color={colors.error} style={styles.row} variant="smallValue">
        Model reset after a bad sample
      </AppText>
    );
  }

  const { type, data } = describeMessage(message);
  const isFiltered = message.kind === MonitorKind.Filtered;
  return (
    <MonitorColumns
      accessibilityHint={isFiltered ? 'Ignored: not on the input channel' : undefined}
      testID="monitor-row"
      textColors={
        isFiltered
          ? MUTED_COLORS
          : [getTypeColor(message, breathController), colors.textSecondary, colors.textPrimary]
      }
      texts={[type, message.channel > 0 ? String(message.channel) : '–', data]}
      variant="smallValue"
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
  },
});
