import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ScanLines } from '@/components/arcade/ScanLines';
import { createStyles } from '@/lib/theme/createStyles';
import { useTheme } from '@/lib/theme/useTheme';

import { OverlayHost } from './OverlayHost';
import { useHasOpenOverlay } from './overlayStore';
import { ToastHost } from './ToastHost';

/** Wraps the navigator. Providers that sheets and dialogs need must be its ancestors. */
export function ThemeRoot({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasOpenOverlay = useHasOpenOverlay();
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } }),
    [colors],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <View style={styles.root}>
        <StatusBar style="light" />
        <View aria-hidden={hasOpenOverlay} collapsable={false} style={styles.content}>
          {children}
        </View>
        <OverlayHost />
        <ToastHost />
        <ScanLines />
      </View>
    </ThemeProvider>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  content: { flex: 1 },
}));
