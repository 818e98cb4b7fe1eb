import { Stack } from 'expo-router';
import { ThemeRoot } from '@/components/ui/ThemeRoot';
import { AccountProvider } from '@/lib/session/AccountProvider';
import { SessionProvider, useSession } from '@/lib/session/SessionProvider';
import { useAppFonts } from '@/lib/theme/useAppFonts';

function SignedInApp() {
  const { account } = useSession();
  if (!account) return null;
  return (
    <AccountProvider key={account.token} account={account}>
      <ThemeRoot>
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeRoot>
    </AccountProvider>
  );
}

export function RootLayout() {
  const areFontsLoaded = useAppFonts();
  return <SessionProvider>{areFontsLoaded && <SignedInApp />}</SessionProvider>;
}
