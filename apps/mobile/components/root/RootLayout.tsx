import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SessionProvider } from '@/lib/session/SessionProvider';
import { createStyles } from '@/lib/theme/createStyles';
import { useAppFonts } from '@/lib/theme/useAppFonts';
import { SessionRoot } from './SessionRoot';

// This must run before the first render, or the splash screen may already be hidden.
void preventAutoHideAsync();

/** `ExpoRoot` supplies the safe-area provider. */
export function RootLayout() {
  const styles = useStyles();
  const areFontsLoaded = useAppFonts();

  useEffect(() => {
    if (areFontsLoaded) hide();
  }, [areFontsLoaded]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SessionProvider>{areFontsLoaded && <SessionRoot />}</SessionProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
