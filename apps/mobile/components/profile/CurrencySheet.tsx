import { CURRENCIES, getRegionDefaults, type CurrencyCode } from '@pitsplit/shared';
import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { playSelectionHaptic } from '@/lib/haptics';
import { usePlatform } from '@/lib/platform/PlatformProvider';
import { searchCurrencies } from '@/lib/forms/searchCurrencies';

interface CurrencyListProps {
  value: CurrencyCode;
  regionCurrency: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

function describeCode(currency: CurrencyCode): string {
  const { symbol } = CURRENCIES[currency];
  return symbol === currency ? currency : `${currency} · ${symbol}`;
}

function CurrencyList({ value, regionCurrency, onSelect }: CurrencyListProps) {
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, [value, regionCurrency]);

  return (
    <>
      <TextField
        hideLabel
        label="Search currencies"
        placeholder="Country or code"
        icon="magnify"
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      {currencies.length === 0 ? (
        <BodyText tone="muted" align="center">
          No currency matches. Try its three-letter code, such as EUR.
        </BodyText>
      ) : (
        <ListGroup>
          {currencies.map((currency) => (
            <ListRow
              key={currency}
              role="radio"
              checked={currency === value}
              title={CURRENCIES[currency].name}
              subtitle={describeCode(currency)}
              trailing={currency === value && <Icon name="check-bold" tone="primary" />}
              onPress={() => onSelect(currency)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

interface CurrencySheetProps extends Pick<CurrencyListProps, 'value' | 'onSelect'> {
  visible: boolean;
  onClose: () => void;
}

/** A choice calls `onSelect`, then `onClose`. */
export function CurrencySheet({ visible, value, onSelect, onClose }: CurrencySheetProps) {
  const regionCurrency = getRegionDefaults(usePlatform().regionCode).currency;

  function selectCurrency(currency: CurrencyCode) {
    playSelectionHaptic();
    onSelect(currency);
    onClose();
  }

  return (
    <Sheet visible={visible} title="Currency" onClose={onClose}>
      <CurrencyList value={value} regionCurrency={regionCurrency} onSelect={selectCurrency} />
    </Sheet>
  );
}
