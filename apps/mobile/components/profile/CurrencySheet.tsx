import {
  CURRENCIES,
  CURRENCY_CODES,
  normalizeSearchText,
  type CurrencyCode,
} from '@pitsplit/shared';
import { useState } from 'react';
import { BodyText } from '@/components/ui/BodyText';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { playSelectionHaptic } from '@/lib/haptics';

interface CurrencyListProps {
  value: CurrencyCode;
  onSelect: (currency: CurrencyCode) => void;
}

function matchesQuery(currency: CurrencyCode, query: string): boolean {
  const { name, symbol } = CURRENCIES[currency];
  return normalizeSearchText(`${currency} ${name} ${symbol}`).includes(
    normalizeSearchText(query.trim()),
  );
}

function describeCode(currency: CurrencyCode): string {
  const { symbol } = CURRENCIES[currency];
  return symbol === currency ? currency : `${currency} · ${symbol}`;
}

function CurrencyList({ value, onSelect }: CurrencyListProps) {
  const [query, setQuery] = useState('');
  const currencies = [value, ...CURRENCY_CODES.filter((currency) => currency !== value)].filter(
    (currency) => matchesQuery(currency, query),
  );

  return (
    <>
      <TextField
        hideLabel
        label="Search currencies"
        placeholder="Name or code"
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

interface CurrencySheetProps extends CurrencyListProps {
  visible: boolean;
  onClose: () => void;
}

/** A choice calls `onSelect`, then `onClose`. */
export function CurrencySheet({ visible, value, onSelect, onClose }: CurrencySheetProps) {
  function selectCurrency(currency: CurrencyCode) {
    playSelectionHaptic();
    onSelect(currency);
    onClose();
  }

  return (
    <Sheet visible={visible} title="Currency" onClose={onClose}>
      <CurrencyList value={value} onSelect={selectCurrency} />
    </Sheet>
  );
}
