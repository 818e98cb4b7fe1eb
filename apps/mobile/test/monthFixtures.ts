export function buildCategory(overrides = {}) {
  const counts = { tripCount: 1, expenseCount: 0, shareCents: 100 };
  return { type: 'companions', id: null, name: null, companions: [], ...counts, ...overrides };
}

/** `amountOverrides` applies to each currency of `sharesByCurrency`. */
export function buildMonth(month: string, sharesByCurrency, amountOverrides = {}) {
  const amounts = Object.entries(sharesByCurrency).map(([currency, shareCents]) => ({
    currency,
    shareCents,
    savedCents: 0,
    categories: [buildCategory({ shareCents })],
    ...amountOverrides,
  }));
  return { month, tripCount: 21, driverTripCount: 6, totalKm: 1596, amounts };
}
