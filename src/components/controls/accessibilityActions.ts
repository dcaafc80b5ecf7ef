import type { AccessibilityProps } from 'react-native';

/** Lets a screen reader press a view. VoiceOver uses the first handler, and TalkBack the second. */
export function getActivationProps(onActivate: () => void): AccessibilityProps {
  return {
    accessible: true,
    onAccessibilityTap: onActivate,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
  };
}

interface Adjustment {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
  onReset: () => void;
}

/** Lets a screen reader increment, decrement and reset a view's value. */
export function getAdjustmentProps({
  label,
  valueText,
  onStep,
  onReset,
}: Adjustment): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityLabel: label,
    'aria-valuetext': valueText,
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'reset', label: 'Reset' },
    ],
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (actionName === 'reset') {
        onReset();
      } else {
        onStep(actionName === 'increment' ? 1 : -1);
      }
    },
  };
}
