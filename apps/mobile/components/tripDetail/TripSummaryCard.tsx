import { formatDistance, formatNumber, listCountedParticipants } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { TripTags } from '@/components/trips/TripTags';
import { BodyText } from '@/components/ui/BodyText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { PixelNumber } from '@/components/ui/PixelNumber';
import type { Trip } from '@/lib/api/generated';
import { formatDayAndTime, parseTripAt } from '@/lib/dates';
import { useMoneyFormatter } from '@/lib/ledger/useMoneyFormatter';
import { useGroup } from '@/lib/queries/groups';
import type { Projected } from '@/lib/sync/projection/overlayWrites';
import type { Tone } from '@/lib/theme/themes';
import { spacing } from '@/lib/theme/tokens';
import { isTripCounted } from '@/lib/trips/balanceEffects';
import { isDistanceOnly, isFuelCountedByReceipts, type TripFormat } from '@/lib/trips/costLines';
import { getParticipantName } from '@/lib/trips/describeTrip';
import { useTripTitler } from '@/lib/trips/useTripTitler';
import { RoutePreview } from './RoutePreview';
import { StopTimeline } from './StopTimeline';

interface TripSummaryCardProps {
  trip: Projected<Trip>;
  format: TripFormat;
}

export function TripSummaryCard({ trip, format }: TripSummaryCardProps) {
  const { viewerId, distanceUnit } = format;
  const isCounted = isTripCounted(trip);
  const title = useTripTitler()(trip);
  const formatAmount = useMoneyFormatter();
  const { group } = useGroup(trip.groupId);
  const hasPlaces = trip.originLabel !== '' || trip.destLabel !== '' || trip.stops.length > 0;

  function getHeadline() {
    const { currency, totalCost, convertedTotalCents } = trip;
    if (isDistanceOnly(trip)) {
      return { value: formatNumber(listCountedParticipants(trip).length), caption: 'On board' };
    }
    const value = formatAmount(totalCost, currency);
    if (group && convertedTotalCents !== null) {
      return { value, caption: `Counted as ${formatAmount(convertedTotalCents, group.currency)}` };
    }
    return { value, caption: isFuelCountedByReceipts(trip) ? 'Cost without fuel' : 'Total cost' };
  }
  const headline = getHeadline();

  function renderFigure(value: string, caption: string, tone: Tone, align: 'left' | 'right') {
    return (
      <View accessible style={styles.figure}>
        <PixelNumber size={20} tone={isCounted ? tone : 'muted'} glow={isCounted} align={align}>
          {value}
        </PixelNumber>
        <BodyText size={13} tone="muted" align={align}>
          {caption}
        </BodyText>
      </View>
    );
  }

  return (
    <Card flush glow={isCounted}>
      <RoutePreview polyline={trip.polyline} stops={trip.stops} />
      <View style={styles.body}>
        <View style={styles.heading}>
          <BodyText size={13} tone="muted">
            {formatDayAndTime(parseTripAt(trip.tripAt))} · logged by{' '}
            {getParticipantName(trip, trip.creatorId, viewerId)}
          </BodyText>
          <TripTags trip={trip} />
        </View>
        {hasPlaces ? (
          <StopTimeline trip={trip} format={format} />
        ) : (
          <BodyText bold>{title}</BodyText>
        )}
        {trip.note !== null && trip.note !== title && <BodyText>{trip.note}</BodyText>}
        <Divider />
        <View style={styles.figures}>
          {renderFigure(
            formatDistance(trip.totalKm, distanceUnit),
            trip.isReturn ? `${formatDistance(trip.oneWayKm, distanceUnit)} each way` : 'One way',
            'secondary',
            'left',
          )}
          {renderFigure(headline.value, headline.caption, 'highlight', 'right')}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.xl },
  figure: { flex: 1 },
});
