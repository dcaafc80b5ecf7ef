import { useServices } from '@/src/context/ServicesContext';
import { useSetting } from '@/src/context/useSetting';

interface VibratoToggle {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  onPressWorklet: () => void;
}

/** Players switch vibrato in the middle of a note, so the press also goes straight to the engine. */
export function useVibratoToggle(): VibratoToggle {
  const { setParam } = useServices().audioEngine;
  const [isOn, onChange] = useSetting('vibratoOn');
  const onPressWorklet = (): void => {
    'worklet';
    setParam('vibratoOn', isOn ? 0 : 1);
  };
  return { isOn, onChange, onPressWorklet };
}
