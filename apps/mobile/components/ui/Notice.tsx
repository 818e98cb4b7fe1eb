import { StyleSheet, View } from 'react-native';

import { applyAlpha } from '@/lib/theme/color';
import { RADIUS, spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

import type { Action } from './action';
import { BodyText } from './BodyText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

const ICON_SIZE = 20;
const APPEARANCES = {
  info: { tone: 'secondary', icon: 'information-outline' },
  success: { tone: 'success', icon: 'check-circle-outline' },
  warning: { tone: 'highlight', icon: 'alert-outline' },
  error: { tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  kind?: keyof typeof APPEARANCES;
  icon?: IconName;
  actions?: Action[];
  onDismiss?: () => void;
}

export function Notice({
  message,
  title,
  kind = 'info',
  icon,
  actions = [],
  onDismiss,
}: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const appearance = APPEARANCES[kind];
  const color = colors[appearance.tone];
  useAnnouncement(kind === 'error' ? message : undefined);

  return (
    <View
      style={[
        styles.notice,
        { borderColor: applyAlpha(color, 0.4), backgroundColor: applyAlpha(color, 0.07) },
      ]}
    >
      <View style={styles.row}>
        <Icon name={icon ?? appearance.icon} size={ICON_SIZE} tone={appearance.tone} />
        <View style={styles.body} accessible role={kind === 'error' ? 'alert' : undefined}>
          {title ? <BodyText bold>{title}</BodyText> : null}
          <BodyText size={13} tone={title ? 'muted' : 'text'}>
            {message}
          </BodyText>
        </View>
        {onDismiss && (
          <View style={styles.dismiss}>
            <IconButton plain icon="close" tone="muted" label="Dismiss" onPress={onDismiss} />
          </View>
        )}
      </View>
      {actions.length > 0 && (
        <View style={[styles.actions, !isLargeText && styles.indented]}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} style={styles.action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: spacing.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  body: { flex: 1, alignSelf: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
  },
  indented: { marginLeft: ICON_SIZE + spacing.sm },
  action: { maxWidth: '100%' },
  dismiss: { margin: -spacing.md, marginLeft: -spacing.sm },
});
