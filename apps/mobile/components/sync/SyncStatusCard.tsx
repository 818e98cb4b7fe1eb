import { StyleSheet, View } from 'react-native';
import { PixelScene } from '@/components/arcade/PixelScene';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { useHasRoomForScene } from '@/components/ui/useHasRoomForScene';
import { useLastSyncedAt } from '@/lib/queries/ledger';
import { formatDayAndTime, toLocalTime } from '@/lib/dates';
import type { SyncSummary } from '@/lib/sync/summarizeSync';
import { useSyncSummary } from '@/lib/queries/useSyncSummary';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';

const SUMMARY_TONES: Record<SyncSummary['kind'], Tone> = {
  failed: 'danger',
  disconnected: 'highlight',
  sending: 'secondary',
  synced: 'secondary',
};

export function SyncStatusCard({ hasScene }: { hasScene: boolean }) {
  const { kind, label, message } = useSyncSummary();
  const lastSyncedAt = useLastSyncedAt();
  const hasRoom = useHasRoomForScene();
  const tone = SUMMARY_TONES[kind];

  return (
    <Card glow flush tone={tone}>
      {hasScene && hasRoom && <PixelScene name="city" />}
      <View accessible style={styles.body}>
        <PixelNumber size={20} tone={tone} glow align="center">
          {label}
        </PixelNumber>
        <BodyText align="center">{message}</BodyText>
        <BodyText size={13} tone="muted" align="center">
          {lastSyncedAt === null
            ? 'Not synced on this phone yet'
            : `Last synced: ${formatDayAndTime(toLocalTime(lastSyncedAt))}`}
        </BodyText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ body: { gap: spacing.sm, padding: spacing.lg } });
