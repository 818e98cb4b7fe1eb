import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { use } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createGlowShadow } from '@/lib/theme/color';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

import { BodyText } from './BodyText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Ledger', icon: 'scale-balance' },
  { routeName: 'log', label: 'Log', icon: 'flag-checkered' },
  { routeName: 'leaderboard', label: 'Leaderboard', icon: 'trophy' },
  { routeName: 'garage', label: 'Garage', icon: 'garage-variant' },
  { routeName: 'profile', label: 'Profile', icon: 'racing-helmet' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const selectedRouteName = state.routes[state.index]?.name;

  function selectTab(routeName: string) {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    const event = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName === selectedRouteName || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const tone = isSelected ? 'primary' : 'muted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={icon} size={24} tone={tone} />
            <BodyText
              bold={isSelected}
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </BodyText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  // Tabs grow from their label's width, so the longest label fits a 320-point screen.
  tab: {
    flexGrow: 1,
    minWidth: 54,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.primary,
    boxShadow: createGlowShadow(colors.primary, 8),
  },
  label: { fontSize: 12, lineHeight: 16 },
}));
