import { getPriceUnit } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';
import { findUserName, isFuelByReceipts } from '@/lib/tripForm/context';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { findVehicleOffer, selectUsedVehicle } from '@/lib/tripForm/vehicleChanges';
import { describePrice } from '@/lib/vehicles/labels';

/** Offers the vehicle and the price that the trip's driver last drove with in its group. */
export function VehicleOffer({ form }: { form: TripForm }) {
  const { values, context } = form;
  const offer = findVehicleOffer(values, context);
  if (!offer) return null;

  const { driverId, used } = offer;
  const { price, currency, vehicleSnapshot } = used;
  const priceUnit = getPriceUnit(vehicleSnapshot.efficiencyUnit);
  const priceText =
    price === null || isFuelByReceipts(values, context)
      ? ''
      : `, at ${describePrice({ price, currency, priceUnit }, context.defaultCurrency)}`;
  const selectOffer = () =>
    form.updateValues((current) => selectUsedVehicle(current, used, context));

  return (
    <Notice
      kind="warning"
      icon="car-side"
      message={`${findUserName(driverId, context)} last drove ${vehicleSnapshot.nickname}${priceText}.`}
      actions={[{ label: `Use ${vehicleSnapshot.nickname}`, onPress: selectOffer }]}
    />
  );
}
