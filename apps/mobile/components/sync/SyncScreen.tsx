import { FlatList, StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Screen, SCREEN_CONTENT_STYLE } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRefreshControl } from '@/components/ui/useRefreshControl';
import { useAccount } from '@/lib/session/AccountContext';
import { useIsSyncing } from '@/lib/queries/useSyncStatus';
import { useUnreadableWrites, useUnsentWrites } from '@/lib/queries/useUnsentWrites';
import { spacing } from '@/lib/theme/tokens';
import { SyncStatusCard } from './SyncStatusCard';
import { UnreadableWriteCard } from './UnreadableWriteCard';
import { UnsentWriteCard } from './UnsentWriteCard';
import { UpdateNotice } from './UpdateNotice';
import { useWriteFormat } from './useWriteFormat';

export function SyncScreen() {
  const { engine } = useAccount();
  const writes = useUnsentWrites();
  const format = useWriteFormat();
  const isSyncing = useIsSyncing();
  const refreshControl = useRefreshControl(engine.requestSync);
  const unreadableWrites = useUnreadableWrites();
  const writeCount = writes.length + unreadableWrites.length;

  return (
    <Screen
      title="Sync"
      scroll={false}
      footer={<Button label="Sync now" loading={isSyncing} onPress={engine.requestSync} />}
    >
      <FlatList
        data={writes}
        keyExtractor={(write) => write.id}
        renderItem={({ item }) => <UnsentWriteCard write={item} format={format} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncStatusCard hasScene={writeCount === 0} />
            <UpdateNotice />
            {writeCount > 0 && <Section title="Your changes" detail={String(writeCount)} />}
            {unreadableWrites.map((write) => (
              <UnreadableWriteCard key={write.sequence} write={write} />
            ))}
          </View>
        }
        ListFooterComponent={
          <BodyText size={13} tone="muted" align="center" style={styles.explanation}>
            Without signal, your laps and payments wait here and send themselves once you’re back
            online.
          </BodyText>
        }
        contentContainerStyle={styles.content}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, gap: spacing.sm },
  header: { gap: spacing.lg },
  explanation: { padding: spacing.sm },
});
