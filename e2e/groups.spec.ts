import type { Page } from '@playwright/test';
import { clickButton, enterName, getInviteCodeTiles } from './support/account';
import { fillFields, selectRadio } from './support/garage';
import {
  addGroup,
  addGroupPayment,
  getGroupRow,
  getGroupTotal,
  getMemberBalances,
  getSuggestedPayments,
  openGroup,
  selectGroupMenuItem,
  selectGroupTab,
} from './support/groups';
import { getSettlementRows, getVisibleByTestId, HOLD_DURATION_MS } from './support/ledger';
import { searchLocation, searchRoute } from './support/logTrip';
import { expect, test } from './support/test';
import { addFriends } from './support/users';

const GROUP_NAME = 'Alps 2027';
const PHONE_OPTIONS = { locale: 'en-IE', reducedMotion: 'reduce' } as const;

/** Creates a road trip from Ledger, and returns its code. */
async function createRoadTrip(phone: Page, guestNames: string[]): Promise<string> {
  await clickButton(phone, 'Start or join a group');
  await clickButton(phone, /^New group/);
  await fillFields(phone, { 'Group name': GROUP_NAME });
  await selectRadio(phone, 'Road trip');
  for (const name of guestNames) {
    await clickButton(phone, /^Add a guest/);
    await fillFields(phone, { 'Guest’s name': name });
    await clickButton(phone, 'Add guest');
    await expect(phone.getByRole('dialog')).toHaveCount(0);
  }
  await clickButton(phone, 'Create group');
  await expect(phone.getByRole('button', { name: 'Copy group code' })).toBeVisible();
  const label = await getInviteCodeTiles(phone).getAttribute('aria-label');
  return (label ?? '').replace('Invite code', '').replaceAll(' ', '');
}

/** Joins from Ledger as a new member, and not as one of the guests. */
async function joinGroup(phone: Page, code: string) {
  await clickButton(phone, 'Start or join a group');
  await clickButton(phone, /^Join with a code/);
  await fillFields(phone, { 'Group or friend’s code': code });
  await expect(phone.getByText(GROUP_NAME, { exact: true })).toBeVisible();
  await clickButton(phone, 'Join group');
  const question = phone.getByRole('dialog', { name: 'Are you one of these guests?' });
  await question.getByRole('button', { name: 'Join group' }).click();
  await expect(getGroupTotal(phone)).toBeVisible();
}

async function toggleCheckboxes(phone: Page, names: string[]) {
  for (const name of names) await phone.getByRole('checkbox', { name, exact: true }).click();
}

async function confirmGroupTrip(phone: Page) {
  await clickButton(phone, 'Confirm lap');
  await expect(getGroupTotal(phone)).toBeVisible();
}

async function startFirstLeg(phone: Page) {
  await clickButton(phone, 'Log lap');
  await searchRoute(phone, 'Maple Harbor', 'Silver Lake');
  await clickButton(phone, 'Next: Car');
}

async function saveVehicle(phone: Page, nickname: string) {
  await fillFields(phone, { Nickname: nickname, Efficiency: '7' });
  await clickButton(phone, 'Save car');
}

/** Starts on the Participants step, where a user's first leg has every member ticked. */
async function finishFirstLeg(phone: Page, absentNames: string[]) {
  await toggleCheckboxes(phone, absentNames);
  await clickButton(phone, 'Next: Review');
  await confirmGroupTrip(phone);
}

async function startExpense(phone: Page, kind: string, amount: string) {
  await clickButton(phone, 'Add cost');
  await fillFields(phone, { Amount: amount });
  await selectRadio(phone, kind);
}

/** A fill-up of the user's own vehicle, split over its trips since its last one. */
async function startFillUp(phone: Page, amount: string) {
  await startExpense(phone, 'Fill-up', amount);
  await clickButton(phone, 'Choose laps');
  await phone.getByRole('radio', { name: /^Your / }).click();
  await clickButton(phone, /^Use 1\slap/);
}

async function selectFrancs(phone: Page) {
  await clickButton(phone, /^Currency/);
  await phone.getByRole('dialog', { name: 'Currency' }).getByRole('textbox').fill('CHF');
  await phone.getByRole('radio', { name: /Swiss franc/i }).click();
}

