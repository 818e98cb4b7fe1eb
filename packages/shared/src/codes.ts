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

function parseCode(text: string, expectedLength: number): ParseResult<string> {
  const code = text
    .normalize('NFKC')
    .replace(/[\s\u2010-\u2015-]/g, '')
    .toUpperCase();
  if (code === '') return rejectInput(`Enter the ${expectedLength}-character code.`);
  if (/[IO01]/.test(code)) return rejectInput('Codes never use I, O, 0 or 1. Check it again.');
  if (/[^A-Z2-9]/.test(code)) return rejectInput('Codes use only letters and the digits 2 to 9.');
  if (code.length !== expectedLength) {
    return rejectInput(`A code has ${expectedLength} characters. This has ${code.length}.`);
  }
  return acceptValue(code);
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
