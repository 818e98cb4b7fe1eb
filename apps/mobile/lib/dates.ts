import dayjs, { type Dayjs } from 'dayjs';

/** The clock time that the creator's phone showed, so that every phone shows the same. */
export function parseTripAt(tripAt: string): Dayjs {
  return dayjs(tripAt.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length));
}

/** A `tripAt` in this phone's offset. */
export function toTripAt(date: Date): string {
  return dayjs(date).format();
}

/** Today, Yesterday, 8 Jan, or 8 Jan 2025 for another year. */
export function formatDay(date: Dayjs): string {
  const today = dayjs();
  if (date.isSame(today, 'day')) return 'Today';
  if (date.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
  return date.format(date.isSame(today, 'year') ? 'D\u00a0MMM' : 'D\u00a0MMM\u00a0YYYY');
}

export function formatDayAndTime(date: Dayjs): string {
  return `${formatDay(date)}, ${date.format('H:mm')}`;
}
