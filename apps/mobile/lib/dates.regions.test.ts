import { setRegionalFormat } from '@pitsplit/shared';
import { formatDayAndTime, formatWeekdayDate, parseTripAt } from './dates';

jest.useFakeTimers({ now: Date.parse('2027-03-15T12:00:00Z') });

const replaceSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  ['US', 'en-US', null, 'Jan 8, 2026, 3:05 PM'],
  ['US', 'en-US', true, 'Jan 8, 2026, 15:05'],
  ['GB', 'en-GB', null, '8 Jan 2026, 15:05'],
  ['AU', 'en-AU', null, '8 Jan 2026, 3:05 PM'],
  ['DE', 'en-US', null, '8 Jan 2026, 15:05'],
  ['JP', 'ja-JP', null, '2026 Jan 8, 15:05'],
  ['EG', 'ar-EG', null, '8 Jan 2026, 3:05 PM'],
  ['TH', 'th-TH', null, '8 Jan 2026, 15:05'],
])(
  'in %s with %s and uses24HourClock=%s, a time reads %s',
  (regionCode, languageTag, uses24HourClock, expected) => {
    setRegionalFormat({ regionCode, languageTags: [languageTag], uses24HourClock });
    expect(replaceSpaces(formatDayAndTime(parseTripAt('2026-01-08T15:05:00Z')))).toBe(expected);
  },
);

test.each([
  ['US', 'Fri, Jan 8'],
  ['GB', 'Fri 8 Jan'],
])('in %s, a day of this year reads %s', (regionCode, expected) => {
  setRegionalFormat({ regionCode, languageTags: ['en'] });
  expect(replaceSpaces(formatWeekdayDate(parseTripAt('2027-01-08T15:05:00Z')))).toBe(expected);
});
