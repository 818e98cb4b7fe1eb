import { View } from 'react-native';

import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

export function Divider({ inset = false }: { inset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.line, inset && styles.inset]} />;
}

const useStyles = createStyles(({ colors }) => ({
  line: { height: 1, alignSelf: 'stretch', backgroundColor: colors.border },
  inset: { marginHorizontal: spacing.md },
}));
