import { ACE, BEA, buildParticipant, buildStoredTrip, CAL } from '@/test/fixtures';
import { listBalanceEffects } from './balanceEffects';

function summarizeEffects(before, after) {
  return listBalanceEffects(before, after, ACE.id).map(({ user, other, currency, changeCents }) =>
    [user.displayName, other.displayName, currency, changeCents].join(' '),
  );
}

describe('listBalanceEffects', () => {
  it('takes back every debt of a deleted trip', () => {
    expect(summarizeEffects(buildStoredTrip(), null)).toEqual(['Ace Bea USD -600']);
  });

  it('moves two balances when the currency changes', () => {
    expect(summarizeEffects(buildStoredTrip(), buildStoredTrip({ currency: 'CAD' }))).toEqual([
      'Ace Bea USD -600',
      'Ace Bea CAD 600',
    ]);
  });

  it('lists every pair whose balance an edit moves', () => {
    const participants = [
      buildParticipant(ACE),
      buildParticipant(BEA, { isDriver: true }),
      buildParticipant(CAL),
    ];
    expect(summarizeEffects(buildStoredTrip(), buildStoredTrip({ participants }))).toEqual([
      'Ace Bea USD -1000',
      'Bea Cal USD 400',
    ]);
  });

  it('takes nothing back from a trip that was never saved', () => {
    const unsavedTrip = { ...buildStoredTrip(), isUnsaved: true };
    expect(summarizeEffects(unsavedTrip, buildStoredTrip())).toEqual(['Ace Bea USD 600']);
  });
});
