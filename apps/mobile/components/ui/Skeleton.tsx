import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

import { Card } from './Card';
import { ListGroup } from './ListGroup';

function LoadingRegion({ children }: { children: ReactNode }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={opacityStyle}>
      {children}
    </Animated.View>
  );
}

function Block({ width, height }: { width: DimensionValue; height: number }) {
  const styles = useStyles();
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <LoadingRegion>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Block width={36} height={36} />
            <View style={styles.lines}>
              <Block width={index % 2 === 0 ? '55%' : '40%'} height={12} />
              <Block width="75%" height={8} />
            </View>
            <Block width={56} height={14} />
          </View>
        ))}
      </ListGroup>
    </LoadingRegion>
  );
}

export function SkeletonCard({ height = 160 }: { height?: number }) {
  const styles = useStyles();
  return (
    <LoadingRegion>
      <Card style={[styles.card, { height }]}>
        <Block width="35%" height={10} />
        <Block width="60%" height={Math.min(32, height / 4)} />
      </Card>
    </LoadingRegion>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: 2, backgroundColor: colors.border },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
