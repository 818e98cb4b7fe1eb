import { useState } from 'react';
import { BlockDialog } from '@/components/blocks/BlockDialog';
import { ReportUserRow } from '@/components/blocks/ReportUserRow';
import { UnblockDialog } from '@/components/blocks/UnblockDialog';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { ShareClaimSheet } from '@/components/friends/ShareClaimSheet';
import { useLedgerExport } from '@/components/sharing/useLedgerExport';
import { useTextSharing } from '@/components/sharing/useTextSharing';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { ValueRow } from '@/components/ui/ValueRow';
import type { LedgerEntry } from '@/lib/api/generated';
import { findRemovalRestriction } from '@/lib/ledger/counterparties';
import { buildEntryReminder } from '@/lib/ledger/reminder';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useProfile } from '@/lib/queries/profile';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import type { Counterparty } from '@/lib/sync/records';
import { RemoveCounterpartyDialog } from './RemoveCounterpartyDialog';

interface CounterpartyMenuProps {
  counterparty: Counterparty;
  entry: LedgerEntry | undefined;
  isBlocked: boolean;
  format: LedgerFormat;
}

type OverlayName = 'menu' | 'rename' | 'claim' | 'remove' | 'block' | 'unblock';

/** The header button of a friend ledger, and the overlays that it opens. */
export function CounterpartyMenu({
  counterparty,
  entry,
  isBlocked,
  format,
}: CounterpartyMenuProps) {
  const { user, kind } = counterparty;
  const { formatAmount } = format;
  const userLabel = format.getUserLabel(user);
  const { shareText } = useTextSharing();
  const writes = usePendingWrites();
  const paymentDetails = useProfile().data?.paymentDetails;
  const { exportLedger, isExporting } = useLedgerExport({ userId: user.id, name: userLabel });
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = () => setOverlay(null);

  const reminderText =
    entry && kind !== 'deleted' && buildEntryReminder(entry, { paymentDetails, formatAmount });
  const removalRestriction = entry && findRemovalRestriction(entry, writes);

  function shareReminder(text: string) {
    closeOverlay();
    void shareText(text);
  }

  function startExport() {
    closeOverlay();
    exportLedger();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setOverlay('menu')} />
      <Sheet visible={overlay === 'menu'} title={userLabel} onClose={closeOverlay}>
        <ListGroup>
          {reminderText && (
            <ValueRow
              icon="bell-ring-outline"
              label="Share a reminder"
              subtitle="A message with the exact amount"
              onPress={() => shareReminder(reminderText)}
            />
          )}
          {entry?.isOwnGuest && (
            <ValueRow
              icon="account-switch-outline"
              label="Invite to take over"
              subtitle="Their laps and balance move to their account"
              onPress={() => setOverlay('claim')}
            />
          )}
          {entry?.isOwnGuest && (
            <ValueRow
              icon="pencil-outline"
              label="Rename guest"
              onPress={() => setOverlay('rename')}
            />
          )}
          <ValueRow
            icon="file-export-outline"
            label="Export CSV"
            subtitle="Your laps and payments together"
            disabled={isExporting}
            onPress={startExport}
          />
          {(entry?.isFriend || entry?.isOwnGuest) && (
            <ValueRow
              danger={!removalRestriction}
              icon={removalRestriction ? 'lock-outline' : 'account-remove-outline'}
              label={entry.isOwnGuest ? 'Remove guest' : 'Remove friend'}
              subtitle={removalRestriction ?? undefined}
              onPress={removalRestriction ? undefined : () => setOverlay('remove')}
            />
          )}
          {kind === 'account' && (
            <ValueRow
              danger={!isBlocked}
              icon={isBlocked ? 'account-check-outline' : 'account-cancel-outline'}
              label={isBlocked ? 'Unblock' : 'Block'}
              onPress={() => setOverlay(isBlocked ? 'unblock' : 'block')}
            />
          )}
          {kind === 'account' && <ReportUserRow user={user} />}
        </ListGroup>
      </Sheet>
      {entry?.isOwnGuest && (
        <>
          <GuestSheet visible={overlay === 'rename'} guest={user} onClose={closeOverlay} />
          <ShareClaimSheet visible={overlay === 'claim'} guest={user} onClose={closeOverlay} />
        </>
      )}
      <BlockDialog
        visible={overlay === 'block'}
        user={user}
        format={format}
        onClose={closeOverlay}
      />
      <UnblockDialog
        visible={overlay === 'unblock'}
        userId={user.id}
        userLabel={userLabel}
        onClose={closeOverlay}
      />
      {entry && (
        <RemoveCounterpartyDialog
          visible={overlay === 'remove'}
          entry={entry}
          userLabel={userLabel}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
