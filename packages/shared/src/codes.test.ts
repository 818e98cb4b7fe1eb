import { describe, expect, it } from 'vitest';
import { formatRecoveryCode, generateCode, parseInviteCode, parseRecoveryCode } from './codes';

describe('parseInviteCode', () => {
  it.each(['k7q m2x', 'K7Q-M2X', ' K7QM2X\n'])('reads %j', (text) => {
    expect(parseInviteCode(text)).toEqual({ ok: true, value: 'K7QM2X' });
  });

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

describe('parseRecoveryCode', () => {
  it('reads a generated code in its grouped form', () => {
    let index = 0;
    const code = generateCode(24, (count) => (index += 7) % count);

    expect(parseRecoveryCode(formatRecoveryCode(code))).toEqual({ ok: true, value: code });
  });
});
