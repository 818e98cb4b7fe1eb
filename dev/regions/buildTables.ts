import currencyData from 'cldr-core/supplemental/currencyData.json';
import territoryInfo from 'cldr-core/supplemental/territoryInfo.json';
import { code as findIsoCurrency } from 'currency-codes';

type CurrencyPeriods = Record<
  string,
  { _from?: string; _to?: string; _tender?: string } | undefined
>[];
type Languages = Record<string, { _populationPercent: string; _officialStatus?: string }>;

const PERIODS_BY_REGION: Record<string, CurrencyPeriods> =
  currencyData.supplemental.currencyData.region;
const TERRITORIES: Record<string, { _population: string; languagePopulation?: Languages }> =
  territoryInfo.supplemental.territoryInfo;
const NATIONAL_STATUSES = ['official', 'de_facto_official'];

/** The currencies that are legal tender in the region today, its own first. */
function listTenderCodes(regionCode: string): string[] {
  return (PERIODS_BY_REGION[regionCode] ?? [])
    .flatMap((period) => Object.entries(period))
    .filter(([, period]) => period?._to === undefined && period?._tender !== 'false')
    .map(([code]) => code)
    .sort((a, b) => Number(b.startsWith(regionCode)) - Number(a.startsWith(regionCode)));
}

/** The national languages that have number formats, most spoken first. */
function listLanguages(regionCode: string): string[] {
  const languages = Object.entries(TERRITORIES[regionCode]?.languagePopulation ?? {})
    .filter(([, { _officialStatus = '' }]) => NATIONAL_STATUSES.includes(_officialStatus))
    .sort(([, a], [, b]) => Number(b._populationPercent) - Number(a._populationPercent))
    .map(([language]) => language.replace(/_.*/, ''));
  return Intl.NumberFormat.supportedLocalesOf(languages);
}

function getCurrencyLabel(currency: string, display: 'name' | 'narrowSymbol', count = 1): string {
  const parts = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: display,
    maximumFractionDigits: 0,
  }).formatToParts(count);
  return parts.find(({ type }) => type === 'currency')?.value ?? currency;
}

function describeCurrency(currency: string) {
  const name = getCurrencyLabel(currency, 'name');
  const cldrFormat = new Intl.NumberFormat('en', { style: 'currency', currency });
  return {
    name: name.charAt(0).toUpperCase() + name.slice(1),
    pluralName: getCurrencyLabel(currency, 'name', 2),
    symbol: getCurrencyLabel(currency, 'narrowSymbol'),
    // CLDR counts the digits in daily use, so it serves only for a currency newer than the ISO list.
    minorDigits:
      findIsoCurrency(currency)?.digits ?? cldrFormat.resolvedOptions().maximumFractionDigits,
  };
}

/** Every circulating currency. `releasedCodes` stay when withdrawn, since stored records use them. */
export function buildCurrencyTable(releasedCodes: readonly string[]) {
  const circulatingCodes = Object.keys(PERIODS_BY_REGION).flatMap(listTenderCodes);
  const codes = [...new Set([...releasedCodes, ...circulatingCodes])].sort();
  return Object.fromEntries(codes.map((code) => [code, describeCurrency(code)]));
}

export function buildRegionTable() {
  const regionNames = new Intl.DisplayNames('en', { type: 'region' });
  return Object.fromEntries(
    Object.keys(PERIODS_BY_REGION).flatMap((regionCode) => {
      const [currency] = listTenderCodes(regionCode);
      const name = regionNames.of(regionCode);
      return currency
        ? [[regionCode, { name, currency, languages: listLanguages(regionCode) }]]
        : [];
    }),
  );
}
