import { suggestPayments } from '@pitsplit/shared';
import { BEA, CAL } from '@/test/fixtures';
import { buildGroupWithNets, GUS } from '@/test/renderGroup';
import { listSuggestedPayments } from './payments';

it('lists one user’s suggested payments before the others', () => {
  const group = buildGroupWithNets([900, -200, -300, -400]);
  const nets = group.members.map(({ user, netCents }) => ({ userId: user.id, netCents }));
  const payments = listSuggestedPayments(
    { ...group, suggestedPayments: suggestPayments(nets) },
    CAL.id,
  );
  expect(payments.map(({ fromUser }) => fromUser)).toEqual([CAL.id, BEA.id, GUS.id]);
});
