import { formatDistance } from '@pitsplit/shared';
import { View } from 'react-native';
import { FigureColumns } from '@/components/arcade/FigureColumns';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { usePreferences } from '@/lib/queries/profile';
import { listOpenBalances, sumBalancesByCurrency } from '@/lib/ledger/balances';
import type { MoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import type { ProjectedLedger } from '@/lib/sync/projection/projectLedger';
import { createStyles } from '@/lib/theme/createStyles';
import { spacing } from '@/lib/theme/tokens';
import { formatTripCount } from '@/lib/trips/describeTrip';

const COLUMNS = [
  { field: 'receivableCents', label: 'You’re owed', tone: 'secondary', testID: 'total-owed' },
  { field: 'payableCents', label: 'You owe', tone: 'primary', testID: 'total-owing' },
] as const;

interface LedgerHeroProps {
  ledger: ProjectedLedger;
  formatAmount: MoneyFormatter;
}

export function LedgerHero({ ledger, formatAmount }: LedgerHeroProps) {
  const styles = useStyles();
  const { currency: defaultCurrency, distanceUnit } = usePreferences();
  const totals = sumBalancesByCurrency(listOpenBalances(ledger), defaultCurrency);
  const hasSeveralCurrencies = totals.length > 1;
  const columns = COLUMNS.map(({ field, ...column }) => ({
    ...column,
    amounts: totals
      .map((total) => ({ currency: total.currency, cents: total[field] }))
      .filter(({ cents }) => cents !== 0 || !hasSeveralCurrencies),
  })).filter(({ amounts }) => amounts.length > 0);

  return (
    <Card glow flush>
      <SunsetScene height={108} horizon={0.64} vehicle={<VehicleSprite size={72} />}>
        <View style={styles.summary}>
          <PixelNumber size={10} style={styles.score}>
            {formatTripCount(ledger.totals.tripCount)}
          </PixelNumber>
          <PixelNumber size={10} align="right" style={styles.score}>
            {formatDistance(ledger.totals.totalKm, distanceUnit, 0)}
          </PixelNumber>
        </View>
        {[...ledger.entries, ...ledger.groups].some(({ isPending }) => isPending) && (
          <View style={styles.syncTag}>
            <SyncTag state="pending" />
          </View>
        )}
      </SunsetScene>
      <FigureColumns
        formatAmount={formatAmount}
        columns={columns}
        isStacked={hasSeveralCurrencies}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  // Opaque, so that a star behind the digits cannot read as a decimal point.
  score: {
    maxWidth: '36%',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    backgroundColor: colors.background,
  },
  syncTag: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.sm,
    backgroundColor: colors.background,
  },
}));
