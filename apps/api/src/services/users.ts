import type { UserSummary } from '../schemas/common';

/** An account has no display name until its first profile update. */
export function toUserSummary(user: { id: string; displayName: string | null }): UserSummary {
  return { id: user.id, displayName: user.displayName ?? '' };
}
