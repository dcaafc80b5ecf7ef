import { createNativeAudioEngine } from '../createNativeAudioEngine';

test('a host function is passed on unwrapped', () => {
  const noteOn = () => {};

  expect(createNativeAudioEngine({}, { noteOn }).noteOn).toBe(noteOn);
});

test('onState delivers the state of the module event', () => {
  const audioModule = { addListener: (_, listener) => listener({ state: 'idle' }) };
  const listener = jest.fn();

  createNativeAudioEngine(audioModule, {}).onState(listener);

  expect(listener).toHaveBeenCalledWith('idle');
});
