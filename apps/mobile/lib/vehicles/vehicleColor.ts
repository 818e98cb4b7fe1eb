import type { FuelType } from '@pitsplit/shared';
import { defaultTheme, electricTheme } from '@/lib/theme/themes';

/** The same in both themes, so that only an electric vehicle is ever green. */
export const VEHICLE_COLORS: Record<FuelType, string> = {
  gasoline: defaultTheme.colors.primary,
  diesel: defaultTheme.colors.highlight,
  electric: electricTheme.colors.primary,
  hybrid: defaultTheme.colors.secondary,
};
