import { act, screen } from '@testing-library/react-native';
import { buildFillUpItem, buildTripItem } from '@/test/expenseFixtures';
import {
  ACE,
  BEA,
  buildGroup,
  buildGroupMember,
  buildLedger,
  CAL,
  GROUP_ID,
} from '@/test/fixtures';
import { renderExpenseScreen } from '@/test/renderExpenseScreen';
import { GUS } from '@/test/renderGroup';

const MEMBERS = [ACE, BEA, CAL, GUS].map((user) => buildGroupMember(user));
const ENTRIES_ROUTE = `GET /groups/${GROUP_ID}/entries`;

const openForm = (groupOverrides, options) =>
  renderExpenseScreen(`/expenses/new?groupId=${GROUP_ID}`, buildGroup(groupOverrides), options);

const listShareCents = ({ shares }) => shares.map(({ shareCents }) => shareCents);
const listCheckboxLabels = () =>
  screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));

it('shows each equal share live, and queues the expense', async () => {
  const { enterText, pressControl, pressButton, listPayloads } = await openForm();

  await enterText('Amount', '10');
  await pressControl('radio', 'Toll');
  expect(listCheckboxLabels()).toEqual(['You, $3.34', 'Bea, $3.33', 'Cal, $3.33']);
  await pressButton('Save cost');

  expect(listPayloads()).toMatchObject([
    { kind: 'toll', title: '', amountCents: 1000, payerId: ACE.id, splitMode: 'equal' },
  ]);
  expect(screen).toHavePathname('/');
});

it('shows the result of a sum before saving', async () => {
  const { enterText } = await openForm();
  await enterText('Amount', '12.50+3.20');
  expect(screen.getByText('= $15.70')).toBeOnTheScreen();
});

it('saves a refund with every sign reversed', async () => {
  const { enterText, pressControl, pressButton, listPayloads } = await openForm();

  await enterText('Amount', '10');
  await pressControl('switch', 'Refund');
  await pressControl('radio', 'Bea');
  await pressButton('Save cost');

  expect(listPayloads()).toMatchObject([{ amountCents: -1000, payerId: BEA.id }]);
  expect(listShareCents(listPayloads()[0])).toEqual([-334, -333, -333]);
});

it('shows each error, and keeps what was typed', async () => {
  const { enterText, pressButton, listPayloads } = await openForm();

  await enterText('Amount', '1.2.3');
  await enterText('Title', 'x'.repeat(61));
  await pressButton('Untick all');
  await pressButton('Save cost');

  expect(screen.getAllByRole('alert')).toHaveLength(3);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.2.3');
  expect(listPayloads()).toEqual([]);
});

it('asks before leaving with something typed', async () => {
  const { enterText, pressButton } = await openForm();

  await enterText('Amount', '10');
  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
});

it('splits by shares, starting from the ticked members', async () => {
  const { enterText, pressControl, pressButton, listPayloads } = await openForm();

  await enterText('Amount', '12');
  await pressControl('checkbox', /^You/);
  await pressControl('radio', 'Shares');
  await pressButton('One share more for Cal');
  await pressButton('Save cost');

  expect(listPayloads()[0].shares).toMatchObject([
    { userId: BEA.id, shareCents: 400 },
    { userId: CAL.id, shareCents: 800 },
  ]);
});

it('says what exact amounts leave to assign, and saves only once that is nothing', async () => {
  const { enterText, pressControl, pressButton, listPayloads } = await openForm();
  await enterText('Amount', '10');
  await pressControl('radio', 'Exact');

  await enterText('Amount for You', '7.50');
  expect(screen.getByText('$2.50 left to assign')).toBeOnTheScreen();
  await enterText('Amount for Cal', '3');
  await pressButton('Save cost');
  expect(screen.getByRole('alert')).toHaveTextContent(/\$0\.50 too much/);
  await enterText('Amount for Cal', '2.5');
  await pressButton('Save cost');

  expect(listPayloads().map(listShareCents)).toEqual([[750, 250]]);
});

