import type { ReactNode } from 'react';

import { useVibratoToggle } from './useVibratoToggle';
import { Button } from '../controls/Button';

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
