import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { layOutViews } from './launchApp';

/** Calls a gesture's worklet, as the UI thread would. */
export function emitGesture(testId, callbackName, ...callbackArguments) {
  return act(async () => {
    getByGestureTestId(testId).handlers[callbackName](...callbackArguments);
    await jest.advanceTimersByTimeAsync(0);
  });
}

/** Uses a control as a screen reader does. Playwright covers real taps. */
export async function performAction(label, actionName) {
  const control = screen.getAllByLabelText(label).at(-1);
  await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } }));
  await layOutViews();
}

export function pressControl(label) {
  return performAction(label, 'activate');
}

export async function startDrag(gestureTestId, distance) {
  await emitGesture(gestureTestId, 'onBegin', { absoluteX: 0 });
  await emitGesture(gestureTestId, 'onUpdate', { absoluteX: distance });
}

/** A slider's thumb travels 298 points in these tests. */
export async function dragSlider(parameterName, distance) {
  await startDrag(`drag-${parameterName}`, distance);
  await emitGesture(`drag-${parameterName}`, 'onEnd');
}

let lastTouchId = 0;

/** Touches a key at `depth`, from 0 at its top to 1 at its bottom. */
export async function touchKey(keyNote, depth = 0.8) {
  const { left, top, width, height } = StyleSheet.flatten(
    screen.getByTestId(`key-${keyNote}`).props.style,
  );
  const touch = { id: ++lastTouchId, x: left + width / 2, y: top + depth * height };
  const emitTouch = (callbackName) =>
    emitGesture('keys', callbackName, { changedTouches: [touch] }, { activate: () => {} });

  await emitTouch('onTouchesDown');
  return {
    moveBy: (distanceX, distanceY) => {
      touch.x += distanceX;
      touch.y += distanceY;
      return emitTouch('onTouchesMove');
    },
    lift: () => emitTouch('onTouchesUp'),
  };
}

export function listLitKeys() {
  return screen
    .getAllByTestId(/^light-/, { includeHiddenElements: true })
    .filter((light) => getAnimatedStyle(light).opacity > 0)
    .map((light) => light.props.testID.replace('light-', ''));
}

export function readLiveText(testId) {
  return screen.getByTestId(testId, { includeHiddenElements: true }).props.jestAnimatedProps.value
    .text;
}
