import { formatDistance, formatNumber, listCountedParticipants } from '@pitsplit/shared';
import { useMemo } from 'react';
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
import { decodeRoute } from '@/lib/trips/routeGeometry';
import { useTripTitler } from '@/lib/trips/useTripTitler';
import { RoutePreview } from './RoutePreview';
import { StopTimeline } from './StopTimeline';

type Alignment = 'left' | 'center' | 'right';

interface Figure {
  value: string;
  caption: string;
  tone: Tone;
}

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
  const hasTimeline = (trip.originLabel !== '' && trip.destLabel !== '') || trip.stops.length > 0;
  const hasRoute = useMemo(() => decodeRoute(trip.polyline) !== null, [trip.polyline]);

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
  const cost: Figure = { ...getHeadline(), tone: 'highlight' };
  const distance: Figure = {
    value: formatDistance(trip.totalKm, distanceUnit),
    caption: trip.isReturn ? `${formatDistance(trip.oneWayKm, distanceUnit)} each way` : 'One way',
    tone: 'secondary',
  };
  const [primary, secondary] = isDistanceOnly(trip) ? [distance, cost] : [cost, distance];

  function renderFigure({ value, caption, tone }: Figure, size: 14 | 20 | 32, align: Alignment) {
    return (
      <View accessible style={hasRoute && styles.figure}>
        <PixelNumber size={size} tone={isCounted ? tone : 'muted'} glow={isCounted} align={align}>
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
        {!hasRoute && (
          <>
            <View style={styles.headline}>
              {renderFigure(primary, 32, 'center')}
              {renderFigure(secondary, 14, 'center')}
            </View>
            <Divider />
          </>
        )}
        <View style={styles.heading}>
          <BodyText size={13} tone="muted">
            {formatDayAndTime(parseTripAt(trip.tripAt))} · logged by{' '}
            {getParticipantName(trip, trip.creatorId, viewerId)}
          </BodyText>
          <TripTags trip={trip} />
        </View>
        {hasTimeline ? (
          <StopTimeline trip={trip} format={format} />
        ) : (
          <BodyText bold>{title}</BodyText>
        )}
        {trip.note !== null && trip.note !== title && <BodyText>{trip.note}</BodyText>}
        {hasRoute && (
          <>
            <Divider />
            <View style={styles.figures}>
              {renderFigure(distance, 20, 'left')}
              {renderFigure(cost, 20, 'right')}
            </View>
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  headline: { gap: spacing.md, paddingTop: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  figures: { flexDirection: 'row', gap: spacing.xl },
  figure: { flex: 1 },
});
