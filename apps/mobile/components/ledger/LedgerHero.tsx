import { formatDistance } from '@pitsplit/shared';
import { View } from 'react-native';
import { CountUp } from '@/components/arcade/CountUp';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { SyncTag } from '@/components/sync/SyncTag';
import { Card } from '@/components/ui/Card';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { usePreferences } from '@/lib/queries/profile';
import { sumBalancesByCurrency } from '@/lib/ledger/balances';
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
  const totals = sumBalancesByCurrency(ledger.entries, defaultCurrency);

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
        {ledger.entries.some(({ isPending }) => isPending) && (
          <View style={styles.syncTag}>
            <SyncTag state="pending" />
          </View>
        )}
      </SunsetScene>
      <View style={styles.columns}>
        {COLUMNS.map(({ field, label, tone, testID }, index) => (
          <View
            key={field}
            accessible
            testID={testID}
            style={[styles.column, index > 0 && styles.divided]}
          >
            <PixelNumber size={10} tone="muted">
              {label}
            </PixelNumber>
            {totals.map((total) => (
              <CountUp
                key={total.currency}
                value={total[field]}
                format={(cents) => formatAmount(cents, total.currency)}
                size={totals.length > 1 ? 12 : 20}
                tone={total[field] > 0 ? tone : 'muted'}
                glow={total[field] > 0}
              />
            ))}
          </View>
        ))}
      </View>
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
  columns: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs, padding: spacing.md },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
}));
