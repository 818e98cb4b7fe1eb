import { AmountHeadline } from '@/components/friendLedger/AmountHeadline';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowAmount } from '@/components/ui/RowAmount';
import { Section } from '@/components/ui/Section';
import type { ClaimInvite } from '@/lib/api/generated';
import { describeOwnNet } from '@/lib/groups/describeGroup';
import { sumClaimedBalances } from '@/lib/invite/claimTotals';
import { describeBalanceDirection, getBalanceTone, type Balance } from '@/lib/ledger/balances';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { useLedger } from '@/lib/queries/ledger';
import { usePreferences } from '@/lib/queries/profile';
import { InviteCard } from './InviteCard';

function describeTotal(netCents: number): string {
  if (netCents === 0) return 'You take over';
  return netCents > 0 ? 'You would get back' : 'You would owe';
}

/** The balances that the user takes over by claiming a guest. */
export function ClaimInviteDetails({ invite }: { invite: ClaimInvite }) {
  const { inviter, guest, guestBalances, groups, isGroupGuest } = invite;
  const { formatAmount, getUserLabel } = useLedgerFormat();
  const { currency: defaultCurrency } = usePreferences();
  const ownEntry = useLedger().ledger?.entries.find(({ user }) => user.id === guest.id);
  const openTotals = sumClaimedBalances(invite);
  const totals = openTotals.length > 0 ? openTotals : [{ currency: defaultCurrency, netCents: 0 }];

  const renderAmount = ({ currency, netCents }: Balance, caption: string) => (
    <RowAmount
      key={currency}
      value={formatAmount(Math.abs(netCents), currency)}
      caption={caption}
      tone={getBalanceTone(netCents)}
    />
  );

  return (
    <>
      <InviteCard
        scene="garage"
        inviter={inviter}
        invitation={`${inviter.displayName} asks: are you ${guest.displayName}?`}
      >
        {totals.map(({ currency, netCents }) => (
          <AmountHeadline
            key={currency}
            label={describeTotal(netCents)}
            amount={formatAmount(Math.abs(netCents), currency)}
            tone={getBalanceTone(netCents)}
          />
        ))}
        <BodyText size={13} tone="muted" align="center">
          {guest.displayName}’s laps and balances become yours
          {isGroupGuest ? '' : `, and ${inviter.displayName} becomes your friend`}. This can’t be
          undone.
        </BodyText>
      </InviteCard>
      {guestBalances.length + groups.length > 0 && (
        <Section title="What you take over">
          <ListGroup>
            {guestBalances.map(({ user, kind, balances }) => (
              <ListRow
                key={user.id}
                leading={<UserAvatar userId={user.id} kind={kind} />}
                title={getUserLabel(user)}
                trailing={balances.map((balance) =>
                  renderAmount(balance, describeBalanceDirection(balance.netCents)),
                )}
              />
            ))}
            {groups.map((group) => (
              <ListRow
                key={group.id}
                leading={<Icon name="account-group" size={36} tone="highlight" />}
                title={group.name}
                subtitle="You join this group"
                trailing={renderAmount(group, describeOwnNet(group.netCents))}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {ownEntry && ownEntry.balances.length > 0 && (
        <Notice message={`Your own balance with ${guest.displayName} cancels out.`} />
      )}
    </>
  );
}
