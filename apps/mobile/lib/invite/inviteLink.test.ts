import { buildInviteLink, buildInviteMessage, normalizeInviteInput } from './inviteLink';

test.each([
  ['a link', buildInviteLink('K7QM2X')],
  ['a link in lower case', 'pitsplit://invite/k7qm2x'],
  ['the whole message', buildInviteMessage('K7QM2X')],
  ['the message without its link', buildInviteMessage('K7QM2X').split('\n')[0]],
  ['the message without its line break', buildInviteMessage('K7QM2X').replace('\n', '')],
])('reduces %s to the code', (_description, text) => {
  expect(normalizeInviteInput(text)).toBe('K7QM2X');
});

test('changes only the case of typed text', () => {
  expect(normalizeInviteInput('k7q-m2x ')).toBe('K7Q-M2X ');
});

test('does not truncate a longer code to six characters', () => {
  expect(normalizeInviteInput('pitsplit://invite/K7QM2XY')).not.toBe('K7QM2X');
});
