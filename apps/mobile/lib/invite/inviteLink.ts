const LINKED_CODE_PATTERN = /\/invite\/([a-z0-9]+)/i;
const NAMED_CODE_PATTERN = /invite code is\s+([a-z0-9]+)/i;

export function buildInviteLink(apiUrl: string, code: string): string {
  return `${apiUrl}/invite/${code}`;
}

/** Names the code as well as the link, for someone who types it into the app. */
export function buildInviteMessage(invitation: string, code: string, link: string): string {
  return `${invitation} The invite code is ${code}\n${link}`;
}

/** Upper-cases typed text, and reduces a pasted invite link or message to its code. */
export function normalizeInviteInput(text: string): string {
  const match = LINKED_CODE_PATTERN.exec(text) ?? NAMED_CODE_PATTERN.exec(text);
  return (match?.[1] ?? text).toUpperCase();
}

/** False for a keystroke, and for several that the keyboard reports as one change. */
export function isPastedText(previousText: string, text: string): boolean {
  if (Math.abs(text.length - previousText.length) === 1) return false;
  return previousText === '' || !(text.startsWith(previousText) || previousText.startsWith(text));
}
