import { CURRENCIES, CURRENCY_CODES, type CurrencyCode } from './currencies';

/** Whose a label is: the currency's, its minor unit's (28p), another currency's, or nobody's. */
type LabelKind = 'currency' | 'subunit' | 'foreign' | 'unknown';

/** A dot after a lower-case letter ends an abbreviation (Rs. 100), and else starts a fraction. */
const LEADING_LABEL = /^[^\d.,'\- ][^\d.,'-]*(?:(?<=[a-z])\.)?/;
const TRAILING_LABEL = /(?<=[\d.,\- ])[^\d.,':\- ][^\d]*$/;

/** Everyday labels besides a currency's code, symbol and English name. */
const LOCAL_LABELS: Partial<Record<CurrencyCode, string[]>> = {
  BDT: ['tk'],
  CHF: ['fr', 'sfr'],
  CNY: ['元', 'rmb'],
  CZK: ['kc'],
  INR: ['rs'],
  JPY: ['円'],
  KRW: ['원'],
  KWD: ['kd'],
  MAD: ['dh'],
  PLN: ['zl'],
};

const SUBUNIT_LABELS = ['p', 'pence', 'c', 'ct', '¢', 'cent', 'cents', 'rp', 'øre', 'öre', 'fils'];

function isLabelOf(label: string, currency: CurrencyCode): boolean {
  const { symbol, name, pluralName } = CURRENCIES[currency];
  // A sign can follow the start of the code: US$, C$.
  const sign = symbol.replace(/^[A-Z]+(?=[$£₵])/, '');
  const signedLabels = [0, 1, 2, 3].map((length) => `${currency.slice(0, length)}${sign}`);
  const words = [name, pluralName].map((text) => text.slice(text.lastIndexOf(' ') + 1));
  return [currency, symbol, ...signedLabels, ...words, ...(LOCAL_LABELS[currency] ?? [])].some(
    (candidate) => candidate.toLowerCase() === label,
  );
}

function classifyLabel(rawLabel: string, currency: CurrencyCode): LabelKind {
  const label = rawLabel.replace(/[. ]/g, '').toLowerCase();
  if (label === '' || isLabelOf(label, currency)) return 'currency';
  if (SUBUNIT_LABELS.includes(label) && CURRENCIES[currency].minorDigits > 0) return 'subunit';
  // A single letter is more often a slip than the symbol of the kyat or the lempira.
  const isForeign = !/^[a-z]$/.test(label) && CURRENCY_CODES.some((code) => isLabelOf(label, code));
  return isForeign ? 'foreign' : 'unknown';
}

/** Separates a normalised amount from its currency labels, and from the dash of "40.-". */
export function splitCurrencyLabel(text: string, currency: CurrencyCode) {
  const leadingLabel = LEADING_LABEL.exec(text)?.[0] ?? '';
  const rest = text.slice(leadingLabel.length);
  const trailingLabel = TRAILING_LABEL.exec(rest)?.[0] ?? '';
  const kinds = [leadingLabel, trailingLabel].map((label) => classifyLabel(label, currency));
  const labelKind = kinds.find((kind) => kind !== 'currency') ?? 'currency';
  const numberText = rest
    .slice(0, rest.length - trailingLabel.length)
    .trim()
    .replace(/(?<=\d)[.,:]--?$/, '');
  return { labelKind, numberText: labelKind === 'unknown' ? text : numberText };
}
