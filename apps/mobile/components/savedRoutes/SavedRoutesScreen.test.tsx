import { screen } from '@testing-library/react-native';
import { buildProfile, buildSavedRoute } from '@/test/fixtures';
import { renderScreen } from '@/test/renderScreen';
import { SavedRoutesScreen } from './SavedRoutesScreen';

function renderRoutes(replies = {}) {
  return renderScreen(SavedRoutesScreen, {
    replies: { 'GET /routes': { routes: [buildSavedRoute()] }, ...replies },
  });
}

async function renameRoute(user, name) {
  await user.press(await screen.findByRole('button', { name: 'Rename Office run' }));
  await user.paste(screen.getByLabelText('Route name'), name);
  await user.press(screen.getByRole('button', { name: 'Save' }));
}

test('a route shows its distance in the distance unit', async () => {
  await renderRoutes({ 'GET /me': buildProfile({ distanceUnit: 'mi' }) });
  expect(await screen.findByText('31.1 mi one way')).toBeOnTheScreen();
});

test('a new name shows at once, as PENDING', async () => {
  const { user } = await renderRoutes();
  await renameRoute(user, 'Campus');
  expect(await screen.findByText('Campus')).toBeOnTheScreen();
  expect(screen.getByText('PENDING')).toBeOnTheScreen();
});

test('a blank name is refused', async () => {
  const { user } = await renderRoutes();
  await renameRoute(user, '  ');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
});

test('deleting the last route leaves the empty state', async () => {
  const { user } = await renderRoutes();
  await user.press(await screen.findByRole('button', { name: 'Delete Office run' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  expect(await screen.findByText('No saved routes')).toBeOnTheScreen();
});
