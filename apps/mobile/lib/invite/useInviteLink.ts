import { useAccount } from '@/lib/session/AccountContext';
import { buildInviteLink } from './inviteLink';

export function useInviteLink(code: string): string {
  return buildInviteLink(useAccount().apiUrl, code);
}