it('chooses the payer in a sheet when the group is large', async () => {
  const guests = Array.from({ length: 27 }, (_, index) => ({
    ...GUS,
    id: `00000000-0000-4000-8000-0000000001${String(index).padStart(2, '0')}`,
    displayName: `Guest ${index}`,
  }));
  const members = [ACE, BEA, CAL, ...guests].map((user) => buildGroupMember(user));
  const { enterText, pressControl, pressButton, listPayloads } = await openForm({ members });

  await enterText('Amount', '30');
  await pressButton('Paid by: You');
  await pressControl('radio', 'Guest 26');
  await pressButton('Save cost');

  expect(listPayloads()[0].payerId).toBe(guests[26].id);
  expect(listShareCents(listPayloads()[0])).toEqual(Array(30).fill(100));
});

describe('in another currency', () => {
  async function openFormInFrancs(rates) {
    const result = await openForm({ currency: 'EUR' }, { rates });
    await result.enterText('Amount', '40');
    await result.pressButton('Currency: EUR');
    await result.enterText('Search currencies', 'CHF');
    await result.pressControl('radio', /Swiss/);
    return result;
  }

  it("converts at the group's last rate, and shows both figures", async () => {
    const rate = { currency: 'CHF', totalCents: 2000, convertedTotalCents: 2127, at: '2027-01-01' };
    const { pressButton, listPayloads } = await openFormInFrancs([rate]);

    expect(screen.getByText('CHF 40.00 = EUR 42.54')).toBeOnTheScreen();
    await pressButton('Save cost');

    expect(listPayloads()).toMatchObject([{ amountCents: 4000, convertedTotalCents: 4254 }]);
  });

  it('needs a rate or the amount charged', async () => {
    const { user, pressControl, pressButton, listPayloads } = await openFormInFrancs([]);

    await pressButton('Save cost');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter the rate/);
    await pressControl('radio', 'Amount charged');
    await user.paste(screen.getByHintText('Enter the amount.'), '43.10');
    await pressButton('Save cost');

    expect(listPayloads()).toMatchObject([{ convertedTotalCents: 4310 }]);
  });
});

describe('a fill-up by distance', () => {
  const group = { members: MEMBERS, tripCount: 3 };
  const shortTrip = buildTripItem(12, 100, [ACE, BEA, CAL, GUS], { destLabel: 'Chur' });
  const longTrip = buildTripItem(10, 300, [BEA, ACE, CAL], { destLabel: 'Bregenz' });
  const olderItems = [longTrip, buildFillUpItem(9), buildTripItem(8, 50, [GUS])];
  const EXPECTED_ROWS = [
    'You, 400 km, $28.00',
    'Bea, 400 km, $28.00',
    'Cal, 400 km, $28.00',
    'Gus, 100 km, $7.00',
  ];

  it('covers the trips since the previous fill-up, loading no more pages than that needs', async () => {
    const replyWithPage = ({ query }) =>
      query.cursor
        ? { items: olderItems, nextCursor: '3' }
        : { items: [shortTrip], nextCursor: '2' };
    const form = await openForm(group, { replies: { [ENTRIES_ROUTE]: replyWithPage } });

    await form.enterText('Amount', '91');
    await screen.findByText(/^2 laps since the last fill-up\. For one car only/);
    expect(listCheckboxLabels()).toEqual(EXPECTED_ROWS);
    await form.pressButton('Save cost');

    const tripIds = [shortTrip.trip.id, longTrip.trip.id];
    expect(form.listPayloads()).toMatchObject([{ kind: 'fuel', splitMode: 'distance', tripIds }]);
    expect(form.api.listRequests(ENTRIES_ROUTE).map(({ query }) => query.cursor)).not.toContain(
      '3',
    );
  });

  it('says that trips may be missing when an older page cannot be loaded', async () => {
    const replyWithPage = ({ query }) =>
      query.cursor ? undefined : { items: [shortTrip], nextCursor: '2' };
    const form = await openForm(group, { replies: { [ENTRIES_ROUTE]: replyWithPage } });

    await form.enterText('Amount', '40');
    await screen.findByText('Some laps may be missing');
    await form.pressButton('Save cost');

    expect(form.listPayloads()).toMatchObject([{ tripIds: [shortTrip.trip.id] }]);
  });

  it('says when offline that the newest trips may be missing', async () => {
    const { api, account } = await openForm(group, { items: [shortTrip, ...olderItems] });

    api.isOffline = true;
    await act(() => account.engine.requestSync());

    expect(screen.getByText(/You’re offline, so laps that others/)).toBeOnTheScreen();
  });

  it('covers the trips of one vehicle', async () => {
    const form = await openForm(group, { items: [shortTrip, ...olderItems] });

    await form.enterText('Amount', '90');
    await form.pressButton('Choose laps');
    await form.pressControl('radio', /^Bea’s/);
    await form.pressButton('Use 1 lap');
    await form.flushUpdates();
    await form.pressButton('Save cost');

    expect(form.listPayloads()).toMatchObject([{ tripIds: [longTrip.trip.id] }]);
    expect(listShareCents(form.listPayloads()[0])).toEqual([3000, 3000, 3000]);
  });

  it('covers the ticked trips', async () => {
    const form = await openForm(group, { items: [shortTrip, ...olderItems] });

    await form.enterText('Amount', '40');
    await form.pressButton('Choose laps');
    await form.pressControl('checkbox', /Bregenz/);
    await form.pressButton('Use 1 lap');
    await form.flushUpdates();
    await form.pressButton('Save cost');

    expect(form.listPayloads()).toMatchObject([{ tripIds: [shortTrip.trip.id] }]);
  });

  it('straight after another covers the trips before both, and says so', async () => {
    await openForm(group, { items: [buildFillUpItem(13), shortTrip, ...olderItems] });
    expect(await screen.findByText(/so this uses 2 laps from before it/)).toBeOnTheScreen();
  });

  it('is not saved without a trip', async () => {
    const form = await openForm(group, { items: [buildFillUpItem(13)] });

    await form.enterText('Amount', '40');
    await form.pressButton('Save cost');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose at least one lap/);
    expect(form.listPayloads()).toEqual([]);
  });
});

