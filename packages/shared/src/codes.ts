import { acceptValue, rejectInput, type ParseResult } from './parseResult';

/** 32 characters, so each carries 5 bits. I, O, 0 and 1 are left out because they look alike. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;
export const JOIN_CODE_LENGTH = 8;
/** 120 bits. */
export const CLAIM_CODE_LENGTH = 24;
/** 120 bits. */
export const RECOVERY_CODE_LENGTH = 24;

/** Builds a code from `getRandomIndex(n)`, which returns a uniform integer in [0, n). */
export function generateCode(length: number, getRandomIndex: (count: number) => number): string {
  return Array.from({ length }, () =>
    CODE_ALPHABET.charAt(getRandomIndex(CODE_ALPHABET.length)),
  ).join('');
}

function parseCodeCharacters(text: string): ParseResult<string> {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015\p{Cf}-]/gu, '')
    .toUpperCase();
  if (/[IO01]/.test(code)) return rejectInput('Codes never use I, O, 0 or 1. Check it again.');
  if (/[^A-Z2-9]/.test(code)) return rejectInput('Codes use only letters and the digits 2 to 9.');
  return acceptValue(code);
}

function parseCode(text: string, expectedLength: number): ParseResult<string> {
  const result = parseCodeCharacters(text);
  if (!result.ok || result.value.length === expectedLength) return result;
  return rejectInput(
    result.value === ''
      ? `Enter the ${expectedLength}-character code.`
      : `A code has ${expectedLength} characters. This has ${result.value.length}.`,
  );
}

/** A friend's, a group's or a claim code. Its length tells which. */
export function parseAnyInviteCode(text: string): ParseResult<string> {
  const result = parseCodeCharacters(text);
  if (!result.ok) return result;
  const { length } = result.value;
  if ([INVITE_CODE_LENGTH, JOIN_CODE_LENGTH, CLAIM_CODE_LENGTH].includes(length)) return result;
  return rejectInput(
    length === 0
      ? 'Enter a code, or paste an invite.'
      : `A friend’s code has ${INVITE_CODE_LENGTH} characters, and a group’s has ${JOIN_CODE_LENGTH}. This has ${length}.`,
  );
}

export function parseInviteCode(text: string): ParseResult<string> {
  return parseCode(text, INVITE_CODE_LENGTH);
}

export function parseJoinCode(text: string): ParseResult<string> {
  return parseCode(text, JOIN_CODE_LENGTH);
}

export function parseClaimCode(text: string): ParseResult<string> {
  return parseCode(text, CLAIM_CODE_LENGTH);
}

export function parseRecoveryCode(text: string): ParseResult<string> {
  return parseCode(text, RECOVERY_CODE_LENGTH);
}

/** Groups a recovery code in fours, for reading. `parseRecoveryCode` accepts the result. */
export function formatRecoveryCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
