import type { CurrencyCode } from '@pitsplit/shared';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { ConnectionNotice } from '@/components/sync/ConnectionNotice';
import { LoadError } from '@/components/sync/LoadError';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { RadioChips } from '@/components/ui/RadioChips';
import { Screen } from '@/components/ui/Screen';
import { SkeletonCard, SkeletonRows } from '@/components/ui/Skeleton';
import { useLedgerFormat, type LedgerFormat } from '@/lib/ledger/useLedgerFormat';
import { getCurrentMonth } from '@/lib/months/calendarMonths';
import { getHistoryButtonLabel } from '@/lib/months/describeMonth';
import { summarizeMonth, type MonthSummary } from '@/lib/months/summarizeMonth';
import { useMonths } from '@/lib/queries/months';
import { usePreferences } from '@/lib/queries/profile';
import { useAccount } from '@/lib/session/AccountContext';
import { CategoryList } from './CategoryList';
import { MonthCard } from './MonthCard';
import { ShareRecapButton } from './ShareRecapButton';
import { UncountedWritesNotice } from './UncountedWritesNotice';

interface MonthContentProps {
  summary: MonthSummary;
  format: LedgerFormat;
  onCurrencyChange: (currency: CurrencyCode) => void;
}

function MonthContent({ summary, format, onCurrencyChange }: MonthContentProps) {
  const { figures, currency, savedCents } = summary;
  const currencyOptions = figures.amounts.map((amount) => ({
    value: amount.currency,
    label: format.formatAmount(amount.shareCents, amount.currency),
  }));

  return (
    <>
      <MonthCard
        summary={summary}
        format={format}
        onMonthChange={(month) => router.setParams({ month })}
      />
      {currencyOptions.length > 1 && (
        <RadioChips
          label="Currency"
          options={currencyOptions}
          value={currency}
          onChange={onCurrencyChange}
        />
      )}
      {savedCents > 0 && (
        <ListGroup>
          <ListRow
            icon="piggy-bank"
            iconTone="success"
            title={`Sharing saved you ${format.formatAmount(savedCents, currency)}`}
            subtitle="Against paying for every lap alone"
          />
        </ListGroup>
      )}
      {currencyOptions.length > 0 && <CategoryList summary={summary} format={format} />}
    </>
  );
}

export function MonthsScreen() {
  const { engine } = useAccount();
  const format = useLedgerFormat();
  const { month: requestedMonth } = useLocalSearchParams<{ month?: string }>();
  const { currency: defaultCurrency } = usePreferences();
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const { data: months, error } = useMonths();
  const summary = months?.length
    ? summarizeMonth(months, {
        requestedMonth,
        currentMonth: getCurrentMonth(),
        preferredCurrencies: [selectedCurrency ?? defaultCurrency, defaultCurrency],
      })
    : undefined;
  const hasEntries = summary !== undefined && summary.figures.amounts.length > 0;

  return (
    <Screen
      title="Your months"
      onRefresh={engine.requestSync}
      actions={hasEntries && <ShareRecapButton summary={summary} format={format} />}
      footer={
        hasEntries && (
          <Button
            label={getHistoryButtonLabel(summary.figures)}
            onPress={() =>
              router.push({ pathname: '/history', params: { month: summary.figures.month } })
            }
          />
        )
      }
    >
      {months && <ConnectionNotice />}
      {months && <UncountedWritesNotice />}
      {summary && (
        <MonthContent summary={summary} format={format} onCurrencyChange={setSelectedCurrency} />
      )}
      {months?.length === 0 && (
        <EmptyState
          scene="mountains"
          title="No months yet"
          message="Log a lap, and see here what each month cost you and what sharing saved."
          action={{ label: 'Log a lap', onPress: () => router.dismissTo('/log') }}
        />
      )}
      {!months && error && <LoadError error={error} />}
      {!months && !error && (
        <>
          <SkeletonCard height={320} />
          <SkeletonRows />
        </>
      )}
    </Screen>
  );
}
