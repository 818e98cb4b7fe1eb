import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useImageSharing } from '@/components/sharing/useImageSharing';
import { useLedgerExport } from '@/components/sharing/useLedgerExport';
import { useTextSharing } from '@/components/sharing/useTextSharing';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { buildSummaryText } from '@/lib/groups/groupSummary';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { ProjectedGroup } from '@/lib/sync/projection/projectLedger';
import { spacing } from '@/lib/theme/tokens';
import { SummaryCard } from './SummaryCard';

const DEFAULT_CARD_SIZE = { width: 360, height: 480 };

/** The header button, and the sheet that previews the summary and sends it in three forms. */
export function ShareGroupButton({ group }: { group: ProjectedGroup }) {
  const format = useLedgerFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { shareText } = useTextSharing();
  const { exportLedger, isExporting } = useLedgerExport({ groupId: group.id, name: group.name });
  const { shareImage, isSharing, captureProps } = useImageSharing(
    'pitsplit-group.png',
    DEFAULT_CARD_SIZE,
  );

  return (
    <>
      <IconButton icon="share-variant" label="Share summary" onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title="Share summary"
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <View style={styles.row}>
              <Button
                variant="outline"
                label="As text"
                accessibilityLabel="Share as text"
                style={styles.button}
                onPress={() => shareText(buildSummaryText(group, format))}
              />
              <Button
                variant="outline"
                label="As CSV"
                accessibilityLabel="Share as CSV"
                style={styles.button}
                loading={isExporting}
                onPress={exportLedger}
              />
            </View>
            <Button label="Share image" loading={isSharing} onPress={shareImage} />
          </>
        }
      >
        {group.isPending && (
          <Notice icon="sync" message="This counts changes that the others can’t see yet." />
        )}
        <SummaryCard {...captureProps} group={group} format={format} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
