/** Valid pack records. Media paths and `nameRomaji` derive from the overridden values. */
import {
  type Area,
  type Beacon,
  type BeaconMessage,
  buildRouteFields,
  type Call,
  DEFAULT_COOLDOWN_MIN,
  DEFAULT_TRIGGER_RSSI,
  type Photo,
  type PointOfInterest,
  romanizeReading,
  type Species,
  type SurveyItem,
} from '@yamabiko/schema';

export const BEACON_UUID = '5f2c8a14-6b7d-4e39-a0c5-3d91e7b24f68';

const ROUTE_START = { lat: 36.1, lon: 138.3 };
const ROUTE_END = { lat: 36.109, lon: 138.301 };

export function buildSpecies(overrides: Partial<Species> = {}): Species {
  const species: Species = {
    id: 'species-1',
    kind: 'bird',
    nameJa: 'メジロ',
    nameKana: 'めじろ',
    scientificName: 'Zosterops japonicus',
    family: 'メジロ科',
    seasonMonths: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
    habitats: ['森林'],
    areaIds: [],
    description: '目のまわりの白い輪が目立つ、黄緑色の小鳥です。',
    photoIds: [],
    callIds: [],
    ...overrides,
  };
  return { nameRomaji: romanizeReading(species.nameKana), ...species };
}

export function buildArea(overrides: Partial<Area> = {}): Area {
  return {
    id: 'area-1',
    name: '森の小道',
    description: '木かげの続く、ゆるやかな道です。',
    coverPhotoId: 'photo-1',
    ...buildRouteFields([ROUTE_START, ROUTE_END]),
    durationMin: 20,
    hasBeacons: false,
    sortOrder: 1,
    ...overrides,
  };
}

export function buildPoint(overrides: Partial<PointOfInterest> = {}): PointOfInterest {
  return {
    id: 'point-1',
    areaId: 'area-1',
    title: '案内板',
    body: 'コースの全体図があります。',
    ...ROUTE_START,
    speciesIds: [],
    ...overrides,
  };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const { id = 'photo-1' } = overrides;
  return {
    id,
    localPath: `photos/${id}.png`,
    thumbnailPath: `photos/${id}-thumbnail.png`,
    widthPx: 160,
    heightPx: 120,
    remoteUrl: '',
    credit: 'ビジターセンター',
    creditEn: 'Visitor Center',
    ...overrides,
  };
}

export function buildCall(overrides: Partial<Call> = {}): Call {
  const { id = 'call-1' } = overrides;
  return {
    id,
    speciesId: 'species-1',
    label: 'さえずり',
    localPath: `calls/${id}.wav`,
    durationSec: 6,
    ...overrides,
  };
}

export function buildBeacon(overrides: Partial<Beacon> = {}): Beacon {
  return {
    id: 'beacon-1',
    uuid: BEACON_UUID,
    major: 1,
    minor: 1,
    areaId: 'area-1',
    ...ROUTE_START,
    triggerRssi: DEFAULT_TRIGGER_RSSI,
    messageId: 'message-1',
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<BeaconMessage> = {}): BeaconMessage {
  return {
    id: 'message-1',
    title: 'まもなく案内板です',
    body: 'この先の道を確かめましょう。',
    targetType: 'poi',
    targetId: 'point-1',
    cooldownMin: DEFAULT_COOLDOWN_MIN,
    ...overrides,
  };
}

export function buildSurveyItem(overrides: Partial<SurveyItem> = {}): SurveyItem {
  return {
    id: 'item-1',
    type: 'text',
    label: 'ご意見',
    options: [],
    initialValue: null,
    required: false,
    ...overrides,
  };
}
