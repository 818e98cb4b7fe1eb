import { screen } from '@testing-library/react-native';
import { ACE, buildGroup, buildGroupMember } from '@/test/fixtures';
import { renderGroup } from '@/test/renderGroup';

it('shows eight of ten payments until all are requested', async () => {
  const debtors = Array.from({ length: 10 }, (_, index) =>
    buildGroupMember(
      { id: `00000000-0000-4000-8000-00000000010${index}`, displayName: `Member ${index}` },
      { netCents: -100 },
    ),
  );
  const members = [buildGroupMember(ACE, { netCents: 1000 }), ...debtors];
  const entryAt = '2027-01-05T12:00:00+00:00';
  const group = buildGroup({ members, firstEntryAt: entryAt, lastEntryAt: entryAt });
  const { pressButtons } = await renderGroup(group);

  expect(await screen.findAllByTestId('suggested-payment')).toHaveLength(8);
  await pressButtons('Show all 10 payments');
  expect(screen.getAllByTestId('suggested-payment')).toHaveLength(10);
});
