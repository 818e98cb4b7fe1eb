const USER_COLORS = [
  '#2de2f6',
  '#ffd84a',
  '#a98bff',
  '#ff8a3d',
  '#3dff8f',
  '#ff3fa4',
  '#5b9dff',
  '#ff6b6b',
  '#c6ff4a',
  '#ffa8dc',
  '#1fc7b0',
] as const;

const STRIPE_COLORS = ['#f6f2ff', '#14204a', '#e0162b', '#2447f5', '#00843d'] as const;

function hashUserId(userId: string): number {
  let hash = 0;
  for (const character of userId) {
    hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  }
  return hash;
}

/** Returns the same colour for `userId` on every device and in both themes. */
export function getUserColor(userId: string): string {
  return USER_COLORS[hashUserId(userId) % USER_COLORS.length] ?? USER_COLORS[0];
}

/** Distinguishes users with the same colour. The two list lengths are coprime, so every pair occurs. */
export function getUserStripeColor(userId: string): string {
  return STRIPE_COLORS[hashUserId(userId) % STRIPE_COLORS.length] ?? STRIPE_COLORS[0];
}
