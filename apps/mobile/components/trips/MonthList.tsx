import type { Dayjs } from 'dayjs';
import { useMemo } from 'react';
import { groupByMonth } from '@/lib/ledger/groupByMonth';
import { SectionedList, type SectionedListProps } from './SectionedList';

interface MonthListProps<Item> extends Omit<SectionedListProps<Item>, 'sections' | 'testID'> {
  items: readonly Item[];
  getDate: (item: Item) => Dayjs;
}

/** A `SectionedList` with a section for each month. */
export function MonthList<Item>({ items, getDate, ...listProps }: MonthListProps<Item>) {
  const sections = useMemo(() => groupByMonth(items, getDate), [items, getDate]);
  return <SectionedList {...listProps} sections={sections} testID="month-list" />;
}
