import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

interface RoutePointRowProps {
  kind: 'origin' | 'stop' | 'destination';
  /** Names the point for screen readers. */
  title: string;
  label: string;
  placeholder?: string;
  onPress: () => void;
  /** Controls at the end of the row. */
  children?: ReactNode;
}

export function RoutePointRow(props: RoutePointRowProps) {
  const { kind, title, label, placeholder, onPress, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}: ${label || placeholder}`}
        onPress={onPress}
        style={styles.point}
      >
        <View style={[styles.marker, styles[kind]]} />
        <BodyText
          bold={label !== ''}
          tone={label ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.label}
        >
          {label || placeholder}
        </BodyText>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  point: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  marker: { width: 11, height: 11 },
  origin: { borderWidth: 2, borderColor: colors.secondary },
  stop: { backgroundColor: colors.highlight, transform: [{ rotate: '45deg' }, { scale: 0.75 }] },
  destination: { backgroundColor: colors.primary },
}));
