import { screen } from '@testing-library/react-native';
import { createExpense } from '@/lib/sync/resources/expenses';
import { buildErrorResponse } from '@/test/fakeApi';
import {
  ACE,
  BEA,
  buildExpenseDraft,
  buildGroup,
  buildSettlement,
  buildStoredExpense,
  buildStoredTrip,
  CAL,
  buildKnownUser,
  GROUP_ID,
} from '@/test/fixtures';
import { buildGroupWithNets, renderGroup } from '@/test/renderGroup';

function buildTripItem(overrides) {
  return { type: 'trip', trip: buildStoredTrip({ groupId: GROUP_ID, ...overrides }) };
}

function buildSettlementItem(overrides) {
  const users = [ACE, BEA, CAL].map(buildKnownUser);
  return {
    type: 'settlement',
    settlement: buildSettlement({ groupId: GROUP_ID, users, ...overrides }),
  };
}

describe('Balances', () => {
  it('shows the code of a group with no entries', async () => {
    await renderGroup(buildGroup());
    expect(await screen.findByRole('button', { name: 'Copy group code' })).toBeOnTheScreen();
  });

  it('lists the members from the highest net down', async () => {
    await renderGroup(buildGroupWithNets([-500, 800, -300]));
    const rows = await screen.findAllByTestId('member-balance');
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Bea: gets back $8.00',
      'Cal: owes $3.00',
      'you owe $5.00',
    ]);
  });

  it('lists the suggested payments', async () => {
    await renderGroup(buildGroupWithNets([200, 800, -700, -300]));
    const [firstRow] = await screen.findAllByTestId('suggested-payment');
    expect(firstRow).toHaveTextContent(/Cal pays you.*\$2\.00/);
    expect(screen.getByText('3 payments settle it')).toBeOnTheScreen();
  });

  it('says when everyone is all square', async () => {
    await renderGroup(buildGroupWithNets([0, 0, 0], { totalCents: 900 }));
    expect(await screen.findByText('Everyone is all square')).toBeOnTheScreen();
  });

  it('asks for costs while a road trip has only trips', async () => {
    await renderGroup(buildGroupWithNets([0, 0, 0], { tripCount: 1 }));
    expect(await screen.findByText('No costs yet')).toBeOnTheScreen();
  });

  it('counts a queued expense', async () => {
    await renderGroup(buildGroup(), {
      prepareAccount: (account) => createExpense(account, buildExpenseDraft()),
    });
    expect(await screen.findByLabelText('you get back $6.00')).toBeOnTheScreen();
    expect(screen.getByText('PENDING')).toBeOnTheScreen();
  });

  it('names the next driver of a carpool', async () => {
    const nets = [
      { netCents: 800, driverTripCount: 2 },
      { netCents: -100, driverTripCount: 1 },
      -700,
    ];
    await renderGroup(buildGroupWithNets(nets, { fuelSource: 'distance' }));
    expect(await screen.findByText('Next to drive: Bea')).toBeOnTheScreen();
  });

  it('leads from “Why these?” to a member’s page', async () => {
    const { pressButtons } = await renderGroup(buildGroupWithNets([500, -500, 0]));
    await pressButtons('Why these?');
    expect(screen.getByText(/Nobody pays more than their own balance/)).toBeOnTheScreen();
    await pressButtons(/Paid \$0\.00 Share \$5\.00/);
    expect(screen).toHavePathname(`/groups/${GROUP_ID}/members/${BEA.id}`);
  });
});

describe('Timeline', () => {
  const GROUP = buildGroupWithNets([600, -300, -300]);

  it('shows a day’s distance and cost', async () => {
    const items = [{ type: 'expense', expense: buildStoredExpense() }, buildTripItem({})];
    const { openTimeline } = await renderGroup(GROUP, { items });
    await openTimeline();
    expect(await screen.findByTestId('timeline-day')).toHaveTextContent(/100 km · \$21\.00/);
  });

  it('opens first when the address asks for it', async () => {
    await renderGroup(buildGroup(), { url: `/groups/${GROUP_ID}?tab=timeline` });
    expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
  });

  it('offers a retry when the entries cannot be loaded', async () => {
    const replies = {
      [`GET /groups/${GROUP_ID}/entries`]: buildErrorResponse(500, 'internal_error'),
    };
    const { openTimeline } = await renderGroup(GROUP, { replies });
    await openTimeline();
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('continues a road trip from its last destination', async () => {
    const item = buildTripItem({ isReturn: false, destLabel: 'Chur, Graubünden' });
    const { openTimeline, pressButtons } = await renderGroup(GROUP, { items: [item] });
    await openTimeline();
    await pressButtons(/Continue from Chur/);
    expect(screen).toHavePathnameWithParams(
      `/log?groupId=${GROUP_ID}&continueTripId=${item.trip.id}`,
    );
  });

  it('repeats a carpool trip that another member logged', async () => {
    const item = buildTripItem({ creatorId: BEA.id });
    const { openTimeline, pressButtons } = await renderGroup(
      { ...GROUP, fuelSource: 'distance' },
      { items: [item] },
    );
    await openTimeline();
    await pressButtons(/Repeat Home → Lake/);
    expect(screen).toHavePathnameWithParams(
      `/log?groupId=${GROUP_ID}&repeatTripId=${item.trip.id}`,
    );
  });

  it('voids the viewer’s payment', async () => {
    const { openTimeline, pressButtons, listPayloads } = await renderGroup(GROUP, {
      items: [buildSettlementItem({})],
    });
    await openTimeline();
    await pressButtons(/Bea paid you/, 'Void payment', 'Void it');
    expect(listPayloads('settlement.void')).toHaveLength(1);
  });

  it('does not void a payment between two other accounts', async () => {
    const { openTimeline, pressButtons } = await renderGroup(GROUP, {
      items: [buildSettlementItem({ toUser: CAL.id })],
    });
    await openTimeline();
    await pressButtons(/Bea paid Cal/);
    expect(screen.getByText(/Only Bea or Cal can/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Void payment' })).toBeNull();
  });
});

it('says so when the user is removed from the open group', async () => {
  const { syncGroups } = await renderGroup(buildGroup());
  await screen.findByTestId('group-total');
  await syncGroups([]);
  expect(screen.getByText('Not in this group')).toBeOnTheScreen();
});

it('does not deny membership of a group that a failed sync may have missed', async () => {
  const { api, syncGroups } = await renderGroup(buildGroup());
  await syncGroups([]);
  api.isOffline = true;
  await syncGroups([buildGroup()]);
  expect(screen.queryByText('Not in this group')).toBeNull();
});

describe('sharing', () => {
  const GROUP = buildGroupWithNets([-500, { netCents: 800, paymentDetails: 'IBAN 42' }, -300]);

  it('sends a text with the viewer’s name and the creditors’ payment details', async () => {
    const { pressButtons, adapters } = await renderGroup(GROUP);
    await pressButtons('Share summary', 'Share as text');
    expect(adapters.sharing.shareText.mock.calls[0][0]).toContain(
      'Total cost: $8.00\n\nAce pays Bea $5.00\nCal pays Bea $3.00\n\nHow to pay Bea: IBAN 42\n\n',
    );
  });

  it('sends the card as an image', async () => {
    const { pressButtons, adapters } = await renderGroup(GROUP);
    await pressButtons('Share summary', 'Share image');
    expect(screen.getByTestId('summary-card')).toHaveTextContent(/Ace pays Bea\$5\.00/);
    expect(adapters.sharing.shareViewAsPng).toHaveBeenCalledTimes(1);
  });
});
