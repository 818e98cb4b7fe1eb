const EMBEDDED_CODE_PATTERN = /recovery code:\s*((?:[a-z0-9]{4}-){5}[a-z0-9]{4})/i;

/** `code` is in dash-separated groups, as the API returns it. */
export function buildRecoveryMessage(code: string): string {
  return `PitSplit recovery code: ${code}\nKeep it private. It opens your account.`;
}

/** Upper-cases typed text, and reduces a pasted recovery message to its code. */
export function normalizeRecoveryInput(text: string): string {
  return (EMBEDDED_CODE_PATTERN.exec(text)?.[1] ?? text).toUpperCase();
}