async function saveExpense(phone: Page, expectedTotal: string) {
  await clickButton(phone, 'Save cost');
  await expect(getGroupTotal(phone)).toContainText(expectedTotal);
}

function expectNets(phone: Page, expectedRows: string[]) {
  return expect(getMemberBalances(phone)).toHaveText(expectedRows);
}

/** Marks each suggested payment that matches `description` as paid. */
async function settlePayments(phone: Page, description: RegExp) {
  const payments = getSuggestedPayments(phone).filter({ hasText: description });
  for (let count = await payments.count(); count > 0; count -= 1) {
    await payments.first().click();
    await clickButton(phone, 'Mark paid');
    await expect(phone.getByRole('dialog')).toHaveCount(0);
    await expect(payments).toHaveCount(count - 1);
  }
}

test('six people in two cars settle a holiday in at most five payments', async ({
  openPhone,
  createUser,
}) => {
  test.slow();
  async function openNamedPhone(name: string) {
    const phone = await openPhone(PHONE_OPTIONS);
    await enterName(phone, name);
    return phone;
  }
  const [anaPhone, benPhone] = await Promise.all([openNamedPhone('Ana'), openNamedPhone('Ben')]);

  const code = await test.step('one code gathers the group', async () => {
    const joinCode = await createRoadTrip(anaPhone, ['Eli', 'Fay']);
    await joinGroup(benPhone, joinCode);
    await (await createUser('Cara')).callApi('POST', '/groups/join', { code: joinCode });
    await expect(getMemberBalances(anaPhone)).toHaveCount(5);
    await expect(getMemberBalances(benPhone)).toHaveCount(5);
    return joinCode;
  });

  await test.step('each car logs a leg, and its riders share its fill-up', async () => {
    await startFirstLeg(anaPhone);
    await saveVehicle(anaPhone, 'Red Baron');
    await finishFirstLeg(anaPhone, ['Ben', 'Fay']);
    await startFirstLeg(benPhone);
    await clickButton(benPhone, 'Add a car');
    await saveVehicle(benPhone, 'Blue Whale');
    await clickButton(benPhone, 'Next: Crew');
    await finishFirstLeg(benPhone, ['Ana', 'Cara', 'Eli']);
    await startFillUp(anaPhone, '90');
    await saveExpense(anaPhone, '€90.00');
    await startFillUp(benPhone, '60');
    await saveExpense(benPhone, '€150.00');
    await expectNets(anaPhone, [
      'You+€60.00',
      'Ben+€30.00',
      'Cara-€30.00',
      'Eli-€30.00',
      'Fay-€30.00',
    ]);
  });

  await test.step('a late joiner sees the earlier entries, and rides the next leg', async () => {
    const danPhone = await openNamedPhone('Dan');
    await joinGroup(danPhone, code);
    await expect(getGroupTotal(danPhone)).toContainText('€150.00');
    await danPhone.close();

    await selectGroupTab(anaPhone, 'Timeline');
    await clickButton(anaPhone, /^Continue from Silver Lake.*Red Baron/);
    await clickButton(anaPhone, 'Choose destination');
    await searchLocation(anaPhone, 'Destination', 'Lantern Bay');
    await clickButton(anaPhone, 'Next: Review');
    await clickButton(anaPhone, 'Change the crew');
    await toggleCheckboxes(anaPhone, ['Dan']);
    await clickButton(anaPhone, 'Next: Review');
    await confirmGroupTrip(anaPhone);
  });

  await test.step('a guest pays for the ferry', async () => {
    await startExpense(anaPhone, 'Ferry', '120');
    await selectRadio(anaPhone, 'Eli');
    await saveExpense(anaPhone, '€270.00');
    await expect(getGroupTotal(benPhone)).toContainText('€270.00');
  });

  await test.step('a day in francs, with one entry made offline', async () => {
    await benPhone.context().setOffline(true);
    await startExpense(benPhone, 'Parking', '40');
    await selectFrancs(benPhone);
    await fillFields(benPhone, { 'Exchange rate': '1.05' });
    await saveExpense(benPhone, '€312.00');
    await expect(benPhone.getByText('PENDING').filter({ visible: true })).toBeVisible();

    await startFillUp(anaPhone, '75');
    await selectFrancs(anaPhone);
    await selectRadio(anaPhone, 'Amount charged');
    await fillFields(anaPhone, { 'Amount charged': '80' });
    await saveExpense(anaPhone, '€350.00');

    await benPhone.context().setOffline(false);
    await expect(getGroupTotal(anaPhone)).toContainText('€392.00');
    await expect(getGroupTotal(benPhone)).toContainText('€392.00');
  });

  await test.step('the suggested payments bring every net to zero', async () => {
    await expectNets(anaPhone, [
      'You+€93.00',
      'Ben+€45.00',
      'Eli+€43.00',
      'Dan-€47.00',
      'Fay-€57.00',
      'Cara-€77.00',
    ]);
    expect(await getSuggestedPayments(anaPhone).count()).toBeLessThanOrEqual(5);
    await settlePayments(anaPhone, /pays (you|Eli)/);
    await expect(getSuggestedPayments(benPhone).filter({ hasText: /pays (Ana|Eli)/ })).toHaveCount(
      0,
    );
    await settlePayments(benPhone, /pays you/);

    for (const phone of [anaPhone, benPhone]) {
      await expect(getMemberBalances(phone)).toHaveText(Array<RegExp>(6).fill(/\D€0\.00$/));
      await expect(phone.getByText('Everyone is all square')).toBeVisible();
    }
    await clickButton(anaPhone, 'Back');
    await expect(getGroupRow(anaPhone, GROUP_NAME)).toContainText('all square');
  });
});

