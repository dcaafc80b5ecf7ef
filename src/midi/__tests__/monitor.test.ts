import { MonitorKind } from '@/modules/flute-engine/src/types';

import { describeMessage } from '../describeMessage';
import { createMonitor } from '../monitor';

function learnFrom(kind, state = {}) {
  const learnListener = jest.fn();
  const message = { kind, status: 176, channel: 1, data1: 7, data2: 64 };
  const monitor = createMonitor({ onMessage: (listener) => listener([message]) });
  monitor.store.setState({ ...state, learnListener });
  monitor.watchMessages();
  return learnListener;
}

test('Learn ignores a controller on another channel', () => {
  expect(learnFrom(MonitorKind.Filtered)).not.toHaveBeenCalled();
});

test('Learn works while the monitor is paused', () => {
  expect(learnFrom(MonitorKind.Accepted, { isPaused: true })).toHaveBeenCalledWith(7);
});

test.each([
  [[0x90, 60, 0], 'Note off', 'C4'],
  [[0xb0, 7, 96], 'Control', 'CC7 · 96'],
  [[0xe0, 0x7f, 0x7f], 'Pitch bend', '+8191'],
  [[0xe0, 0, 0], 'Pitch bend', '-8192'],
  [[0xd0, 32, 0], 'Aftertouch', '32'],
  [[0xf0, 0, 0], 'System', 'Exclusive'],
])('message %j is described as %s, %s', ([status, data1, data2], type, data) => {
  expect(describeMessage({ status, data1, data2 })).toEqual({ type, data });
});
