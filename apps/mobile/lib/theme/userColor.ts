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

/** Returns the same colour for `userId` on every device and in both themes. */
export function getUserColor(userId: string): string {
  let hash = 0;
  for (const character of userId) {
    hash = (Math.imul(hash, 31) + character.charCodeAt(0)) >>> 0;
  }
  return USER_COLORS[hash % USER_COLORS.length] ?? USER_COLORS[0];
}
