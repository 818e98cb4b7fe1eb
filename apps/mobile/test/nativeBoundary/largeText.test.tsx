import { advanceTime, launchNativeApp } from './launchNativeApp';
import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { fonts } from '@/lib/theme/tokens';
import { BEA, buildLedger, buildLedgerEntry, buildSettlement, buildStoredTrip } from '../fixtures';

// Jest has no text layout, so these tests check the two causes of a break: a break opportunity
// inside an amount, and an amount that is wider than its box.

const FONT_SCALE = 2;
/** A row in a card on a 320-point screen, less their padding. */
const ROW_WIDTH = 262;
/** An upper bound of the mean width of an amount's characters in the body font. */
const BODY_GLYPH_WIDTH_EM = 0.62;
const AMOUNT_PATTERN = /[-+]?(\$|CHF\s)[\d,.]*\d/g;
/** Unicode's line breaking rules allow a break after a sign or an ordinary space. */
const BREAK_OPPORTUNITY_PATTERN = /[-+ ]/;

const TRIP = buildStoredTrip({ currency: 'CHF', fuelCostOverrideCents: 912_345 });
const VOIDED_SETTLEMENT = buildSettlement({
  amountCents: 912_345,
  voidedAt: new Date().toISOString(),
  voidedBy: BEA.id,
});
const REPLIES = {
  'GET /ledger': buildLedger([buildLedgerEntry(BEA, { netCents: 1_234_567, tripCount: 1 })]),
  'GET /trips': { trips: [TRIP], nextCursor: null },
  'GET /history': { items: [{ type: 'trip', trip: TRIP }], nextCursor: null },
  [`GET /trips/${TRIP.id}`]: TRIP,
  [`GET /ledger/${BEA.id}/activity`]: {
    user: BEA,
    kind: 'account',
    isRemoved: false,
    items: [
      { type: 'settlement', settlement: VOIDED_SETTLEMENT },
      { type: 'trip', trip: TRIP },
    ],
    nextCursor: null,
  },
};

beforeAll(() => {
  const window = { width: 320, height: 568, scale: 2, fontScale: FONT_SCALE };
  Dimensions.set({ window, screen: window });
});

function canBreak(amount, { props }) {
  if (props.numberOfLines === 1 && props.adjustsFontSizeToFit) return false;
  const { fontFamily, fontSize, width } = StyleSheet.flatten(props.style);
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(FONT_SCALE, props.maxFontSizeMultiplier);
  const glyphWidth = (fontFamily === fonts.pixel ? 1 : BODY_GLYPH_WIDTH_EM) * fontSize * scale;
  // A text of fixed width stays on one line when all of it fits.
  if (width !== undefined) return props.children.join('').length * glyphWidth > width;
  return BREAK_OPPORTUNITY_PATTERN.test(amount) || amount.length * glyphWidth > ROW_WIDTH;
}

function listBreakableAmounts() {
  // `getAllByText` throws when the screen has no amount.
  return screen.getAllByText(new RegExp(AMOUNT_PATTERN.source)).flatMap((text) => {
    const amounts = text.children.join('').match(AMOUNT_PATTERN) ?? [];
    return amounts.filter((amount) => canBreak(amount, text));
  });
}

test.each([
  ['Ledger', ''],
  ['Friend Ledger', `users/${BEA.id}`],
  ['History', 'history'],
  ['Trip Detail', `trips/${TRIP.id}`],
])('at 200%% text size, no amount can break across lines in %s', async (_name, path) => {
  await launchNativeApp({ url: `pitsplit://${path}`, replies: REPLIES });
  expect(listBreakableAmounts()).toEqual([]);
});

test('at 200% text size, no amount can break across lines in Settle Up', async () => {
  const { user } = await launchNativeApp({ url: `pitsplit://users/${BEA.id}`, replies: REPLIES });
  await user.press(screen.getByRole('button', { name: 'Settle up' }));
  await advanceTime();
  expect(listBreakableAmounts()).toEqual([]);
});
