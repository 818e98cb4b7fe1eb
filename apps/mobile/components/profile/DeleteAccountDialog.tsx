import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import { useLedger } from '@/lib/queries/ledger';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useSession } from '@/lib/session/SessionProvider';
import { formatChangeCount } from '@/lib/sync/summarizeSync';
import { useUnsentWriteCount } from '@/lib/queries/useUnsentWrites';
import { useUserLabeler } from '@/lib/users/useUserLabeler';
import { RequestDialog } from './RequestDialog';

function OpenBalances() {
  const { ledger } = useLedger();
  const formatAmount = useMoneyFormatter();
  const getUserLabel = useUserLabeler();
  if (!ledger) return <Notice kind="warning" message="Your balances haven’t loaded yet." />;

  const userBalances = ledger.entries.flatMap(({ user, balances }) =>
    balances.map((balance) => ({
      ...balance,
      id: user.id,
      label: getUserLabel(user),
      creditCaption: 'owes you',
    })),
  );
  const groupBalances = ledger.groups
    .filter(({ netCents }) => netCents !== 0)
    .map((group) => ({ ...group, label: group.name, creditCaption: 'you get back' }));
  const balances = [...userBalances, ...groupBalances];
  if (balances.length === 0) return null;
  return (
    <Section title="Open balances">
      <ListGroup>
        {balances.map(({ id, label, creditCaption, currency, netCents }) => (
          <ListRow
            key={`${id}/${currency}`}
            title={label}
            trailing={
              <RowAmount
                value={formatAmount(Math.abs(netCents), currency)}
                caption={netCents > 0 ? creditCaption : 'you owe'}
                tone={netCents > 0 ? 'secondary' : 'primary'}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function DeleteAccountDialog({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}) {
  const { deleteAccount } = useSession();
  const unsentWriteCount = useUnsentWriteCount();

  return (
    <RequestDialog
      visible={visible}
      title="Delete account?"
      message="This erases your name, codes, payment details, garage, routes and badges for good. Friends and groups keep the laps, costs and balances you shared, under RETIRED PLAYER."
      confirmLabel="Delete forever"
      holdToConfirm
      successMessage="Your account is deleted."
      sendRequest={deleteAccount}
      onClose={onClose}
    >
      {unsentWriteCount > 0 && (
        <Notice
          kind="warning"
          message={`${formatChangeCount(unsentWriteCount)} not sent yet will be lost.`}
        />
      )}
      <OpenBalances />
    </RequestDialog>
  );
}
