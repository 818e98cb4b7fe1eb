import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS, spacing } from '@/lib/theme/tokens';

/** An opaque plate over the top left corner of a scene, which keeps its text legible. */
export function SceneLabel({ children }: { children: ReactNode }) {
  return <View style={useStyles().label}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderBottomRightRadius: RADIUS,
    backgroundColor: colors.background,
  },
}));
