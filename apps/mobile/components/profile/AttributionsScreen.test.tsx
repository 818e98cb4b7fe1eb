import { screen } from '@testing-library/react-native';
import { renderScreen } from '@/test/renderScreen';
import { AttributionsScreen } from './AttributionsScreen';

test.each([
  ['a font', /^Press Start 2P/, /^Copyright 2012 The Press Start 2P Project Authors/],
  ['a library', /^@babel\/runtime/, /^Copyright .* Sebastian McKenzie/],
])('shows the copyright notice of %s', async (_description, name, copyright) => {
  const { user } = await renderScreen(AttributionsScreen);
  await user.press(screen.getByRole('button', { name }));
  expect(screen.getByText(copyright)).toBeOnTheScreen();
});
