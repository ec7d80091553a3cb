import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { iconSizes } from '@/lib/theme/tokens';
import { useForegroundColor, type ForegroundProps } from './Text';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps extends ForegroundProps {
  name: IconName;
  size?: keyof typeof iconSizes;
}

/** Decorative: the text or the control around it carries the meaning. */
export function Icon({ name, size = 'medium', ...foreground }: IconProps): ReactNode {
  return (
    <Feather
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={useForegroundColor(foreground)}
    />
  );
}
