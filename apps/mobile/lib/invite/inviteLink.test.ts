import {
  buildInviteLink,
  buildInviteMessage,
  isPastedText,
  normalizeInviteInput,
} from './inviteLink';

describe.each(['K7QM2X', 'K7QM2XAB', 'K7QM2XAB'.repeat(3)])('the code %s', (code) => {
  const link = buildInviteLink('https://api.example.com', code);
  const message = buildInviteMessage('Join Alps on PitSplit.', code, link);

  test.each([
    ['a link', link],
    ['a link with a query string', `${link}?utm_source=chat`],
    ['an app link in lower case', `pitsplit://invite/${code.toLowerCase()}`],
    ['the whole message', message],
    ['the message without its link', message.split('\n')[0]],
    ['the message without its line break', message.replace('\n', '')],
  ])('is extracted from %s', (_description, text) => {
    expect(normalizeInviteInput(text)).toBe(code);
  });
});

test('changes only the case of typed text', () => {
  expect(normalizeInviteInput('k7q-m2x ')).toBe('K7Q-M2X ');
});

test.each([
  ['', 'K7QM2X', true],
  ['ABCDEF', 'K7QM2X', true],
  ['K7QM2', 'K7QM2X', false],
  ['K7QM', 'K7QM2X', false],
  ['K7QM2XAB', 'K7QM2X', false],
  ['K7QZM2X', 'K7QM2X', false],
])('the change from %j to %j is a paste: %s', (previousText, text, expected) => {
  expect(isPastedText(previousText, text)).toBe(expected);
});
