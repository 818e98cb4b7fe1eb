const SystemDateTimeFormat = Intl.DateTimeFormat;

/**
 * Changes the zone as Hermes sees a change: new `Intl` formatters use `timeZone`, and `Date` keeps
 * the old one. Needs fake timers. `jest.restoreAllMocks()` reverts it.
 */
export function setSystemTimeZone(
  timeZone: string,
  overrides: Intl.DateTimeFormatOptions = {},
): void {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locales, options) =>
        new SystemDateTimeFormat(locales, { timeZone, ...options, ...overrides }),
    );
  // Expires the cached formatter.
  jest.setSystemTime(Date.now() + 1000);
}
