// Hermes caches the time zone of `Date` until the app restarts (facebook/hermes#1751). A new
// `Intl.DateTimeFormat` reads the system's current zone, so local times derive from one.

const MS_PER_MINUTE = 60_000;
/** Creating a formatter is a slow native call, so the rows of one render share it. */
const FORMATTER_MAX_AGE_MS = 1000;

let cache: { formatter: Intl.DateTimeFormat; createdAtMs: number } | undefined;

/** Formats an instant as `31/12/2026, 23:59:59`. */
function getSystemFormatter(): Intl.DateTimeFormat {
  if (!cache || Math.abs(Date.now() - cache.createdAtMs) >= FORMATTER_MAX_AGE_MS) {
    const formatter = new Intl.DateTimeFormat('en-GB', {
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
      hour: '2-digit',
      minute: '2-digit',
      second: '2-digit',
      hour12: false,
    });
    cache = { formatter, createdAtMs: Date.now() };
  }
  return cache.formatter;
}

/** The UTC offset of the system's current time zone at `timeMs`. Positive east of Greenwich. */
export function getUtcOffsetMinutes(timeMs: number): number {
  // Hermes documents `format` for both platforms, but not `formatToParts`.
  const [day, month, year, hour, minute, second] = getSystemFormatter().format(timeMs).split(/\D+/);
  // With `hour12: false`, midnight is hour 24 where the system prefers a 12-hour clock.
  const clockTimeMs =
    Date.parse(`${year}-${month}-${day}T00:${minute}:${second}Z`) +
    (Number(hour) % 24) * 60 * MS_PER_MINUTE;
  return Math.round((clockTimeMs - timeMs) / MS_PER_MINUTE);
}

/** The IANA name of the system's current time zone. */
export function getSystemTimeZone(): string {
  return getSystemFormatter().resolvedOptions().timeZone;
}
