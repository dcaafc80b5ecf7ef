import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';
import type { ColorValue } from 'react-native';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  color: ColorValue;
  size?: number;
}

/** A decoration: the control around it carries the accessibility label. */
export function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  return <MaterialCommunityIcons aria-hidden color={color} name={name} size={size} />;
}
