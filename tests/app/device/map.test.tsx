import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { createDeviceMap } from '@/lib/device/map';
import '@/lib/i18n';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
      return <View testID="map" {...props} />;
    },
    Marker: (props) => <View testID="marker" {...props} />,
    UrlTile: (props) => <View testID="tiles" {...props} />,
  };
});

const settings = {
  apiBaseUrl: 'https://api.example.com',
  mapboxToken: 'pk.test',
  hasAndroidMapsApiKey: true,
};
const mapProps = { coordinates: { lat: 43.64, lng: -79.38 }, accessibilityLabel: 'Map' };
const coordinate = { latitude: 43.65, longitude: -79.39 };
const DeviceMap = createDeviceMap(settings);

it('has no map without a Mapbox token', () => {
  expect(createDeviceMap({ ...settings, mapboxToken: undefined })).toBeNull();
});

it('requires the Google Maps key only on Android', () => {
  const map = createDeviceMap({ ...settings, hasAndroidMapsApiKey: false });

  expect(map === null).toBe(Platform.OS === 'android');
});

it('replaces the base map with Mapbox tiles', () => {
  render(<DeviceMap {...mapProps} />);

  expect(screen.getByTestId('map')).toHaveProp(
    'mapType',
    Platform.OS === 'android' ? 'none' : 'standard',
  );
  expect(screen.getByTestId('tiles').props).toMatchObject({
    shouldReplaceMapContent: true,
    urlTemplate: expect.stringContaining('/tiles/256/{z}/{x}/{y}@2x?access_token=pk.test'),
  });
});

it('opens the attribution link of a non-interactive map', () => {
  render(<DeviceMap {...mapProps} />);

  fireEvent.press(screen.getByRole('link', { name: '© Mapbox' }));

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.mapbox.com/about/maps/');
});

it('ignores touches without onCoordinatesChange, so that the screen scrolls', () => {
  render(<DeviceMap {...mapProps} />);

  expect(screen.getByLabelText('Map')).toHaveProp('pointerEvents', 'none');
});

it.each([
  ['map', 'press'],
  ['marker', 'dragEnd'],
])('reports the coordinates of a %s %s event', (testId, eventName) => {
  const onCoordinatesChange = jest.fn();
  render(<DeviceMap {...mapProps} onCoordinatesChange={onCoordinatesChange} />);

  fireEvent(screen.getByTestId(testId), eventName, { nativeEvent: { coordinate } });

  expect(onCoordinatesChange).toHaveBeenCalledWith({ lat: 43.65, lng: -79.39 });
});

it('ignores a marker press that arrives as a map press', () => {
  const onCoordinatesChange = jest.fn();
  render(<DeviceMap {...mapProps} onCoordinatesChange={onCoordinatesChange} />);

  fireEvent(screen.getByTestId('map'), 'press', {
    nativeEvent: { coordinate, action: 'marker-press' },
  });

  expect(onCoordinatesChange).not.toHaveBeenCalled();
});

it('centers the camera on new coordinates', () => {
  render(<DeviceMap {...mapProps} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');

  screen.rerender(<DeviceMap {...mapProps} coordinates={{ lat: 43.65, lng: -79.39 }} />);

  expect(mockAnimateCamera).toHaveBeenCalledWith({ center: coordinate }, expect.anything());
});
