import { useFocusEffect, useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useCallback, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, View, type ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';

import { FormScrollView } from './FormScrollView';
import { navigateBack } from './navigateBack';
import { useHasOpenOverlay } from './overlayStore';
import { ScreenHeader } from './ScreenHeader';
import { setToastBottomOffset } from './toast';
import { useHardwareBack } from './useHardwareBack';
import { useLayoutSize } from './useLayoutSize';
import { useRefreshControl } from './useRefreshControl';

/** The `contentContainerStyle` of a list that fills a non-scrolling `Screen`. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.sm,
  paddingBottom: spacing.lg,
} satisfies ViewStyle;

interface ScreenProps {
  /** A string or a custom node. Without it, the screen has no header. */
  title?: ReactNode;
  /** Defaults to true outside the tabs, and wherever `onBack` is set. */
  showBack?: boolean;
  /** Replaces the default of the back button and of Android's back button. */
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays between the header and the scrolling body. */
  subheader?: ReactNode;
  /** Stays below the body and above the keyboard. */
  footer?: ReactNode;
  /** When false, the body has no padding and the child supplies its own scrolling. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  showBack,
  onBack,
  actions,
  subheader,
  footer,
  scroll = true,
  scrollRef,
  onRefresh,
  children,
  testID,
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const isFocused = useIsFocused();
  const hasOpenOverlay = useHasOpenOverlay();

  const tabBarHeight = use(BottomTabBarHeightContext);
  const isInTabs = tabBarHeight !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  const hasBackButton = showBack ?? (!isInTabs || onBack !== undefined);
  const footerHeight = footer && footerSize ? footerSize.height : 0;
  const toastOffset = (tabBarHeight ?? insets.bottom) + footerHeight;

  useFocusEffect(useCallback(() => setToastBottomOffset(toastOffset), [toastOffset]));
  useHardwareBack(isFocused && !hasOpenOverlay ? onBack : undefined);

  // Edge-to-edge Android does not resize the window for the keyboard, so it needs padding too.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
      testID={testID}
    >
      <View style={[styles.body, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
        {title !== undefined ? (
          <ScreenHeader
            title={title}
            actions={actions}
            onBack={hasBackButton ? (onBack ?? navigateBack) : undefined}
          />
        ) : null}
        {subheader ? <View style={styles.subheader}>{subheader}</View> : null}
        {scroll ? (
          <FormScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer ? (
          <View onLayout={handleFooterLayout} style={styles.footer}>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  subheader: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  content: { ...SCREEN_CONTENT_STYLE, gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
