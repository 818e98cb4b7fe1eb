const INVITE_LINK_PREFIX = 'pitsplit://invite/';
const EMBEDDED_CODE_PATTERN = /(?:pitsplit:\/\/invite\/|invite code is\s+)([a-z0-9]{6})\b/i;

export function buildInviteLink(code: string): string {
  return `${INVITE_LINK_PREFIX}${code}`;
}

/** Names the code as well as the link, since some chat apps do not make app links tappable. */
export function buildInviteMessage(code: string): string {
  return `Split fuel with me on PitSplit. My invite code is ${code}\n${buildInviteLink(code)}`;
}

/** Upper-cases typed text, and reduces a pasted invite link or message to its code. */
export function normalizeInviteInput(text: string): string {
  return (EMBEDDED_CODE_PATTERN.exec(text)?.[1] ?? text).toUpperCase();
}
