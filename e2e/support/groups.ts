import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { clickButton } from './account';
import { getVisibleByTestId } from './ledger';
import { addTrip, type TestUser } from './users';

export interface TestGroup {
  id: string;
  name: string;
  currency: string;
  fuelSource: 'receipts' | 'distance';
  joinCode: string;
}

interface Member {
  id: string;
}

const MS_PER_DAY = 24 * 60 * 60 * 1000;

export function getPastTime(dayCount: number): string {
  return new Date(Date.now() - dayCount * MS_PER_DAY).toISOString();
}

/** By default a road trip in EUR. `members` join by its code, so they need not be friends. */
export async function addGroup(owner: TestUser, members: TestUser[], overrides: object = {}) {
  const settings = { name: 'Alps 2027', currency: 'EUR', fuelSource: 'receipts', ...overrides };
  const group = await owner.callApi<TestGroup>('POST', '/groups', {
    id: randomUUID(),
    ...settings,
  });
  for (const member of members)
    await member.callApi('POST', '/groups/join', { code: group.joinCode });
  return group;
}

export function addGroupGuest(member: TestUser, group: TestGroup, displayName: string) {
  return member.callApi('POST', '/guests', { id: randomUUID(), displayName, groupId: group.id });
}

/** By default `driver` drives `riders` 100 km one way. */
export function addGroupTrip(
  driver: TestUser,
  group: TestGroup,
  riders: Member[],
  overrides: object = {},
) {
  const { id: groupId, currency } = group;
  return addTrip(driver, riders, {
    groupId,
    currency,
    oneWayKm: 100,
    isReturn: false,
    ...overrides,
  });
}

/** By default a toll of 30.00 that `payer` paid, split equally among `members`. */
export function addExpense(
  payer: TestUser,
  group: TestGroup,
  members: Member[],
  overrides: object = {},
) {
  const now = new Date().toISOString();
  return payer.callApi('POST', '/expenses', {
    id: randomUUID(),
    groupId: group.id,
    kind: 'toll',
    title: '',
    amountCents: 3000,
    currency: group.currency,
    payerId: payer.id,
    shares: members.map(({ id }) => ({ userId: id, weight: 1 })),
    spentAt: now,
    updatedAt: now,
    ...overrides,
  });
}

export function addGroupPayment(
  payer: TestUser,
  group: TestGroup,
  payee: Member,
  amountCents: number,
) {
  const { id: groupId, currency } = group;
  const payment = { fromUser: payer.id, toUser: payee.id, amountCents, currency, groupId };
  return payer.callApi('POST', '/settlements', { id: randomUUID(), ...payment });
}

type CreateUser = (displayName: string, profile?: object) => Promise<TestUser>;

/** Ana's road trip with three accounts and a guest: three trips, four expenses and a payment. */
export async function addSampleRoadTrip(createUser: CreateUser) {
  const profile = { currency: 'EUR' };
  const ana = await createUser('Ana', profile);
  const ben = await createUser('Ben', profile);
  const cara = await createUser('Cara', {
    ...profile,
    paymentDetails: 'Bank app, tag cara-drives',
  });
  const dan = await createUser('Dan', profile);
  const group = await addGroup(ana, [ben, cara, dan]);
  const eli = await addGroupGuest(ana, group, 'Eli');
  const everyone = [ana, ben, cara, dan, eli];
  const yesterday = getPastTime(1);

  const addLeg = (driver: TestUser, originLabel: string, destLabel: string, overrides: object) => {
    const riders = everyone.filter((member) => member !== driver);
    return addGroupTrip(driver, group, riders, { originLabel, destLabel, ...overrides });
  };
  await addLeg(ana, 'Augsburg', 'Bregenz', { oneWayKm: 300, tripAt: yesterday });
  await addLeg(ana, 'Bregenz', 'Chur', { tripAt: getPastTime(0.999) });
  await addExpense(ana, group, everyone, {
    kind: 'rental',
    amountCents: 24000,
    spentAt: getPastTime(2),
  });
  await addExpense(cara, group, everyone, { kind: 'fuel', amountCents: 9100, spentAt: yesterday });
  const francs = { amountCents: 4000, currency: 'CHF', convertedTotalCents: 4254 };
  await addExpense(cara, group, everyone, { title: 'Vignette', ...francs });
  await addLeg(cara, 'Chur', 'St. Moritz', { oneWayKm: 88 });
  await addExpense(ben, group, everyone, { kind: 'ferry', amountCents: 8400 });
  await addGroupPayment(dan, group, cara, 2000);
  return { group, ana, ben, cara, dan, eli };
}

export function getGroupRow(page: Page, name: string) {
  return getVisibleByTestId(page, 'ledger-group').filter({ hasText: name });
}

export function getGroupTotal(page: Page) {
  return getVisibleByTestId(page, 'group-total');
}

export function getMemberBalances(page: Page) {
  return getVisibleByTestId(page, 'member-balance');
}

export function getSuggestedPayments(page: Page) {
  return getVisibleByTestId(page, 'suggested-payment');
}

/** Starts from Ledger. */
export async function openGroup(page: Page, name: string) {
  await getGroupRow(page, name).click();
  await expect(getGroupTotal(page)).toBeVisible();
}

export function selectGroupTab(page: Page, name: 'Balances' | 'Timeline') {
  return page.getByRole('tab', { name }).click();
}

/** Starts from the group screen. */
export async function selectGroupMenuItem(page: Page, label: string) {
  await clickButton(page, 'Group menu');
  await clickButton(page, new RegExp(`^${label}`));
}
