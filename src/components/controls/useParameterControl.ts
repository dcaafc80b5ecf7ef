import { useEffect } from 'react';
import type { AccessibilityProps } from 'react-native';
import { type ComposedGesture, Gesture, type TapGesture } from 'react-native-gesture-handler';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';
import { type Parameter, PARAMETERS, type SliderParameterName } from '@/src/settings/parameters';
import {
  convertPositionToValue,
  convertValueToPosition,
  formatValue,
  stepValue,
} from '@/src/settings/parameterScale';

import { getAdjustmentProps } from './accessibilityActions';
import { playSuccessHaptic } from './haptics';

const DRAG_START_DISTANCE = 6;
const SCROLL_START_DISTANCE = 10;
/** Half of a long press, so that giving one up changes nothing. */
const MAX_TAP_DURATION_MS = 250;

interface ParameterControlOptions {
  name: SliderParameterName;
  label: string;
  /** How far the finger travels from the lowest value to the highest. */
  travel: number;
  /** Where the lowest value lies in the view that has `trackGesture`. */
  trackStartX?: number;
  /** Off on Play, where a finger may rest on a slider before it moves. */
  hasLongPressReset?: boolean;
}

interface ParameterControl {
  /** From 0 to 1. */
  position: DerivedValue<number>;
  valueText: DerivedValue<string>;
  isDragging: SharedValue<boolean>;
  /** A sideways drag changes the value from where it is, and a long press may reset it. */
  gesture: ComposedGesture;
  /** For the track: a quick tap moves the value there. */
  trackGesture: TapGesture;
  accessibilityProps: AccessibilityProps;
}

/** The behavior of a slider. A drag goes straight to the engine, and is stored when it ends. */
export function useParameterControl({
  name,
  label,
  travel,
  trackStartX = 0,
  hasLongPressReset = false,
}: ParameterControlOptions): ParameterControl {
  const { setParam } = useServices().audioEngine;
  const [storedValue, storeValue] = useSetting(name);
  const parameter: Parameter = PARAMETERS[name];

  const value = useSharedValue(storedValue);
  const isDragging = useSharedValue(false);
  const dragStartPosition = useSharedValue(0);
  const touchDownX = useSharedValue(0);
  useEffect(() => value.set(storedValue), [value, storedValue]);

  const position = useDerivedValue(() => {
    'worklet';
    return convertValueToPosition(parameter, value.get());
  });
  const valueText = useDerivedValue(() => {
    'worklet';
    return formatValue(parameter, value.get());
  });

  function resetValue(): void {
    playSuccessHaptic();
    storeValue(parameter.defaultValue);
  }

  const moveToPosition = (nextPosition: number): void => {
    'worklet';
    value.set(convertPositionToValue(parameter, nextPosition));
    setParam(name, value.get());
  };

  const trackGesture = Gesture.Tap()
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(DRAG_START_DISTANCE)
    .onStart(({ x }) => {
      'worklet';
      moveToPosition((x - trackStartX) / travel);
      scheduleOnRN(storeValue, value.get());
    });

  const drag = Gesture.Pan()
    .withTestId(`drag-${name}`)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onBegin(({ absoluteX }) => {
      'worklet';
      touchDownX.set(absoluteX);
      dragStartPosition.set(position.get());
    })
    .onUpdate(({ absoluteX }) => {
      'worklet';
      isDragging.set(true);
      moveToPosition(dragStartPosition.get() + (absoluteX - touchDownX.get()) / travel);
    })
    .onEnd(() => {
      'worklet';
      isDragging.set(false);
      scheduleOnRN(storeValue, value.get());
    });

  const longPress = Gesture.LongPress()
    .withTestId(`long-press-${name}`)
    .enabled(hasLongPressReset)
    .onStart(() => {
      'worklet';
      scheduleOnRN(resetValue);
    });

  const accessibilityProps = getAdjustmentProps({
    label,
    valueText: formatValue(parameter, storedValue),
    onStep: (direction) => storeValue(stepValue(parameter, storedValue, direction)),
    onReset: resetValue,
  });

  return {
    position,
    valueText,
    isDragging,
    gesture: Gesture.Race(drag, longPress),
    trackGesture,
    accessibilityProps,
  };
}
