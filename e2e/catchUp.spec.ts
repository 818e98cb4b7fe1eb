import { addCarpool, getRole } from './support/catchUp';
import { getGroupRow, getGroupTotal } from './support/groups';
import { expect, test } from './support/test';

const MAX_TAP_COUNT = 12;

test('a missed week with rotating drivers takes at most 12 taps, and one Undo', async ({
  createUser,
  openPhoneAs,
}) => {
  const { group, ace } = await addCarpool(createUser);
  const page = await openPhoneAs(ace, { timezoneId: 'UTC' });
  const getServerTotalCents = async () =>
    (await ace.callApi<{ totalCents: number }>('GET', `/groups/${group.id}`)).totalCents;

  const targets = [
    getGroupRow(page, group.name),
    page.getByRole('button', { name: /^Catch up/ }),
    page.getByRole('button', { name: 'Previous week' }),
    getRole(page, 'Mon', 'You'),
    getRole(page, 'Tue', 'Hana'),
    getRole(page, 'Wed', 'Ivo'),
    getRole(page, 'Thu', 'Hana'),
    getRole(page, 'Fri', 'You'),
    page.getByRole('button', { name: 'Log 5 laps' }),
  ];
  for (const target of targets) await target.click();
  expect(targets.length).toBeLessThanOrEqual(MAX_TAP_COUNT);

  const earlierCents = 912 + 1368 + 684;
  await expect.poll(getServerTotalCents).toBe(earlierCents + 2 * 912 + 2 * 1368 + 684);
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect.poll(getServerTotalCents).toBe(earlierCents);
  await expect(getGroupTotal(page)).toContainText('€29.64');
});
