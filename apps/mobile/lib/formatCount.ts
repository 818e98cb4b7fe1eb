import { formatQuantity } from '@pitsplit/shared';

/** "1 lap" or "2 laps", with a space that does not break. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return formatQuantity(count, count === 1 ? singular : plural);
}
