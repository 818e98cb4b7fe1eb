import { formatPrice, type CurrencyCode, type PriceUnit } from '@pitsplit/shared';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PRICE_UNIT_LABELS } from '@/lib/vehicles/labels';

interface PriceJumpDialogProps {
  visible: boolean;
  price: number;
  lastPrice: number;
  currency: CurrencyCode;
  priceUnit: PriceUnit;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks about a price for which `isPriceJump` is true, before the trip is logged. */
export function PriceJumpDialog({
  price,
  lastPrice,
  currency,
  priceUnit,
  ...dialogProps
}: PriceJumpDialogProps) {
  const priceText = `${formatPrice(price, currency)} ${PRICE_UNIT_LABELS[priceUnit]}`;
  const comparison = price > lastPrice ? 'over three times' : 'under a third of';
  return (
    <ConfirmDialog
      {...dialogProps}
      title="Is the price right?"
      message={`${priceText} is ${comparison} this car’s last price, ${formatPrice(lastPrice, currency)}.`}
      confirmLabel="Yes, it’s right"
      cancelLabel="Change the price"
    />
  );
}
