import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/lib/theme/createStyles';
import { RADIUS } from '@/lib/theme/tokens';

import { Divider } from './Divider';

interface ListGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  isHighlighted?: boolean;
  children: ReactNode;
}

/** One slice of a `ListGroup`, for the rows of a virtualised list. */
export function ListGroupItem({ isFirst, isLast, isHighlighted, children }: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        isHighlighted && styles.highlighted,
      ]}
    >
      {!isFirst && <Divider inset />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  highlighted: { borderColor: colors.primary },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
