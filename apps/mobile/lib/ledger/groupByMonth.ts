import type { Dayjs } from 'dayjs';
import { toLocalTime } from '@/lib/dates';

export interface MonthSection<Item> {
  /** YYYY-MM */
  key: string;
  title: string;
  data: Item[];
}

/** One section per month, newest first. Items keep their order within a section. */
export function groupByMonth<Item>(
  items: readonly Item[],
  getDate: (item: Item) => Dayjs,
): MonthSection<Item>[] {
  const today = toLocalTime();
  const sectionsByKey = new Map<string, MonthSection<Item>>();
  for (const item of items) {
    const date = getDate(item);
    const key = date.format('YYYY-MM');
    const section = sectionsByKey.get(key) ?? {
      key,
      title: date.format(date.isSame(today, 'year') ? 'MMMM' : 'MMMM YYYY'),
      data: [],
    };
    section.data.push(item);
    sectionsByKey.set(key, section);
  }
  return [...sectionsByKey.values()].sort((a, b) => (a.key < b.key ? 1 : -1));
}
