import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Parameter } from '@/src/settings/parameters';
import { colors, radii } from '@/src/theme';

import { Icon } from './Icon';
import { TapTarget } from './TapTarget';

interface StepperProps {
  /** Names the buttons: "Octave" gives "Octave down" and "Octave up". */
  label: string;
  parameter: Parameter;
  value: number;
  onChange: (value: number) => void;
  /** Shows the value, between the buttons. */
  children: ReactNode;
}

export function Stepper({ label, parameter, value, onChange, children }: StepperProps): ReactNode {
  return (
    <View style={styles.stepper}>
      <TapTarget
        accessibilityLabel={`${label} down`}
        isDisabled={value <= parameter.min}
        onPress={() => onChange(value - parameter.step)}
        style={styles.button}
      >
        <Icon color={colors.textPrimary} name="minus" />
      </TapTarget>
      <View
        accessibilityLabel={`${label}: ${value}`}
        accessibilityLiveRegion="polite"
        accessible
        style={styles.value}
      >
        {children}
      </View>
      <TapTarget
        accessibilityLabel={`${label} up`}
        isDisabled={value >= parameter.max}
        onPress={() => onChange(value + parameter.step)}
        style={styles.button}
      >
        <Icon color={colors.textPrimary} name="plus" />
      </TapTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  button: { alignItems: 'center' },
  value: { alignItems: 'center' },
});