test('an owner manages a group from its menu', async ({ createUser, openPhoneAs }) => {
  const [ana, ben, cara] = [
    await createUser('Ana'),
    await createUser('Ben'),
    await createUser('Cara'),
  ];
  await addFriends(ana, cara);
  const group = await addGroup(ana, [ben]);
  await addGroupPayment(ben, group, ana, 2000);
  const phone = await openPhoneAs(ana, PHONE_OPTIONS);
  await openGroup(phone, group.name);

  await test.step('voiding an advance', async () => {
    await selectGroupTab(phone, 'Timeline');
    await getSettlementRows(phone).click();
    await clickButton(phone, 'Void payment');
    await clickButton(phone, 'Void it');
    await expect(getSettlementRows(phone)).toContainText('VOIDED');
    await expect(getSettlementRows(phone)).not.toContainText('PENDING');
  });

  await test.step('adding a friend and removing a member', async () => {
    await selectGroupMenuItem(phone, 'Members');
    await clickButton(phone, 'Add people');
    await toggleCheckboxes(phone, ['Cara']);
    await clickButton(phone, /^Add 1\sperson/);
    await clickButton(phone, /^Ben/);
    await clickButton(phone, /^Remove from group/);
    await clickButton(phone, 'Remove');
    await expect(getVisibleByTestId(phone, 'group-member')).toHaveText([/^You/, /^Cara/]);
    await clickButton(phone, 'Back');
  });

  await test.step('replacing the code', async () => {
    await selectGroupMenuItem(phone, 'Invite');
    await clickButton(phone, /^Replace the code/);
    await clickButton(phone, 'Replace it');
    await expect(phone.getByText('The group has a new code.')).toBeVisible();
    await expect(ben.callApi('POST', '/groups/join', { code: group.joinCode })).rejects.toThrow(
      /404/,
    );
    await clickButton(phone, 'Close');
  });

  await test.step('exporting, archiving and leaving', async () => {
    const download = phone.waitForEvent('download');
    await selectGroupMenuItem(phone, 'Export CSV');
    expect((await download).suggestedFilename()).toMatch(/alps-2027.*\.csv$/i);

    await selectGroupMenuItem(phone, 'Archive');
    await expect(phone.getByText('ARCHIVED', { exact: true })).toBeVisible();

    await selectGroupMenuItem(phone, 'Leave group');
    await phone.getByRole('button', { name: 'Hold to leave' }).click({ delay: HOLD_DURATION_MS });
    await expect(phone.getByRole('button', { name: 'Start or join a group' })).toBeVisible();
    expect(await cara.callApi('GET', `/groups/${group.id}`)).toMatchObject({ ownerId: cara.id });
  });
});
