import { expectSuccess } from '../support/users';

export async function createClaimCode(inviter, guest): Promise<string> {
  return expectSuccess(await inviter.post(`/guests/${guest.id}/claim-code`)).code;
}

export const sendClaim = (claimant, code: string, headers?) =>
  claimant.post('/guests/claim', { code }, headers);

export async function claimGuest(claimant, inviter, guest) {
  return expectSuccess(await sendClaim(claimant, await createClaimCode(inviter, guest)));
}

export const previewInvite = (user, code: string) => user.post('/invites/preview', { code });
