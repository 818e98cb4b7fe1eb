import { router } from 'expo-router';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PixelText } from '@/components/ui/PixelText';
import { useUnreadNotifications } from '@/lib/queries/notifications';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { useTheme } from '@/lib/theme/useTheme';

const MAX_SHOWN_COUNT = 99;
const BADGE_SIZE = 20;

/** The header button that opens Activity, with the unread count. */
export function NotificationBell() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { unreadCount } = useUnreadNotifications();
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? `Activity, ${unreadCount} new` : 'Activity'}
        onPress={() => router.push('/notifications')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <PixelText size={10} maxFontSizeMultiplier={1} color={colors.background}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(unreadCount)}
          </PixelText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
