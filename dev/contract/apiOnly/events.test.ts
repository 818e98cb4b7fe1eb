import { test } from 'vitest';
import { createFriends, logTrip } from '../test/fixtures';
import { expectEvent } from '../test/expectEvent';

test("a participant's other friend receives leaderboard.changed", async () => {
  const [ace, bea, cal] = await createFriends('Ace', 'Bea', 'Cal');
  await expectEvent(cal, 'leaderboard.changed', () => logTrip(ace, [bea]));
});
