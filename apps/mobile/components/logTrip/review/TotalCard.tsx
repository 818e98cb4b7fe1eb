import { formatDistance } from '@pitsplit/shared';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PixelFigure } from '@/components/ui/PixelFigure';
import { PixelText } from '@/components/ui/PixelText';
import type { Trip } from '@/lib/api/generated';
import { usePreferences } from '@/lib/api/profile';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { getTripTitle } from '@/lib/trips/describeTrip';

export function TotalCard({ trip }: { trip: Trip }) {
  const formatAmount = useMoneyFormatter();
  const { distanceUnit } = usePreferences();
  const shares = trip.participants.map(({ shareCents }) => shareCents);
  const shareRange = [...new Set([Math.min(...shares), Math.max(...shares)])]
    .map((cents) => formatAmount(cents, trip.currency))
    .join('-');

  return (
    <Card glow testID="trip-total">
      <PixelText size={10} tone="muted" align="center">
        Total cost
      </PixelText>
      <PixelFigure size={40} tone="highlight" glow align="center" preserveCase>
        {formatAmount(trip.totalCost, trip.currency)}
      </PixelFigure>
      <BodyText size={13} tone="muted" align="center">
        {`${getTripTitle(trip)} · ${formatDistance(trip.totalKm, distanceUnit)}`}
      </BodyText>
      <Divider />
      <PixelFigure size={14} align="center" preserveCase>{`${shareRange} EACH`}</PixelFigure>
    </Card>
  );
}
