import { formatDistance, formatEfficiency, formatMoney } from '@pitsplit/shared';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import type { Trip } from '@/lib/api/generated';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { describeTripPrice, type TripFormat } from '@/lib/trips/costLines';
import { getTripTitle } from '@/lib/trips/describeTrip';
import { useTripFormat } from '@/lib/trips/useTripFormat';

/** 212 km · 8 L/100km · $1.62 per litre */
function summarizeCost(trip: Trip, format: TripFormat): string {
  const { efficiency, efficiencyUnit } = trip.vehicleSnapshot;
  const extrasCents = trip.totalCost - trip.fuelCostCents;
  return [
    formatDistance(trip.totalKm, format.distanceUnit),
    ...(trip.fuelCostOverrideCents === null
      ? [formatEfficiency(efficiency, efficiencyUnit), describeTripPrice(trip, format.showCode)]
      : ['receipt total']),
    ...(extrasCents > 0 ? [`${formatMoney(extrasCents, trip.currency, format)}\u00a0extras`] : []),
  ].join(' · ');
}

export function TotalCard({ trip }: { trip: Trip }) {
  const formatAmount = useMoneyFormatter();
  const format = useTripFormat(trip.currency);
  const shares = trip.participants.map(({ shareCents }) => shareCents);
  const shareRange = [...new Set([Math.min(...shares), Math.max(...shares)])]
    .map((cents) => formatAmount(cents, trip.currency))
    .join('-');

  return (
    <Card glow testID="trip-total">
      <PixelText size={10} tone="muted" align="center">
        Total cost
      </PixelText>
      <PixelNumber size={40} tone="highlight" glow align="center" preserveCase>
        {formatAmount(trip.totalCost, trip.currency)}
      </PixelNumber>
      <BodyText size={13} tone="muted" align="center">
        {`${getTripTitle(trip)}\n${summarizeCost(trip, format)}`}
      </BodyText>
      <Divider />
      <PixelNumber size={14} align="center" preserveCase>{`${shareRange} EACH`}</PixelNumber>
    </Card>
  );
}
