import {
  CLAIM_CODE_LENGTH,
  INVITE_CODE_LENGTH,
  JOIN_CODE_LENGTH,
  LIMITS,
  type ErrorCode,
} from '@pitsplit/shared';
import { getErrorCode } from '@/lib/api/apiError';
import { describeRequestError } from '@/lib/api/errorMessages';

const MESSAGES_BY_CODE_LENGTH: Record<number, Partial<Record<ErrorCode, string>>> = {
  [INVITE_CODE_LENGTH]: {
    limit_reached: `One of you already has ${LIMITS.friends} friends, the most allowed.`,
  },
  [JOIN_CODE_LENGTH]: {
    unknown_invite_code: 'No group has that code. Check it, or ask for a new one.',
    limit_reached: `You’re in ${LIMITS.groups} groups, the most allowed. Leave one first.`,
    not_found: 'That guest was just taken over or removed.',
  },
  [CLAIM_CODE_LENGTH]: {
    unknown_invite_code: 'This invite has been used or replaced. Ask for a new one.',
    own_invite_code: 'This invite is for your own guest. Send it to them.',
    limit_reached: `This would go past the limit of ${LIMITS.friends} friends or ${LIMITS.groups} groups.`,
  },
};

/** The user's wording for a failed lookup or acceptance of `code`. */
export function describeInviteError(error: unknown, code: string): string {
  const errorCode = getErrorCode(error);
  const message = errorCode && MESSAGES_BY_CODE_LENGTH[code.length]?.[errorCode];
  return message ?? describeRequestError(error);
}

/** True when the server has answered about the code itself, so that a retry would not help. */
export function isCodeRefused(error: unknown): boolean {
  const errorCode = getErrorCode(error);
  return (
    errorCode === 'unknown_invite_code' ||
    errorCode === 'own_invite_code' ||
    errorCode === 'user_blocked'
  );
}
