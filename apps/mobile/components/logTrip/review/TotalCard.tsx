import { formatDistance, formatEfficiency, formatMoney } from '@pitsplit/shared';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import type { Trip } from '@/lib/api/generated';
import { useLedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { isFuelByReceipts, type TripFormContext } from '@/lib/tripForm/context';
import { describeTripPrice, type TripFormat } from '@/lib/trips/costLines';
import { useTripFormat } from '@/lib/trips/useTripFormat';
import { describeShareRange } from './describeShareRange';

function listFuelDetails(trip: Trip, { showCode }: TripFormat) {
  const { efficiency, efficiencyUnit } = trip.vehicleSnapshot;
  if (trip.fuelCostOverrideCents !== null) return ['receipt total'];
  if (trip.price === null) return ['fuel by receipt'];
  return [formatEfficiency(efficiency, efficiencyUnit), describeTripPrice(trip, showCode)];
}

/** 212 km · 8 L/100km · $1.62 per litre */
function summarizeCost(trip: Trip, format: TripFormat): string {
  const extrasCents = trip.totalCost - trip.fuelCostCents;
  return [
    formatDistance(trip.totalKm, format.distanceUnit),
    ...listFuelDetails(trip, format),
    ...(extrasCents > 0 ? [`${formatMoney(extrasCents, trip.currency, format)}\u00a0extras`] : []),
  ].join(' · ');
}

/** The headline is the cost, or the distance where the group's fill-ups will be split by it. */
export function TotalCard({ trip, context }: { trip: Trip; context: TripFormContext }) {
  const { formatAmount, getTripTitle } = useLedgerFormat();
  const format = useTripFormat(trip.currency);
  const hasCost = trip.totalCost > 0 || !isFuelByReceipts(trip, context);
  const summary = hasCost ? summarizeCost(trip, format) : 'Counts when the next fill-up is split';

  return (
    <Card glow testID="trip-total">
      <PixelText size={10} tone="muted" align="center">
        {hasCost ? 'Total cost' : 'Distance'}
      </PixelText>
      <PixelNumber size={40} tone="highlight" glow align="center" preserveCase={hasCost}>
        {hasCost
          ? formatAmount(trip.totalCost, trip.currency)
          : formatDistance(trip.totalKm, format.distanceUnit)}
      </PixelNumber>
      <BodyText size={13} tone="muted" align="center">
        {`${getTripTitle(trip)}\n${summary}`}
      </BodyText>
      {hasCost && (
        <>
          <Divider />
          <PixelNumber size={14} align="center" preserveCase>
            {`${describeShareRange(trip, formatAmount)} EACH`}
          </PixelNumber>
        </>
      )}
    </Card>
  );
}
