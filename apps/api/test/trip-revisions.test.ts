import { DEFAULT_PAGE_SIZE } from '@pitsplit/shared/server';
import { describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { buildParticipants, createTrip, editTrip, readAllPages } from './support/fixtures';
import { createFriends, expectRefusal, expectSuccess } from './support/users';

const app = await useTestApp();

/** `a` drives `b` for 12.00. `c` is their friend and is not on the trip. */
async function createSharedTrip() {
  const [a, b, c] = await createFriends(app, 3);
  const input = await createTrip(a, [b]);
  const url = `/trips/${input.id}/revisions`;

  /** Saves the original trip with `riders` and `changes`, and returns the stored version. */
  async function applyEdit(riders, changes = {}) {
    const participants = buildParticipants([a], riders);
    return expectSuccess(await editTrip(a, input, { participants, ...changes }));
  }
  async function applyPriceEdits(riders, editCount: number) {
    for (let price = 1; price <= editCount; price++) await applyEdit(riders, { price });
  }
  return { a, b, c, input, url, applyEdit, applyPriceEdits };
}

const listPrices = (revisions) => revisions.map(({ after }) => after.price);

describe('GET /trips/:id/revisions', () => {
  test('lists each change, newest first', async () => {
    const { a, b, input, url, applyEdit } = await createSharedTrip();
    await applyEdit([b], { price: 3 });
    await a.delete(`/trips/${input.id}`);
    expect((await b.getBody(url)).revisions).toMatchObject([
      { kind: 'deleted', before: { status: 'active' }, after: { status: 'deleted' } },
      { kind: 'edited', before: { totalCost: 1200 }, after: { totalCost: 2400 } },
    ]);
  });

  test('returns one page without parameters', async () => {
    const { b, url, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b], DEFAULT_PAGE_SIZE + 1);
    expect((await b.getBody(url)).revisions).toHaveLength(DEFAULT_PAGE_SIZE);
  });

  test('pages through every revision once', async () => {
    const { b, url, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b], 5);
    const revisions = await readAllPages(b, `${url}?limit=2`, 'revisions');
    expect(listPrices(revisions)).toEqual([5, 4, 3, 2, 1]);
  });

  test('does not shift the next page after a new edit', async () => {
    const { b, url, applyEdit, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b], 2);
    const { nextCursor } = await b.getBody(`${url}?limit=1`);
    await applyEdit([b], { price: 9 });
    expect(listPrices((await b.getBody(`${url}?cursor=${nextCursor}`)).revisions)).toEqual([1]);
  });

  test.each(['cursor=x', 'cursor=-1', `cursor=${'9'.repeat(30)}`, 'limit=101'])(
    'refuses %s',
    async (query) => {
      const { b, url } = await createSharedTrip();
      expectRefusal(await b.get(`${url}?${query}`), 400, 'validation_failed');
    },
  );

  test('answers 404 to a user who was never on the trip', async () => {
    const { b, c, url, applyEdit } = await createSharedTrip();
    await applyEdit([b], { price: 3 });
    expectRefusal(await c.get(url), 404, 'not_found');
  });

  test('returns only the time of the edit that added the caller', async () => {
    const { b, c, url, applyEdit, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b], 2);
    const { changedAt } = await applyEdit([b, c]);
    expect(await c.getBody(`${url}?limit=1`)).toEqual({
      revisions: [],
      additions: [{ createdAt: changedAt }],
      nextCursor: null,
    });
  });

  test('lists the edits after the one that added the caller', async () => {
    const { b, c, url, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b, c], 3);
    expect(listPrices((await c.getBody(url)).revisions)).toEqual([3, 2]);
  });

  test('fills a page past the edits that a removed caller may not read', async () => {
    const { b, c, url, applyEdit, applyPriceEdits } = await createSharedTrip();
    await applyEdit([b], { price: 9 });
    await applyPriceEdits([c], 3);
    expect(listPrices((await b.getBody(`${url}?limit=1`)).revisions)).toEqual([9]);
  });
});

describe('GET /trip-changes', () => {
  test('omits a trip that was not changed', async () => {
    const { b } = await createSharedTrip();
    expect(await b.getBody('/trip-changes')).toEqual({ trips: [] });
  });

  test("omits the caller's own changes", async () => {
    const { a, b, applyEdit } = await createSharedTrip();
    await applyEdit([b], { price: 3 });
    expect(await a.getBody('/trip-changes')).toEqual({ trips: [] });
  });

  test('lists the most recently changed trip first', async () => {
    const { a, b, input, applyPriceEdits } = await createSharedTrip();
    await applyPriceEdits([b], 2);
    const laterInput = await createTrip(a, [b]);
    await editTrip(a, laterInput, { price: 3 });
    const { trips } = await b.getBody('/trip-changes');
    expect(trips.map(({ id }) => id)).toEqual([laterInput.id, input.id]);
  });
});
