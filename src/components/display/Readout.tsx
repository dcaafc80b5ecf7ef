import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import type { SnapshotProps } from '@/src/context/useEngineSnapshot';
import { useBreathController } from '@/src/context/useSetting';
import { colors } from '@/src/theme';

import { formatReadout, type ReadoutTexts } from './formatReadout';
import { AppText } from '../controls/AppText';
import { LiveText } from '../controls/LiveText';

interface Field {
  name: keyof ReadoutTexts;
  accessibilityLabel: string;
  characterCount: number;
}

const CELLS: { label: string; fields: Field[] }[] = [
  { label: 'Note', fields: [{ name: 'note', accessibilityLabel: 'Note', characterCount: 3 }] },
  { label: 'Hz', fields: [{ name: 'frequency', accessibilityLabel: 'Hertz', characterCount: 5 }] },
  {
    label: 'Velocity',
    fields: [{ name: 'velocity', accessibilityLabel: 'Velocity', characterCount: 3 }],
  },
  {
    label: 'Breath',
    fields: [
      { name: 'breath', accessibilityLabel: 'Breath', characterCount: 4 },
      { name: 'breathOrigin', accessibilityLabel: 'Breath from', characterCount: 4 },
    ],
  },
  { label: 'Voice', fields: [{ name: 'voice', accessibilityLabel: 'Voice', characterCount: 7 }] },
];

function FieldText({
  name,
  texts,
  ...textProps
}: Field & { texts: DerivedValue<ReadoutTexts> }): ReactNode {
  const text = useDerivedValue(() => {
    'worklet';
    return texts.get()[name];
  });
  return (
    <LiveText
      style={[styles.field, fieldStyles[name]]}
      testID={`readout-${name}`}
      text={text}
      {...textProps}
    />
  );
}

export function Readout({ snapshot }: SnapshotProps): ReactNode {
  const breathController = useBreathController();
  const texts = useDerivedValue(() => {
    'worklet';
    return formatReadout(snapshot.get(), breathController);
  });

  return (
    <View style={styles.readout}>
      {CELLS.map(({ label, fields }, index) => (
        <View key={label} style={[styles.cell, index > 0 && styles.dividedCell]}>
          <View style={styles.fields}>
            {fields.map((field) => (
              <FieldText key={field.name} texts={texts} {...field} />
            ))}
          </View>
          <AppText aria-hidden color={colors.textMuted} variant="label">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  cell: { flexGrow: 1, alignItems: 'center', gap: 1 },
  fields: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
  field: { textAlign: 'center' },
});

const fieldStyles: Partial<Record<Field['name'], TextStyle>> = StyleSheet.create({
  note: { color: colors.accent },
  breath: { textAlign: 'right', color: colors.breath },
  // Five characters of this size fit in the width of four.
  breathOrigin: { fontSize: 11, textAlign: 'left', color: colors.textMuted },
});
