import { useStore } from 'zustand';

import { useServices } from './ServicesContext';

export function useIsAudioRunning(): boolean {
  return useStore(useServices().audioSession.statusStore, (status) => status === 'running');
}