it("records a carpool's fill-up as a payment to the vehicle's owner", async () => {
  const items = [buildTripItem(8, 50, [BEA, ACE], { price: 1.5 })];
  const form = await openForm({ fuelSource: 'distance' }, { items });

  await form.enterText('Amount', '60');
  await form.pressControl('radio', 'Fill-up');
  await form.pressButton('Record as payment');
  await form.pressButton('Mark paid');
  await form.flushUpdates();

  expect(form.listPayloads()).toMatchObject([
    { groupId: GROUP_ID, fromUser: ACE.id, toUser: BEA.id, amountCents: 6000 },
  ]);
  expect(screen).toHavePathname('/');
});

it("offers no date or refund for a carpool's fill-up, because its payment has neither", async () => {
  const form = await openForm({ fuelSource: 'distance' });

  await form.pressControl('switch', 'Refund');
  await form.pressControl('radio', 'Fill-up');

  expect(screen.queryByRole('button', { name: /^When/ })).toBeNull();
  expect(screen.queryByText(/refund/i)).toBeNull();
});

describe('when a member goes while the form is open', () => {
  async function removeMember({ api, account, flushUpdates }, userId) {
    const members = MEMBERS.filter(({ user }) => user.id !== userId);
    api.replies['GET /ledger'] = buildLedger([], { groups: [buildGroup({ members })] });
    await act(() => account.engine.requestPartialSync('ledger'));
    await flushUpdates();
  }

  it('does not save a cost that they paid', async () => {
    const form = await openForm({ members: MEMBERS });
    await form.enterText('Amount', '12');
    await form.pressControl('radio', 'Cal');
    await form.pressControl('checkbox', /^Cal/);

    await removeMember(form, CAL.id);
    await form.pressButton('Save cost');

    expect(screen.getByRole('alert')).toHaveTextContent(/Cal has left the group/);
    expect(form.listPayloads()).toEqual([]);
  });

  it("does not move a claimed guest's share to the others unasked", async () => {
    const form = await openForm({ members: MEMBERS });
    await form.enterText('Amount', '12');

    await removeMember(form, GUS.id);
    await form.pressButton('Save cost');

    expect(screen.getByRole('alert')).toHaveTextContent(/Gus was removed or taken over/);
    expect(form.listPayloads()).toEqual([]);
  });

  it('saves once they are taken off', async () => {
    const form = await openForm({ members: MEMBERS });
    await form.enterText('Amount', '12');

    await removeMember(form, GUS.id);
    await form.pressControl('checkbox', /^Gus/);
    await form.pressButton('Save cost');

    expect(listShareCents(form.listPayloads()[0])).toEqual([400, 400, 400]);
  });
});
