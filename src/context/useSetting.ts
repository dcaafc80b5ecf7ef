import { useStore } from 'zustand';

import { getBreathController } from '@/src/settings/breathSources';
import type { Settings } from '@/src/settings/schema';

import { useServices } from './ServicesContext';

/** Like `useState`, for one setting. The component renders only when that setting changes. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
  const { settingsStore } = useServices();
  const value = useStore(settingsStore, (settings) => settings[name]);
  return [value, (nextValue) => settingsStore.setState({ [name]: nextValue })];
}

/** Returns the CC number that is mapped to breath. */
export function useBreathController(): number {
  return useStore(useServices().settingsStore, getBreathController);
}
