import { useFocusEffect } from '@react-navigation/native';
import { type Area, parseRouteVertices } from '@yamabiko/schema';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CameraRequest, MapMarker } from '@/adapters';
import { Button, Card, Screen, StatusLine } from '@/components/ui';
import { useAppServices } from '@/context';
import { GuidanceHistoryList, GuidanceStatusBar } from '@/features/beacons/ui';
import type { PackCatalog } from '@/features/content-pack';
import { useCatalog } from '@/features/content-pack/ui';
import { StartWalkButton, useCurrentWalk } from '@/features/walk/ui';
import { localizeField, useLanguage } from '@/i18n';
import type { MapsScreenProps } from '@/navigation/routes';
import { useDesignTokens } from '@/theme';

import { MAP_STRINGS } from '../strings';

export function AreaMapScreen({ route }: MapsScreenProps<'AreaMap'>): ReactElement {
  const language = useLanguage();
  const catalog = useCatalog();
  const area = catalog?.getArea(route.params.areaId);
  return (
    <Screen title={area ? localizeField(area, 'name', language) : ''} hasBackButton>
      {catalog && area && <AreaMap catalog={catalog} area={area} />}
    </Screen>
  );
}

function AreaMap({ catalog, area }: { catalog: PackCatalog; area: Area }): ReactElement {
  const { components, location, walks } = useAppServices();
  const { fix, isAvailable } = useStore(location.store);
  const { colors } = useDesignTokens();
  const language = useLanguage();
  const strings = MAP_STRINGS[language];
  const walk = useCurrentWalk();
  useFocusEffect(location.acquirePosition);

  const coordinates = useMemo(() => parseRouteVertices(area.routeGeoJson), [area]);
  const cameraRequest = useMemo(
    (): CameraRequest => ({ type: 'fitBounds', bounds: area.bbox }),
    [area],
  );
  const tiles = useMemo(
    () =>
      catalog.park.tiles
        ? { ...catalog.park.tiles, directoryPath: catalog.getStorePath('tiles') }
        : null,
    [catalog],
  );
  const markerColors = { borderColor: colors.onAction, labelColor: colors.onAction };
  const markers = catalog.listAreaPoints(area.id).map((point, index): MapMarker => ({
    ...markerColors,
    id: point.id,
    lat: point.lat,
    lon: point.lon,
    label: String(index + 1),
    accessibilityLabel: localizeField(point, 'title', language),
    diameterDp: 30,
    fillColor: colors.actionBackground,
    zIndex: 1,
  }));
  if (fix) {
    markers.push({
      ...markerColors,
      ...fix,
      id: 'position',
      label: '',
      accessibilityLabel: strings.yourPosition,
      diameterDp: 20,
      fillColor: colors.information,
      zIndex: 2,
    });
  }

  return (
    <>
      {!isAvailable && (
        <StatusLine tone="warning" icon="location-outline" message={strings.locationOff} />
      )}
      <GuidanceStatusBar area={area} />
      <View style={styles.map}>
        <components.MapRenderer
          scene={{
            tiles,
            backgroundColor: colors.blankMapBackground,
            lines: [{ id: 'route', coordinates, color: colors.actionBackground, widthDp: 5 }],
            markers,
            accuracyCircle: null,
            cameraRequest,
            bottomInsetDp: 0,
          }}
          onMarkerPress={() => undefined}
        />
      </View>
      <Card>
        {walk?.areaId === area.id ? (
          <>
            <Button variant="destructiveOutlined" label={strings.stop} onPress={walks.endWalk} />
            <GuidanceHistoryList walkId={walk.id} />
          </>
        ) : (
          <StartWalkButton areaId={area.id} />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
