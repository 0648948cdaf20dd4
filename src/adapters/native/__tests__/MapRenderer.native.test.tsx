import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Dimensions, Platform } from 'react-native';

import { MapRenderer } from '../components/MapRenderer';

const mockMap = { fitToCoordinates: jest.fn(), animateToRegion: jest.fn() };
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-maps', () => {
  const React = require('react');
  function MapView({ ref, ...props }) {
    React.useImperativeHandle(ref, () => mockMap);
    return React.createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Circle: 'Circle',
    Marker: 'Marker',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

const POINT = { lat: 35.6, lon: 139.2 };
const SCENE = {
  tiles: { directoryPath: 'v1/tiles', extension: 'png', minZoom: 12, maxZoom: 16 },
  backgroundColor: 'white',
  lines: [{ id: 'route', coordinates: [POINT], color: 'teal', widthDp: 4 }],
  markers: [
    {
      ...POINT,
      id: 'summit',
      label: '1',
      accessibilityLabel: 'Summit',
      diameterDp: 32,
      fillColor: 'teal',
      borderColor: 'white',
      labelColor: 'white',
      zIndex: 2,
    },
  ],
  accuracyCircle: { ...POINT, radiusM: 12, fillColor: 'blue', strokeColor: 'blue' },
  cameraRequest: { type: 'fitBounds', bounds: [139, 35, 140, 36] },
  bottomInsetDp: 200,
};

const getProps = (type) => screen.UNSAFE_getByType(type).props;

test('draws pack tiles, then lines, the accuracy circle and markers', () => {
  const onMarkerPress = jest.fn();
  render(<MapRenderer scene={SCENE} onMarkerPress={onMarkerPress} />);
  fireEvent.press(screen.getByLabelText('Summit'));

  expect(screen.toJSON().children.map(({ type }) => type)).toEqual([
    'UrlTile',
    'Polyline',
    'Circle',
    'Marker',
  ]);
  expect(getProps('MapView')).toMatchObject({
    mapType: Platform.OS === 'android' ? 'none' : 'standard',
    mapPadding: { bottom: 200 },
    rotateEnabled: false,
  });
  expect(getProps('UrlTile')).toMatchObject({
    urlTemplate: `${Paths.document.uri}packs/v1/tiles/{z}/{x}/{y}.png`,
    maximumNativeZ: 16,
    shouldReplaceMapContent: Platform.OS === 'ios',
  });
  expect(getProps('Polyline').coordinates).toEqual([{ latitude: 35.6, longitude: 139.2 }]);
  expect(onMarkerPress).toHaveBeenCalledWith('summit');
});

test("shows the provider's map when the pack has no tiles", () => {
  render(<MapRenderer scene={{ ...SCENE, tiles: null }} />);
  expect(getProps('MapView').mapType).toBe('standard');
  expect(screen.UNSAFE_queryByType('UrlTile')).toBeNull();
});

test('applies each camera request once, after the map is ready and has a size', () => {
  render(<MapRenderer scene={SCENE} />);
  act(() => getProps('MapView').onMapReady());
  expect(mockMap.fitToCoordinates).not.toHaveBeenCalled();
  act(() => getProps('MapView').onLayout({ nativeEvent: { layout: { height: 600 } } }));
  screen.rerender(<MapRenderer scene={{ ...SCENE, markers: [] }} />);
  expect(mockMap.fitToCoordinates).toHaveBeenCalledTimes(1);

  screen.rerender(
    <MapRenderer
      scene={{ ...SCENE, cameraRequest: { type: 'center', center: POINT, zoom: 16 } }}
    />,
  );
  const [region] = mockMap.animateToRegion.mock.lastCall;
  expect(region).toMatchObject({ latitude: 35.6, longitude: 139.2 });
  const degreesPerTile = (region.longitudeDelta * 256) / Dimensions.get('window').width;
  expect(Math.log2(360 / degreesPerTile)).toBeCloseTo(16);
});
