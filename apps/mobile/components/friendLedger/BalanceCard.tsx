import { StyleSheet, View } from 'react-native';
import { CountUp } from '@/components/arcade/CountUp';
import { AvatarSprite } from '@/components/arcade/AvatarSprite';
import { SyncTag } from '@/components/sync/SyncTag';
import { UserAvatar } from '@/components/trips/UserAvatar';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PixelText } from '@/components/ui/PixelText';
import { usePreferences } from '@/lib/queries/profile';
import { describeBalance, getBalanceTone, type Balance } from '@/lib/ledger/balances';
import { describeRelation } from '@/lib/ledger/counterparties';
import type { LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import type { Counterparty } from '@/lib/sync/records';
import type { ProjectedLedgerEntry } from '@/lib/sync/projection/projectLedger';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';
import { PaymentDetailsRow } from './PaymentDetailsRow';

interface BalanceCardProps {
  counterparty: Counterparty;
  entry: ProjectedLedgerEntry | undefined;
  isBlocked: boolean;
  paymentDetails: string | null;
  format: LedgerFormat;
}

/** Points from the debtor's helmet to the creditor's. The viewer is on the left. */
function getDirectionIcon(balances: Balance[]): { name: IconName; tone: Tone } {
  const isOwed = balances.some(({ netCents }) => netCents > 0);
  const isOwing = balances.some(({ netCents }) => netCents < 0);
  if (isOwed && isOwing) return { name: 'swap-horizontal-bold', tone: 'highlight' };
  if (isOwed) return { name: 'chevron-triple-left', tone: 'secondary' };
  if (isOwing) return { name: 'chevron-triple-right', tone: 'primary' };
  return { name: 'flag-checkered', tone: 'highlight' };
}

export function BalanceCard(props: BalanceCardProps) {
  const { counterparty, entry, isBlocked, paymentDetails, format } = props;
  const { user, kind } = counterparty;
  const { currency: defaultCurrency } = usePreferences();
  const openBalances = entry?.balances ?? [];
  const isSettled = openBalances.length === 0;
  const balances = isSettled ? [{ currency: defaultCurrency, netCents: 0 }] : openBalances;
  const relation = describeRelation(kind, entry?.isFriend ?? false, isBlocked);
  const userLabel = format.getUserLabel(user);
  const isSettledWithViewerOnly = isSettled && Boolean(entry?.guestBalances.length);

  return (
    <Card glow style={styles.card}>
      <View style={styles.row}>
        <AvatarSprite userId={format.viewerId} size={40} />
        <Icon {...getDirectionIcon(openBalances)} size={32} />
        <UserAvatar userId={user.id} kind={kind} size={40} />
      </View>
      {balances.map(({ currency, netCents }) => (
        <View key={currency} accessible testID="balance-headline" style={styles.balance}>
          <PixelText size={10} tone="muted" align="center">
            {isSettledWithViewerOnly
              ? 'Square with you'
              : describeBalance(netCents, { ...user, displayName: userLabel })}
          </PixelText>
          <CountUp
            value={Math.abs(netCents)}
            format={(cents) => format.formatAmount(cents, currency)}
            size={balances.length > 1 ? 24 : 40}
            tone={isSettled ? 'text' : getBalanceTone(netCents)}
            glow={!isSettled}
            align="center"
          />
        </View>
      ))}
      {(relation || entry?.isPending) && (
        <View style={styles.row}>
          {relation && (
            <BodyText size={13} tone="muted">
              {relation}
            </BodyText>
          )}
          {entry?.isPending && <SyncTag state="pending" />}
        </View>
      )}
      {paymentDetails && <Divider />}
      <PaymentDetailsRow userLabel={userLabel} paymentDetails={paymentDetails} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  balance: { gap: spacing.xs },
});
