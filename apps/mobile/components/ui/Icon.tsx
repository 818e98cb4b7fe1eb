import type { ComponentProps } from 'react';

import { IconSet } from '@/lib/theme/IconSet';
import { getToneColor, type Tone } from '@/lib/theme/themes';
import { useTheme } from '@/lib/theme/useTheme';

export type IconName = ComponentProps<typeof IconSet>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, tone = 'secondary' }: IconProps) {
  const theme = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={getToneColor(theme, tone)} />;
}
