import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/src/theme';

import { AppText } from './AppText';
import { useFontScale } from './fontScale';
import { TapTarget } from './TapTarget';

interface OptionPickerProps<Value> {
  accessibilityLabel: string;
  options: readonly Value[];
  selected: Value;
  onSelect: (value: Value) => void;
  /** At the default text size. Words at a larger size get fewer columns. */
  columnCount: number;
  getLabel?: (value: Value) => string;
}

/** A grid of options, of which one is selected. */
export function OptionPicker<Value extends string | number>({
  accessibilityLabel,
  options,
  selected,
  onSelect,
  columnCount,
  getLabel = String,
}: OptionPickerProps<Value>): ReactNode {
  const fontScale = useFontScale();
  const isNumeric = typeof selected === 'number';
  const fittingCount =
    isNumeric || fontScale <= 1 ? columnCount : Math.floor(columnCount / fontScale);

  return (
    <View
      accessibilityLabel={accessibilityLabel}
      accessibilityRole="radiogroup"
      style={styles.grid}
    >
      {options.map((option) => (
        <View
          key={option}
          style={[styles.cell, { flexBasis: `${Math.floor(100 / fittingCount)}%` }]}
        >
          <TapTarget
            accessibilityLabel={getLabel(option)}
            accessibilityRole="radio"
            aria-checked={option === selected}
            onPress={() => onSelect(option)}
            style={[styles.option, option === selected && styles.selectedOption]}
          >
            <AppText
              color={option === selected ? colors.textOnAccent : undefined}
              variant={isNumeric ? 'value' : 'option'}
            >
              {getLabel(option)}
            </AppText>
          </TapTarget>
        </View>
      ))}
    </View>
  );
}

const CELL_PADDING = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  option: { alignItems: 'center', borderRadius: radii.control, backgroundColor: colors.control },
  selectedOption: { backgroundColor: colors.accent },
});
