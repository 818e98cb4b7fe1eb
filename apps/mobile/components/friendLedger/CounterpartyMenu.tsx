import { useState } from 'react';
import { useLedgerExport } from '@/components/sharing/useLedgerExport';
import { GuestSheet } from '@/components/friends/GuestSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';
import { ValueRow } from '@/components/ui/ValueRow';
import type { LedgerEntry, UserSummary } from '@/lib/api/generated';
import { buildReminderText, findRemovalRestriction } from '@/lib/ledger/counterparties';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { usePendingWrites } from '@/lib/queries/usePendingWrites';
import { RemoveCounterpartyDialog } from './RemoveCounterpartyDialog';

interface CounterpartyMenuProps {
  user: UserSummary;
  entry: LedgerEntry | undefined;
  format: LedgerFormat;
}

/** The header button of a friend ledger, and the overlays that it opens. */
export function CounterpartyMenu({ user, entry, format }: CounterpartyMenuProps) {
  const { formatAmount, getUserLabel } = format;
  const { sharing } = usePlatform();
  const writes = usePendingWrites();
  const { exportLedger, isExporting } = useLedgerExport(user.id);
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'remove' | null>(null);
  const closeOverlay = () => setOverlay(null);

  const reminderText = entry?.kind === 'guest' ? buildReminderText(entry, formatAmount) : null;
  const removalRestriction = entry && findRemovalRestriction(entry, writes);

  function shareReminder(text: string) {
    closeOverlay();
    sharing
      .shareText(text)
      .catch(() =>
        showToast({ kind: 'error', message: 'The reminder couldn’t be shared. Try again.' }),
      );
  }

  function startExport() {
    closeOverlay();
    exportLedger();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setOverlay('menu')} />
      <Sheet visible={overlay === 'menu'} title={getUserLabel(user)} onClose={closeOverlay}>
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
        </ListGroup>
      </Sheet>
      {entry?.isOwnGuest && (
        <GuestSheet visible={overlay === 'rename'} guest={user} onClose={closeOverlay} />
      )}
      {entry && (
        <RemoveCounterpartyDialog
          visible={overlay === 'remove'}
          entry={entry}
          userLabel={getUserLabel(user)}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}
