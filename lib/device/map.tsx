import { useEffect, useRef, type ComponentType, type ReactNode } from 'react';
import { Platform, StyleSheet, View, useColorScheme } from 'react-native';
import MapView, { Marker, UrlTile, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '@/lib/theme/tokens';
import { useColors } from '@/lib/theme/use-colors';
import type { Coordinates } from '@/shared/rules/distance';
import type { BuildSettings } from './build-settings';
import { MapAttribution } from './map-attribution';

/** The map fills its parent. */
export interface MapProps {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Makes the marker movable. Without it, the map ignores touches. */
  onCoordinatesChange?: (coordinates: Coordinates) => void;
}

interface CoordinateEvent {
  nativeEvent: { coordinate: LatLng; action?: string };
}

/** About 900 m from top to bottom. */
const INITIAL_SPAN = { latitudeDelta: 0.008, longitudeDelta: 0.008 };

/** 256-point tiles at double resolution, from Mapbox's Static Tiles API. */
function createTileUrlTemplate(isDark: boolean, mapboxToken: string): string {
  const style = isDark ? 'dark-v11' : 'streets-v12';
  return `https://api.mapbox.com/styles/v1/mapbox/${style}/tiles/256/{z}/{x}/{y}@2x?access_token=${mapboxToken}`;
}

function MapboxMap({
  coordinates: { lat: latitude, lng: longitude },
  accessibilityLabel,
  onCoordinatesChange,
  mapboxToken,
}: MapProps & { mapboxToken: string }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const urlTemplate = createTileUrlTemplate(useColorScheme() === 'dark', mapboxToken);
  const mapRef = useRef<MapView>(null);
  const isReadyRef = useRef(false);
  const isInteractive = onCoordinatesChange !== undefined;

  // A camera move, unlike the `region` prop, keeps the zoom level that the user chose.
  useEffect(() => {
    // A camera move before the first layout would replace the zoom level of `initialRegion`.
    if (!isReadyRef.current) return;
    const camera = { center: { latitude, longitude } };
    if (isMotionReduced) mapRef.current?.setCamera(camera);
    else mapRef.current?.animateCamera(camera, { duration: MOTION_DURATION_MS });
  }, [latitude, longitude, isMotionReduced]);

  function moveMarker({ nativeEvent: { coordinate, action } }: CoordinateEvent): void {
    // Android also reports a tap on the marker as a tap on the map.
    if (action === 'marker-press') return;
    onCoordinatesChange?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={styles.fill}>
      <View
        accessible
        role="img"
        aria-label={accessibilityLabel}
        pointerEvents={isInteractive ? 'auto' : 'none'}
        style={styles.fill}
      >
        <MapView
          ref={mapRef}
          initialRegion={{ latitude, longitude, ...INITIAL_SPAN }}
          // Android hides its base map with 'none', and iOS with `shouldReplaceMapContent`.
          mapType={Platform.OS === 'android' ? 'none' : 'standard'}
          scrollEnabled={isInteractive}
          zoomEnabled={isInteractive}
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          onMapReady={() => {
            isReadyRef.current = true;
          }}
          onPress={moveMarker}
          style={styles.fill}
        >
          <UrlTile urlTemplate={urlTemplate} shouldReplaceMapContent />
          <Marker
            coordinate={{ latitude, longitude }}
            pinColor={colors.primary}
            draggable={isInteractive}
            onDragEnd={moveMarker}
          />
        </MapView>
      </View>
      <MapAttribution />
    </View>
  );
}

/** Null without the keys: on Android, MapView crashes without a Google Maps key, whatever its tiles. */
export function createDeviceMap({
  mapboxToken,
  hasAndroidMapsApiKey,
}: BuildSettings): ComponentType<MapProps> | null {
  if (!mapboxToken || (Platform.OS === 'android' && !hasAndroidMapsApiKey)) return null;
  return function DeviceMap(props) {
    return <MapboxMap {...props} mapboxToken={mapboxToken} />;
  };
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
