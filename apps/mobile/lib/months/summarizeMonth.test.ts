import { buildMonth } from '@/test/monthFixtures';
import { summarizeMonth } from './summarizeMonth';

const MONTHS = [
  buildMonth('2026-12', { EUR: 7576, CHF: 4000 }),
  buildMonth('2026-11', { EUR: 5900 }),
  buildMonth('2026-03', { CHF: 100 }),
];

function summarize(requestedMonth, preferredCurrencies = ['EUR'], months = MONTHS) {
  return summarizeMonth(months, { requestedMonth, currentMonth: '2027-01', preferredCurrencies });
}

const listBarMonths = (month) => summarize(month).bars.map((bar) => bar.month);

test.each([undefined, '2026-13', 'all', '1999-01', '2027-02', ['2026-11']])(
  'the request %j opens the newest month with figures',
  (requestedMonth) => {
    expect(summarize(requestedMonth).figures.month).toBe('2026-12');
  },
);

test('a trip dated next month extends the range', () => {
  const { range } = summarize(undefined, ['EUR'], [buildMonth('2027-02', { EUR: 1 }), ...MONTHS]);
  expect(range).toEqual({ firstMonth: '2026-03', lastMonth: '2027-02' });
});

test('a month without entries has zeros and no comparison', () => {
  expect(summarize('2027-01')).toMatchObject({ shareCents: 0, changeCents: null });
});

test.each([
  ['EUR', 7576, 1676],
  ['CHF', 4000, null],
])(
  'the share and its change in %s exclude other currencies',
  (currency, shareCents, changeCents) => {
    expect(summarize('2026-12', [currency])).toMatchObject({ currency, shareCents, changeCents });
  },
);

test('a month without the preferred currency shows its own', () => {
  expect(summarize('2026-03').currency).toBe('CHF');
});

test('the bars hold one currency', () => {
  const { bars } = summarize('2026-12', ['CHF']);
  expect(bars.map(({ shareCents }) => shareCents)).toEqual([0, 0, 0, 0, 4000, 0]);
});

test('the bars stay the same while the selection is among them', () => {
  expect(listBarMonths('2026-08')).toEqual(listBarMonths('2027-01'));
});

test('the month before the first bar is the last bar of the previous page', () => {
  expect(listBarMonths('2026-07').join()).toBe('2026-02,2026-03,2026-04,2026-05,2026-06,2026-07');
});
