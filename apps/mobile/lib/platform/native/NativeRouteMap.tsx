import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import type { RouteMapProps } from '../adapters';
import { getBoundingRegion } from './mapRegion';

const STROKE_WIDTH = 4;

/** Google Maps on Android. Apple Maps ignores it and follows `userInterfaceStyle`. */
function createMapStyle(backgroundColor: string) {
  const createStylers = (lightness: number) => [{ color: backgroundColor }, { lightness }];
  return [
    { elementType: 'geometry', stylers: [{ color: backgroundColor }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    { elementType: 'labels.text.fill', stylers: createStylers(70) },
    { elementType: 'labels.text.stroke', stylers: [{ color: backgroundColor }] },
    { featureType: 'road', elementType: 'geometry', stylers: createStylers(18) },
    { featureType: 'water', elementType: 'geometry', stylers: createStylers(-50) },
  ];
}

export function NativeRouteMap({
  coordinates,
  stops,
  strokeColor,
  backgroundColor,
}: RouteMapProps) {
  const mapRef = useRef<MapView>(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasLayout, setHasLayout] = useState(false);
  const region = useMemo(() => getBoundingRegion(coordinates), [coordinates]);

  // The native map drops a camera change that arrives before it is both ready and laid out.
  useEffect(() => {
    if (isMapReady && hasLayout) mapRef.current?.animateToRegion(region, 0);
  }, [isMapReady, hasLayout, region]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      onMapReady={() => setIsMapReady(true)}
      onLayout={() => setHasLayout(true)}
      userInterfaceStyle="dark"
      customMapStyle={createMapStyle(backgroundColor)}
      scrollEnabled={false}
      zoomEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Polyline
        coordinates={coordinates.map(({ lat, lng }) => ({ latitude: lat, longitude: lng }))}
        strokeColor={strokeColor}
        strokeWidth={STROKE_WIDTH}
      />
      {stops.map(({ lat, lng }, index) => (
        <Marker key={index} coordinate={{ latitude: lat, longitude: lng }} pinColor={strokeColor} />
      ))}
    </MapView>
  );
}
