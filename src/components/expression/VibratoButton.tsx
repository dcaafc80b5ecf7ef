import type { ReactNode } from 'react';

import { Button } from '../controls/Button';
import { useVibratoToggle } from './useVibratoToggle';

interface VibratoButtonProps {
  isIconOnly?: boolean;
}

export function VibratoButton({ isIconOnly }: VibratoButtonProps): ReactNode {
  const { isOn, onChange, onPressWorklet } = useVibratoToggle();
  return (
    <Button
      accessibilityRole="switch"
      aria-checked={isOn}
      icon="sine-wave"
      isIconOnly={isIconOnly}
      label="Vibrato"
      onPress={() => onChange(!isOn)}
      onPressWorklet={onPressWorklet}
      variant={isOn ? 'selected' : 'neutral'}
    />
  );
}
