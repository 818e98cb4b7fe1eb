import { formatRecoveryCode, parseRecoveryCode } from '@pitsplit/shared';
import { buildRecoveryMessage, normalizeRecoveryInput } from './recoveryMessage';

const CODE = 'ABCDEFGHJKLMNPQRSTUVWXYZ';

test.each([
  ['the shared message', buildRecoveryMessage(formatRecoveryCode(CODE))],
  ['the code in lower case', 'abcd efgh jklm npqr stuv wxyz'],
])('reads the code from %s', (_description, text) => {
  expect(parseRecoveryCode(normalizeRecoveryInput(text))).toEqual({ ok: true, value: CODE });
});
