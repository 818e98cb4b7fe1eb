import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BootScreen } from '@/components/boot/BootScreen';
import { useBootIntro } from '@/components/boot/useBootIntro';
import { InviteLinkRecorder } from '@/components/friends/InviteLinkRecorder';
import type { Account } from '@/lib/session/account';
import { AccountProvider } from '@/lib/session/AccountProvider';
import { useSession } from '@/lib/session/SessionProvider';
import { AccountApp } from './AccountApp';

/** The open account's app, under Boot until both the intro has ended and the app is ready. */
export function SessionRoot() {
  const { account } = useSession();
  const { isIntroPlaying, skipIntro } = useBootIntro();
  const [readyAccount, setReadyAccount] = useState<Account | null>(null);
  const isBootVisible = isIntroPlaying || account === null || account !== readyAccount;

  return (
    <>
      <View aria-hidden={isBootVisible} collapsable={false} style={styles.app}>
        {account && (
          <AccountProvider key={account.token} account={account}>
            <AccountApp isBootVisible={isBootVisible} onReady={setReadyAccount} />
          </AccountProvider>
        )}
      </View>
      {account === null && <InviteLinkRecorder />}
      {isBootVisible && <BootScreen isIntroPlaying={isIntroPlaying} onSkip={skipIntro} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
