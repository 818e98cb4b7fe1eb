import { createApiClient } from '@/lib/api/createApiClient';
import { installFakeApi } from '@/test/fakeApi';
import { createApiRoutingService } from './apiRoutingService';

const LOCATION = { label: 'Vaduz', lat: 47.14, lng: 9.52 };

test.each([
  ['a search', (routing) => routing.searchLocations('vaduz')],
  ['a reverse lookup', (routing) => routing.reverseGeocode(LOCATION)],
])("%s sends the device's languages", async (_description, sendRequest) => {
  const api = installFakeApi({ 'GET /geo/search': [LOCATION], 'GET /geo/reverse': LOCATION });
  const client = createApiClient({ apiUrl: 'http://api.test', token: 'token' });
  await sendRequest(createApiRoutingService(client, ['de-LI', 'en-GB']));
  expect(api.requests[0].headers).toHaveProperty('Accept-Language', 'de-LI,en-GB');
});

test('a route repeats the via parameter, ending with the last stop', async () => {
  const api = installFakeApi({
    'GET /geo/route': { distanceKm: 3, legDistancesKm: [1, 1, 1], polyline: '' },
  });
  const client = createApiClient({ apiUrl: 'http://api.test', token: 'token' });
  const stops = [
    { lat: 2, lng: 3 },
    { lat: 1, lng: 3 },
  ];
  await createApiRoutingService(client).findRoute(LOCATION, LOCATION, stops);
  expect(api.requests[0].query.via).toBe('1.0000000,3.0000000');
});
