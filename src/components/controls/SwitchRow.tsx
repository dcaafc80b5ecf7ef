import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, TRANSITION_MS } from '@/src/theme';

import { Row, type RowProps } from './Row';
import { TapTarget, type TapTargetProps } from './TapTarget';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps
  extends Omit<RowProps, 'children'>, Pick<TapTargetProps, 'onPressWorklet' | 'accessibilityHint'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles wherever it is tapped. A native switch would not work while keys are held. */
export function SwitchRow({
  isOn,
  onChange,
  onPressWorklet,
  accessibilityHint,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const trackStyle = useAnimatedStyle(() => {
    'worklet';
    return {
      backgroundColor: withTiming(isOn ? colors.accent : colors.track, { duration: TRANSITION_MS }),
    };
  });
  const thumbStyle = useAnimatedStyle(() => {
    'worklet';
    return {
      transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
    };
  });

  return (
    <TapTarget
      accessibilityHint={
        typeof rowProps.caption === 'string' ? rowProps.caption : accessibilityHint
      }
      accessibilityLabel={rowProps.label}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      onPressWorklet={onPressWorklet}
    >
      <Row {...rowProps}>
        <Animated.View style={[styles.track, trackStyle]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </Animated.View>
      </Row>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.textPrimary,
  },
});
