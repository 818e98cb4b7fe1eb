import { listRememberedPrices } from '@pitsplit/shared';
import { Notice } from '@/components/ui/Notice';
import { findVehicle, getCurrency } from '@/lib/tripForm/context';
import { findEnteredPrice } from '@/lib/tripForm/priceChanges';
import type { TripForm } from '@/lib/tripForm/useTripForm';
import { changeCurrency } from '@/lib/tripForm/vehicleChanges';
import { describePrice } from '@/lib/vehicles/labels';

/** Explains an empty price field when the vehicle has a price in another currency. */
export function OtherCurrencyNotice({ form }: { form: TripForm }) {
  const { values, context } = form;
  const vehicle = findVehicle(values, context);
  const [price] = vehicle ? listRememberedPrices(vehicle) : [];
  const currency = getCurrency(values, context);
  if (!vehicle || !price || price.currency === currency) return null;
  if (values.priceText !== '' || findEnteredPrice(values, context)) return null;

  const switchCurrency = () =>
    form.updateValues((current) => changeCurrency(current, price.currency, context));
  return (
    <Notice
      message={`${vehicle.nickname}’s price is ${describePrice(price, currency)}, but this lap is in ${currency}.`}
      actions={[{ label: `Log it in ${price.currency}`, onPress: switchCurrency }]}
    />
  );
}
