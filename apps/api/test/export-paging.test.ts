import { expect, test } from 'vitest';
import { exportRows } from './export-rows';
import { useTestApp } from './support/app';
import { buildParticipants, createTrip, editTrip } from './support/fixtures';
import { createGroup, createGroupTrip } from './support/groups';
import { createFriends, expectSuccess } from './support/users';

const app = await useTestApp();

// The member reads the trip's current version, but their history keeps it under its earlier time.
test('the export ends after an edit removed the user from a group trip and dated it later', async () => {
  const [a, b] = await createFriends(app, 2);
  const input = await createGroupTrip(await createGroup(a, [b]), a, [b]);
  const pairTrip = await createTrip(a, [b], { tripAt: '2025-07-01T09:00:00+02:00' });
  const changes = { tripAt: '2025-08-01T09:00:00+02:00', participants: buildParticipants([a], []) };
  expectSuccess(await editTrip(a, input, changes));

  expect((await exportRows(b)).map((row) => row['Entry id'])).toEqual([pairTrip.id]);
});
