import { BEA, CAL, GROUP_ID } from './fixtures';

export const FRIEND_CODE = 'K7QM2Y';
export const JOIN_CODE = 'K7QM2YAB';
export const CLAIM_CODE = JOIN_CODE.repeat(3);

export const GRAN = { id: '00000000-0000-4000-8000-00000000000e', displayName: 'Gran' };

export const FRIEND_INVITE = { type: 'friend', inviter: BEA, isFriend: false };

export const GROUP_INVITE = {
  type: 'group',
  inviter: BEA,
  group: { id: GROUP_ID, name: 'Alps', currency: 'USD', fuelSource: 'receipts', memberCount: 4 },
  isMember: false,
  guests: [],
};

/** Gran owes Bea 4.00 and Cal 1.50, and is owed 0.50 in Alps. */
export const CLAIM_INVITE = {
  type: 'claim',
  inviter: BEA,
  guest: GRAN,
  isGroupGuest: false,
  guestBalances: [
    { user: BEA, kind: 'account', balances: [{ currency: 'USD', netCents: -400 }] },
    { user: CAL, kind: 'account', balances: [{ currency: 'USD', netCents: -150 }] },
  ],
  groups: [{ id: GROUP_ID, name: 'Alps', currency: 'USD', netCents: 50 }],
};
