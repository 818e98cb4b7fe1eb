import { ACE, BEA, buildParticipant, CAL } from '@/test/fixtures';
import { createUserLabeler, labelParticipants } from './userLabels';

const OTHER_BEA = { id: CAL.id, displayName: 'Bea' };

function listLabels(users) {
  return users.map(createUserLabeler(users));
}

function listParticipantLabels(users, ledgerUsers) {
  const trip = { participants: users.map((user) => buildParticipant(user)) };
  const { participants } = labelParticipants(trip, ACE.id, createUserLabeler(ledgerUsers));
  return participants.map(({ displayName }) => displayName);
}

describe('createUserLabeler', () => {
  it('leaves a unique name unchanged', () => {
    expect(listLabels([BEA, CAL])).toEqual(['Bea', 'Cal']);
  });

  it('appends a number from the id to equal names', () => {
    expect(listLabels([BEA, OTHER_BEA])).toEqual(['Bea #11', 'Bea #12']);
  });

  it('compares names without case or accents', () => {
    expect(listLabels([BEA, { id: CAL.id, displayName: 'BÉA' }])).toEqual(['Bea #11', 'BÉA #12']);
  });

  it('lengthens numbers that collide', () => {
    const collidingUser = { ...BEA, id: '00000000-0000-4000-8000-00000000006f' };
    expect(listLabels([BEA, collidingUser])).toEqual(['Bea #011', 'Bea #111']);
  });

  it('labels an unlisted user who has the name of a listed one', () => {
    expect(createUserLabeler([BEA])(OTHER_BEA)).toBe('Bea #12');
  });
});

describe('labelParticipants', () => {
  it('uses the ledger’s label for a name that is unique on the trip', () => {
    expect(listParticipantLabels([ACE, BEA], [BEA, OTHER_BEA])).toEqual(['Ace', 'Bea #11']);
  });

  it('distinguishes two participants who are not in the ledger', () => {
    expect(listParticipantLabels([BEA, OTHER_BEA], [])).toEqual(['Bea #11', 'Bea #12']);
  });

  it('does not label a participant who has only the viewer’s name', () => {
    const otherAce = { id: BEA.id, displayName: 'Ace' };
    expect(listParticipantLabels([ACE, otherAce], [otherAce])).toEqual(['Ace', 'Ace']);
  });
});
