import { Stack } from 'expo-router';
import { useNeedsName } from '@/lib/profile/useNeedsName';

/** The routes that open only once the user has a name. The first is where they land. */
const NAMED_USER_ROUTES = [
  '(tabs)',
  'accept-invite',
  'add-friend',
  'attributions',
  'blocked-users',
  'calculator',
  'catch-up',
  'expenses/[id]/edit',
  'expenses/[id]/index',
  'expenses/new',
  'groups/[id]/index',
  'groups/[id]/members/[userId]',
  'groups/[id]/members/index',
  'groups/new',
  'history',
  'months',
  'notifications',
  'saved-routes',
  'sync',
  'trips/[id]/edit',
  'trips/[id]/index',
  'users/[id]',
  'vehicles/[id]',
  'vehicles/new',
];

export function RootStack() {
  const needsName = useNeedsName();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!needsName}>
        {NAMED_USER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={needsName}>
        <Stack.Screen name="name-entry" />
        <Stack.Screen name="recovery" />
      </Stack.Protected>
    </Stack>
  );
}
