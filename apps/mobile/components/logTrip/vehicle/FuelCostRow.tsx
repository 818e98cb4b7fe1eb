import {
  calculateEnergyUsed,
  formatDistance,
  formatQuantity,
  getPriceUnit,
  getTotalKm,
} from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { BodyText } from '@/components/ui/BodyText';
import { PixelNumber } from '@/components/ui/PixelNumber';
import type { VehicleSnapshot } from '@/lib/api/generated';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { spacing } from '@/lib/theme/tokens';
import { getCurrency } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { ENERGY_UNIT_LABELS } from '@/lib/trips/costLines';

/** The energy used and its cost, updated as the user types. */
export function FuelCostRow({ form, snapshot }: { form: TripForm; snapshot: VehicleSnapshot }) {
  const formatAmount = useMoneyFormatter();
  const { values, context } = form;
  const { oneWayKm = 0, fuelCostCents } = form.parsed;
  const currency = getCurrency(values, context);
  const input = { ...snapshot, totalKm: getTotalKm(oneWayKm, values.isReturn) };

  const energyUnit = ENERGY_UNIT_LABELS[getPriceUnit(snapshot.efficiencyUnit)];
  const energy = formatQuantity(calculateEnergyUsed(input), energyUnit, 1);
  const hasReceipt = values.receiptText.trim() !== '';

  return (
    <View accessible testID="fuel-cost" style={styles.row}>
      <BodyText size={13} tone="muted" style={styles.caption}>
        {hasReceipt
          ? 'From the receipt'
          : `${formatDistance(input.totalKm, context.distanceUnit)} uses ${energy}`}
      </BodyText>
      {fuelCostCents !== undefined && (
        <PixelNumber size={20} tone="primary" glow style={styles.cost}>
          {formatAmount(fuelCostCents, currency)}
        </PixelNumber>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  caption: { flex: 1 },
  cost: { maxWidth: '60%' },
});
