import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { Dimensions, Platform } from 'react-native';

import { MapRenderer } from '../components/MapRenderer';

const mockMap = { animateCamera: jest.fn(), animateToRegion: jest.fn() };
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
    Polygon: 'Polygon',
    Polyline: 'Polyline',
    UrlTile: 'UrlTile',
  };
});

const POINT = { lat: 35.6, lon: 139.2 };
const SUMMIT = {
  ...POINT,
  id: 'summit',
  shape: 'point',
  label: '1',
  accessibilityLabel: 'Summit',
  isPressable: true,
  fillColor: 'teal',
  zIndex: 2,
};
const POSITION = { ...POINT, id: 'position', shape: 'position', fillColor: 'blue', zIndex: 3 };
const SCENE = {
  tiles: { directoryPath: 'v1/tiles', extension: 'png', minZoom: 12, maxZoom: 16 },
  tileTintColor: null,
  backgroundColor: 'white',
  lines: [{ id: 'route', coordinates: [POINT], color: 'teal', widthDp: 4 }],
  markers: [SUMMIT, POSITION],
  accuracyCircle: { ...POINT, radiusM: 12, fillColor: 'blue', strokeColor: 'blue' },
  cameraRequest: { center: POINT, zoom: 16 },
  minZoom: 12,
  maxZoom: 20,
  bottomInsetDp: 200,
};
const HANDLERS = { onMarkerPress: jest.fn(), onCameraChange: jest.fn(), onUserPan: jest.fn() };

const listProps = (type) => screen.UNSAFE_queryAllByType(type).map(({ props }) => props);
const getProps = (type) => listProps(type)[0];
const buildMap = (changes = {}) => <MapRenderer scene={{ ...SCENE, ...changes }} {...HANDLERS} />;
const layOutMap = () =>
  act(() => getProps('MapView').onLayout({ nativeEvent: { layout: { width: 512, height: 600 } } }));

beforeEach(() => jest.clearAllMocks());

test('draws pack tiles, their tint, lines, the accuracy circle and markers, in that order', () => {
  render(buildMap({ tileTintColor: 'black' }));
  fireEvent.press(screen.getByLabelText('Summit'));

  const types = screen.toJSON().children.map(({ type }) => type);
  expect([...new Set(types)]).toEqual(['UrlTile', 'Polygon', 'Polyline', 'Circle', 'Marker']);
  const zIndexes = ['UrlTile', 'Polygon', 'Polyline']
    .flatMap(listProps)
    .map(({ zIndex }) => zIndex);
  expect(zIndexes).toEqual([-4, -3, -2, -1, 1]);
  expect(getProps('MapView')).toMatchObject({
    mapType: Platform.OS === 'android' ? 'none' : 'standard',
    mapPadding: { bottom: 200 },
    rotateEnabled: false,
  });
  expect(getProps('Polyline').coordinates).toEqual([{ latitude: 35.6, longitude: 139.2 }]);
  expect(HANDLERS.onMarkerPress).toHaveBeenCalledWith('summit');
});

test('stacks lower zoom levels beneath the tiles, to fill in for a missing one', () => {
  render(buildMap());
  const urlTemplate = `${Paths.document.uri}packs/v1/tiles/{z}/{x}/{y}.png`;
  expect(listProps('UrlTile')).toMatchObject([
    { urlTemplate, maximumNativeZ: 13, shouldReplaceMapContent: Platform.OS === 'ios' },
    { urlTemplate, maximumNativeZ: 15, shouldReplaceMapContent: false },
    { urlTemplate, maximumNativeZ: 16, doubleTileSize: Platform.OS === 'android' },
  ]);
  expect(getProps('UrlTile')).not.toHaveProperty('minimumZ');
});

test.each([
  [true, 'standard'],
  [false, Platform.OS === 'android' ? 'none' : 'standard'],
])(
  'with no pack tiles and isConnected %s, overlays draw on map type %s',
  (isConnected, mapType) => {
    require('@react-native-community/netinfo').useNetInfo.mockReturnValueOnce({ isConnected });
    render(buildMap({ tiles: null, tileTintColor: 'black' }));
    expect(getProps('MapView').mapType).toBe(mapType);
    expect(screen.toJSON().children[0].type).toBe('Polyline');
  },
);

