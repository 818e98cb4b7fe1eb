import { getPriceUnit, LIMITS } from '@pitsplit/shared';
import dayjs from 'dayjs';
import { VehicleSprite } from '@/components/arcade/VehicleSprite';
import { VehiclePreview } from '@/components/garage/VehiclePreview';
import { VehicleRow } from '@/components/garage/VehicleRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { formatDay } from '@/lib/dates';
import { findSnapshot, findVehicle, getCurrency, isGarageEmpty } from '@/lib/tripForm/context';
import { UNUSED_PRICE_HINT } from '@/lib/tripForm/parseTripForm';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { getLastPriceText, selectVehicle } from '@/lib/tripForm/vehicleChanges';
import { describeVehicle, PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { VEHICLE_COLORS } from '@/lib/vehicles/vehicleColor';
import { AmountField } from '../AmountField';
import { RemovalNotice } from '../RemovalNotice';
import { FuelCostRow } from './FuelCostRow';
import { VehicleOptions } from './VehicleOptions';

function describePriceSource({ values, context }: TripForm): string | undefined {
  const vehicle = findVehicle(values, context);
  const lastPriceText = getLastPriceText(vehicle, getCurrency(values, context));
  if (values.keptSnapshot || lastPriceText === '' || lastPriceText !== values.priceText)
    return undefined;
  return vehicle?.lastUsedAt ? `Last used: ${formatDay(dayjs(vehicle.lastUsedAt))}` : 'Last price';
}

export function VehicleStep({ form, onAddVehicle }: { form: TripForm; onAddVehicle: () => void }) {
  const { values, context } = form;
  const isShortWindow = useIsShortWindow();
  const snapshot = findSnapshot(values, context);
  const canAddVehicle = context.vehicles.length < LIMITS.vehicles;

  if (isGarageEmpty(values, context)) {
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
      {!isShortWindow && <VehiclePreview fuelType={snapshot?.fuelType} />}
      {values.keptSnapshot && (
        <Card flush tone="primary">
          <ListRow
            leading={
              <VehicleSprite
                view="side"
                size={isShortWindow ? 64 : 96}
                color={VEHICLE_COLORS[values.keptSnapshot.fuelType]}
              />
            }
            title={values.keptSnapshot.nickname}
            subtitle={`${describeVehicle(values.keptSnapshot)}\nAs logged on this lap`}
            trailing={<Icon name="checkbox-marked" tone="primary" />}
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
            hint={form.parsed.fuelCostOverrideCents === null ? undefined : UNUSED_PRICE_HINT}
          />
          <FuelCostRow form={form} snapshot={snapshot} />
          <RemovalNotice form={form} removal="amounts" />
          <VehicleOptions form={form} />
        </>
      )}
    </>
  );
}
