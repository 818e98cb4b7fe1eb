import { convertFromKm, formatDistance, formatNumber, getTotalKm } from '@pitsplit/shared';
import { StyleSheet, View } from 'react-native';
import { InputChoices } from '@/components/fields/InputChoices';
import { BodyText } from '@/components/ui/BodyText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormTextField } from '@/components/ui/FormTextField';
import { PixelNumber } from '@/components/ui/PixelNumber';
import { PixelText } from '@/components/ui/PixelText';
import { Toggle } from '@/components/ui/Toggle';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { spacing } from '@/lib/theme/tokens';
import {
  hasCoordinates,
  markDistanceTyped,
  parseManualDistanceKm,
} from '@/lib/tripForm/routeChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { MAP_CREDIT } from './endpointText';

interface DistanceCardProps {
  form: TripForm;
  isLookingUp: boolean;
}

function describeDistance({ values, parsed }: TripForm, isLookingUp: boolean): string {
  if (parsed.oneWayKm !== undefined) {
    const distance = formatDistance(parsed.oneWayKm, values.distanceUnit);
    const direction = values.isReturn ? 'each way' : 'one way';
    return `${distance} ${direction}${values.isManualDistance ? '' : ', by road'}`;
  }
  if (isLookingUp) return 'Finding the road…';
  if (values.isManualDistance) return 'Total distance';
  return hasCoordinates(values) ? 'No road distance' : 'Pick two places, or type it in';
}

export function DistanceCard({ form, isLookingUp }: DistanceCardProps) {
  const isLargeText = useIsLargeText();
  const { isManualDistance, isReturn, distanceUnit, road } = form.values;
  const { oneWayKm } = form.parsed;
  const totalDistance = oneWayKm && convertFromKm(getTotalKm(oneWayKm, isReturn), distanceUnit);

  return (
    <Card glow style={styles.card}>
      <View accessible testID="total-distance" style={styles.figure}>
        <PixelNumber
          size={32}
          tone={totalDistance ? 'secondary' : 'muted'}
          glow={Boolean(totalDistance)}
          style={styles.number}
        >
          {formatNumber(totalDistance ?? 0, 1, 1)}
        </PixelNumber>
        <PixelText tone="muted">{distanceUnit}</PixelText>
      </View>
      <View style={isLargeText ? styles.stackedCaption : styles.caption}>
        <BodyText
          size={13}
          tone="muted"
          aria-live="polite"
          style={!isLargeText && styles.captionText}
        >
          {describeDistance(form, isLookingUp)}
        </BodyText>
        {!isManualDistance && (
          <Button
            variant="text"
            label="Type it in"
            onPress={form.startTypingDistance}
            style={styles.link}
          />
        )}
        {isManualDistance && hasCoordinates(form.values) && (
          <Button
            variant="text"
            label="Use the road"
            onPress={() => form.setValues({ isManualDistance: false })}
            style={styles.link}
          />
        )}
      </View>
      {isManualDistance && (
        <FormTextField
          control={form.control}
          name="distanceText"
          label="Distance one way"
          suffix={distanceUnit}
          font="pixel"
          keyboardType="decimal-pad"
          error={form.getError('distanceText')}
          onChangeText={() => form.updateValues(markDistanceTyped)}
          style={styles.field}
        />
      )}
      {isManualDistance && (
        <InputChoices
          result={parseManualDistanceKm(form.values)}
          onChoose={(distanceText) => form.setValues({ distanceText })}
        />
      )}
      {!isManualDistance && road && (
        <BodyText size={13} tone="muted">
          {MAP_CREDIT}
        </BodyText>
      )}
      <Divider />
      <Toggle
        label="Return trip"
        value={isReturn}
        onValueChange={(value) => form.setValues({ isReturn: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  figure: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  number: { flexShrink: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackedCaption: { alignItems: 'flex-start', gap: spacing.md },
  captionText: { flex: 1 },
  link: { marginVertical: -spacing.md },
  field: { paddingVertical: spacing.sm },
});