test('anchors a callout at its base, and a displaced marker at its left edge', () => {
  render(
    buildMap({
      markers: [
        { ...SUMMIT, shape: 'callout' },
        { ...SUMMIT, isDisplaced: true },
      ],
    }),
  );
  expect(listProps('Marker')).toMatchObject([
    { anchor: { x: 0.5, y: 49 / 56 }, centerOffset: { x: 0, y: -21 } },
    { anchor: { x: 0, y: 0.5 }, centerOffset: { x: 22, y: 0 } },
  ]);
});

test('a fix re-renders the position marker, and neither the point markers nor the line', () => {
  render(buildMap());
  const [pointProps, lineProps] = [getProps('Marker'), getProps('Polyline')];
  screen.rerender(
    buildMap({
      markers: [{ ...SUMMIT }, { ...POSITION, lat: 35.7 }],
      lines: [{ ...SCENE.lines[0] }],
    }),
  );

  expect(getProps('Marker')).toBe(pointProps);
  expect(getProps('Polyline')).toBe(lineProps);
  expect(listProps('Marker')[1].coordinate.latitude).toBe(35.7);
});

test('applies each camera request once, after the map is ready and has a size', () => {
  render(buildMap());
  act(() => getProps('MapView').onMapReady());
  expect(mockMap.animateToRegion).not.toHaveBeenCalled();
  layOutMap();
  screen.rerender(buildMap({ markers: [] }));
  expect(mockMap.animateToRegion.mock.calls).toMatchObject([
    [{ latitude: 35.6, longitude: 139.2, longitudeDelta: 720 / 2 ** 16 }, 0],
  ]);

  screen.rerender(buildMap({ cameraRequest: { center: { lat: 35, lon: 139 } } }));
  expect(mockMap.animateCamera.mock.lastCall[0]).toEqual({
    center: { latitude: 35, longitude: 139 },
  });
});

test('limits the zoom by level on Android, and by camera distance on iOS', () => {
  render(buildMap());
  const { minZoomLevel, maxZoomLevel, cameraZoomRange } = getProps('MapView');
  // At zoom 12 and latitude 35.6, one dp is 31.04 m.
  const distanceM = 1.866 * 31.04 * Dimensions.get('window').height;
  expect({ minZoomLevel, maxZoomLevel, cameraZoomRange }).toEqual(
    Platform.select({
      android: { minZoomLevel: 12, maxZoomLevel: 20 },
      ios: {
        cameraZoomRange: {
          minCenterCoordinateDistance: expect.closeTo(distanceM / 2 ** 8, 0),
          maxCenterCoordinateDistance: expect.closeTo(distanceM, -1),
        },
      },
    }),
  );
});

test.each([
  ['20 m from a point opens it', 0.00018, [['summit']]],
  ['200 m from a point opens nothing', 0.0018, []],
])('a tap on the position dot %s', (_description, latitudeOffset, expectedCalls) => {
  const position = { ...POSITION, lat: POINT.lat + latitudeOffset };
  render(buildMap({ markers: [{ ...SUMMIT, id: 'beacon', zIndex: 1 }, SUMMIT, position] }));
  listProps('Marker')[2].onPress();
  expect(HANDLERS.onMarkerPress.mock.calls).toEqual(expectedCalls);
});

test('a recreated map gets new overlays, and the camera request unless the user has moved', () => {
  const listOverlays = () => ['Polyline', 'Circle'].map((type) => screen.UNSAFE_getByType(type));
  const reportMapReady = () => act(() => getProps('MapView').onMapReady());
  render(buildMap());
  layOutMap();
  reportMapReady();
  const previousOverlays = listOverlays();

  reportMapReady();
  expect(listOverlays().some((overlay) => previousOverlays.includes(overlay))).toBe(false);
  expect(mockMap.animateToRegion).toHaveBeenCalledTimes(2);

  const region = { latitude: 35, longitude: 139, longitudeDelta: 0.01 };
  getProps('MapView').onRegionChangeComplete(region, { isGesture: true });
  reportMapReady();
  expect(mockMap.animateToRegion).toHaveBeenCalledTimes(2);
});

test('reports the camera and a pan', () => {
  render(buildMap());
  layOutMap();
  getProps('MapView').onRegionChangeComplete({
    latitude: 35.6,
    longitude: 139.2,
    longitudeDelta: 720 / 2 ** 14,
  });
  getProps('MapView').onPanDrag();

  expect(HANDLERS.onCameraChange).toHaveBeenCalledWith({ center: POINT, zoom: 14 });
  expect(HANDLERS.onUserPan).toHaveBeenCalledTimes(1);
});
