import { getPriceUnit, LIMITS } from '@pitsplit/shared';
import dayjs from 'dayjs';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SunsetScene } from '@/components/arcade/SunsetScene';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { VehicleRow } from '@/components/garage/VehicleRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { PixelText } from '@/components/ui/PixelText';
import { Section } from '@/components/ui/Section';
import { formatDay } from '@/lib/dates';
import { spacing } from '@/lib/theme/tokens';
import { findSnapshot, findVehicle, getCurrency } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { getLastPriceText, selectVehicle } from '@/lib/tripForm/vehicleChanges';
import { describeVehicle, PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';
import { AmountField } from '../AmountField';
import { RemovalNotice } from '../RemovalNotice';
import { FuelCostRow } from './FuelCostRow';
import { VehicleOptions } from './VehicleOptions';

const MIN_WINDOW_HEIGHT_FOR_SCENE = 700;

function describePriceSource({ values, context }: TripForm): string | undefined {
  const vehicle = findVehicle(values, context);
  const lastPriceText = getLastPriceText(vehicle, getCurrency(values, context));
  if (values.keptSnapshot || lastPriceText === '' || lastPriceText !== values.priceText)
    return undefined;
  return vehicle?.lastUsedAt ? `Last used: ${formatDay(dayjs(vehicle.lastUsedAt))}` : 'Last price';
}

export function VehicleStep({ form, onAddVehicle }: { form: TripForm; onAddVehicle: () => void }) {
  const { values, context } = form;
  const hasScene = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_SCENE;
  const snapshot = findSnapshot(values, context);
  const canAddVehicle = context.vehicles.length < LIMITS.vehicles;

  if (!snapshot && context.vehicles.length === 0) {
    return (
      <>
        <RemovalNotice form={form} removal="vehicle" />
        <EmptyState
          title="Empty garage"
          message="Add the ride you took. Your lap stays as you left it."
        />
      </>
    );
  }

  return (
    <>
      <RemovalNotice form={form} removal="vehicle" />
      {hasScene && (
        <Card glow flush>
          <SunsetScene height={120} vehicle={<VehicleSprite size={72} ghost={!snapshot} />}>
            {snapshot?.fuelType === 'electric' && (
              <View style={styles.sceneLabel}>
                <PixelText size={10} tone="primary" glow>
                  EV mode
                </PixelText>
              </View>
            )}
          </SunsetScene>
        </Card>
      )}
      {values.keptSnapshot && (
        <Card flush tone="primary">
          <ListRow
            leading={
              <VehicleSprite
                view="side"
                size={64}
                color={VEHICLE_COLORS[values.keptSnapshot.fuelType]}
              />
            }
            title={values.keptSnapshot.nickname}
            subtitle={`${describeVehicle(values.keptSnapshot)}\nAs logged on this lap`}
          />
        </Card>
      )}
      <Section
        title={values.keptSnapshot ? 'Or pick again' : 'Your garage'}
        action={canAddVehicle ? { label: 'Add a ride', onPress: onAddVehicle } : undefined}
      >
        {context.vehicles.map((vehicle) => (
          <VehicleRow
            key={vehicle.id}
            vehicle={vehicle}
            isSelected={!values.keptSnapshot && vehicle.id === values.vehicleId}
            onPress={() => form.updateValues((current) => selectVehicle(current, vehicle, context))}
          />
        ))}
        <FieldError message={form.getError('vehicleId')} />
      </Section>
      {snapshot && (
        <>
          <AmountField
            form={form}
            name="priceText"
            label={`Price ${PRICE_UNIT_LABELS[getPriceUnit(snapshot.efficiencyUnit)]}`}
            suffix={describePriceSource(form)}
          />
          <FuelCostRow form={form} snapshot={snapshot} />
          <RemovalNotice form={form} removal="amounts" />
          <VehicleOptions form={form} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sceneLabel: { padding: spacing.md } });
