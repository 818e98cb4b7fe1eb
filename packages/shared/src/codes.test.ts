import { describe, expect, it } from 'vitest';
import {
  formatRecoveryCode,
  generateCode,
  parseAnyInviteCode,
  parseInviteCode,
  parseRecoveryCode,
} from './codes';

describe('parseInviteCode', () => {
  it.each(['k7q m2x', 'K7Q-M2X', ' K7QM2X\n', '\u200eK7QM2X\u200b', '\u2066K7QM2X\u2069'])(
    'reads %j',
    (text) => {
      expect(parseInviteCode(text)).toEqual({ ok: true, value: 'K7QM2X' });
    },
  );

  it.each([
    ['K7QM2I', 'never use I, O, 0 or 1'],
    ['k7qm2o', 'never use I, O, 0 or 1'],
    ['K7QM20', 'never use I, O, 0 or 1'],
    ['K7QM21', 'never use I, O, 0 or 1'],
    ['K7QM2!', 'only letters'],
    ['K7QM2', 'This has 5'],
  ])('rejects "%s"', (text, message) => {
    expect(parseInviteCode(text).message).toContain(message);
  });
});

describe('parseAnyInviteCode', () => {
  it.each(['K7QM2X', 'K7QM2XAB', 'K7QM2XAB'.repeat(3)])('reads %s', (code) => {
    expect(parseAnyInviteCode(code.toLowerCase())).toEqual({ ok: true, value: code });
  });

  it.each([
    [' ', 'Enter a code'],
    ['K7QM2XA', 'This has 7'],
    ['K7QM2XA0', 'never use I, O, 0 or 1'],
  ])('rejects "%s"', (text, message) => {
    expect(parseAnyInviteCode(text).message).toContain(message);
  });
});

describe('parseRecoveryCode', () => {
  it('reads a generated code in its grouped form', () => {
    let index = 0;
    const code = generateCode(24, (count) => (index += 7) % count);

    expect(parseRecoveryCode(formatRecoveryCode(code))).toEqual({ ok: true, value: code });
  });
});
