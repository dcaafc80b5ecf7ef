import { createStore, type StoreApi } from 'zustand';

import { MonitorKind } from '@/modules/flute-engine/src/types';

import { isLearnableController } from './controllerNumbers';
import { type MidiInput, type MidiMessage, MidiStatus } from './MidiInput';

const MAX_MESSAGE_COUNT = 20;

export interface MonitorState {
  /** Newest first. */
  messages: MidiMessage[];
  isPaused: boolean;
  /** Set while Learn waits. It is called once, with the controller number. */
  learnListener?: (controller: number) => void;
}

export interface Monitor {
  store: StoreApi<MonitorState>;
  /** Receives messages until the returned function is called, which also ends Learn. */
  watchMessages: () => () => void;
}

function isLearnable({ kind, status, data1 }: MidiMessage): boolean {
  return (
    kind === MonitorKind.Accepted &&
    status === MidiStatus.ControlChange &&
    isLearnableController(data1)
  );
}

export function createMonitor(midiInput: MidiInput): Monitor {
  const store = createStore<MonitorState>(() => ({ messages: [], isPaused: false }));

  function handleMessages(batch: MidiMessage[]): void {
    const { messages, isPaused, learnListener } = store.getState();
    if (!isPaused) {
      const newMessages = batch.slice(-MAX_MESSAGE_COUNT).reverse();
      store.setState({ messages: [...newMessages, ...messages].slice(0, MAX_MESSAGE_COUNT) });
    }
    const learnedMessage = batch.find(isLearnable);
    if (learnListener && learnedMessage) {
      store.setState({ learnListener: undefined });
      learnListener(learnedMessage.data1);
    }
  }

  return {
    store,
    watchMessages: () => {
      const unsubscribe = midiInput.onMessage(handleMessages);
      return () => {
        unsubscribe();
        store.setState({ learnListener: undefined });
      };
    },
  };
}
