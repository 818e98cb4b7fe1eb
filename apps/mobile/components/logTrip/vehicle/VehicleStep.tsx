import { getPriceUnit, LIMITS } from '@pitsplit/shared';
import { VehiclePreview } from '@/components/garage/VehiclePreview';
import { VehicleRow } from '@/components/garage/VehicleRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Section } from '@/components/ui/Section';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { formatDay, toLocalTime } from '@/lib/dates';
import { useAccount } from '@/lib/session/AccountContext';
import { findSnapshot, isGarageEmpty } from '@/lib/tripForm/context';
import { UNUSED_PRICE_HINT } from '@/lib/tripForm/parseTripForm';
import { findPrefilledPrice, markPriceTyped } from '@/lib/tripForm/priceChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { listOtherVehicles, selectVehicle } from '@/lib/tripForm/vehicleChanges';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';
import { AmountField } from '../AmountField';
import { RemovalNotice } from '../RemovalNotice';
import { FuelCostRow } from './FuelCostRow';
import { LoggedVehicleRow } from './LoggedVehicleRow';
import { OtherCurrencyNotice } from './OtherCurrencyNotice';
import { VehicleOptions } from './VehicleOptions';

function describePriceSource({ values, context }: TripForm): string | undefined {
  const price = findPrefilledPrice(values, context);
  if (!price) return undefined;
  return `${price.tripId ? 'Last used' : 'Saved'}: ${formatDay(toLocalTime(price.effectiveAt))}`;
}

export function VehicleStep({ form, onAddVehicle }: { form: TripForm; onAddVehicle: () => void }) {
  const { values, context } = form;
  const { getNowMs } = useAccount();
  const isShortWindow = useIsShortWindow();
  const snapshot = findSnapshot(values, context);
  const canAddVehicle = context.vehicles.length < LIMITS.vehicles;

  function recordTypedPrice() {
    const typedAt = new Date(getNowMs()).toISOString();
    form.updateValues((current) => markPriceTyped(current, context, typedAt));
  }

  if (isGarageEmpty(context)) {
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
      {context.editedTrip && <LoggedVehicleRow form={form} trip={context.editedTrip} />}
      <Section
        title={context.editedTrip ? 'Or pick another' : 'Your garage'}
        action={canAddVehicle ? { label: 'Add a ride', onPress: onAddVehicle } : undefined}
      >
        {listOtherVehicles(context).map((vehicle) => (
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
            onChangeText={recordTypedPrice}
          />
          <OtherCurrencyNotice form={form} />
          <FuelCostRow form={form} snapshot={snapshot} />
          <RemovalNotice form={form} removal="amounts" />
          <VehicleOptions form={form} />
        </>
      )}
    </>
  );
}
