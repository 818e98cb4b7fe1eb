import { fireEvent, render, screen } from '@testing-library/react-native';
import { defaultTheme } from '@/lib/theme/themes';
import { getBoundingRegion } from './mapRegion';
import { NativeRouteMap } from './NativeRouteMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

const COORDINATES = [
  { lat: 47.1, lng: 9.5 },
  { lat: 47.2, lng: 9.6 },
];

function renderMap() {
  const animateToRegion = jest.fn();
  const { primary, surface } = defaultTheme.colors;
  render(
    <NativeRouteMap
      coordinates={COORDINATES}
      stops={[{ lat: 47.15, lng: 9.55 }]}
      strokeColor={primary}
      backgroundColor={surface}
    />,
    {
      createNodeMock: () => ({ animateToRegion }),
    },
  );
  return animateToRegion;
}

test.each([
  ['mapReady', 'layout'],
  ['layout', 'mapReady'],
])('sets the camera only after both %s and %s', (firstEvent, secondEvent) => {
  const animateToRegion = renderMap();
  fireEvent(screen.root, firstEvent);
  expect(animateToRegion).not.toHaveBeenCalled();
  fireEvent(screen.root, secondEvent);
  expect(animateToRegion).toHaveBeenCalledWith(getBoundingRegion(COORDINATES), 0);
});

test('draws the route as a polyline', () => {
  renderMap();
  expect(screen.root.findByType('Polyline').props.coordinates).toEqual([
    { latitude: 47.1, longitude: 9.5 },
    { latitude: 47.2, longitude: 9.6 },
  ]);
});

test('marks each stop', () => {
  renderMap();
  expect(screen.root.findByType('Marker').props.coordinate).toEqual({
    latitude: 47.15,
    longitude: 9.55,
  });
});

test('disables every gesture', () => {
  renderMap();
  expect(screen.root.props).toMatchObject({
    scrollEnabled: false,
    zoomEnabled: false,
    rotateEnabled: false,
    pitchEnabled: false,
  });
});
