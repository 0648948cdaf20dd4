/** The fixed pack's routes, points and beacon guidance. The park is fictional. */
import {
  type Area,
  type Beacon,
  type BeaconMessage,
  buildRouteFields,
  computeMetersPerLongitudeDegree,
  type Coordinate,
  METERS_PER_LATITUDE_DEGREE,
  type PointOfInterest,
  type RouteFields,
} from '@yamabiko/schema';

import { buildArea, buildBeacon, buildMessage, buildPoint } from './recordFactories';

type VertexOffset = [eastM: number, northM: number, elevationM?: number];

const ORIGIN = { lat: 36.1, lon: 138.3 };
const METERS_PER_LONGITUDE_DEGREE = computeMetersPerLongitudeDegree(ORIGIN.lat);

const POND_LOOP: VertexOffset[] = [
  [0, 0, 1200],
  [110, 20, 1202],
  [195, 85, 1206],
  [220, 170, 1212],
  [185, 260, 1220],
  [100, 320, 1228],
  [0, 340, 1232],
  [-105, 315, 1227],
  [-190, 255, 1219],
  [-215, 165, 1211],
  [-185, 80, 1205],
  [-105, 20, 1201],
  [0, 0, 1200],
];
const SUMMIT_ASCENT: VertexOffset[] = [
  [800, 600, 1250],
  [950, 800, 1295],
  [900, 1040, 1345],
  [1100, 1190, 1400],
  [1120, 1440, 1460],
  [1320, 1590, 1515],
  [1400, 1830, 1570],
];
const MEADOW_WALK: VertexOffset[] = [
  [-900, -500],
  [-1090, -560],
  [-1250, -680],
  [-1450, -700],
  [-1620, -805],
];

function buildCoordinate(eastM: number, northM: number): Coordinate {
  return {
    lat: Number((ORIGIN.lat + northM / METERS_PER_LATITUDE_DEGREE).toFixed(6)),
    lon: Number((ORIGIN.lon + eastM / METERS_PER_LONGITUDE_DEGREE).toFixed(6)),
  };
}

function buildRoute(offsets: VertexOffset[]): RouteFields {
  return buildRouteFields(
    offsets.map(([eastM, northM, elevationM]) => ({
      ...buildCoordinate(eastM, northM),
      elevationM,
    })),
  );
}

export const FIXED_AREAS: Area[] = [
  buildArea({
    id: 'pond-loop',
    name: '池めぐりコース',
    nameEn: 'Pond Loop',
    description: '木道と林の道をつないで、池をひとまわりします。',
    descriptionEn: 'An easy circuit of the pond on boardwalks and woodland paths.',
    coverPhotoId: 'pond-loop-cover',
    ...buildRoute(POND_LOOP),
    durationMin: 30,
    hasBeacons: true,
    sortOrder: 1,
  }),
  buildArea({
    id: 'summit-trail',
    name: '山頂コース',
    nameEn: 'Summit Trail',
    description: '沢沿いの森を登り、山頂から同じ道を戻ります。',
    descriptionEn: 'Climb beside a stream to the summit, and return the same way.',
    coverPhotoId: 'summit-trail-cover',
    ...buildRoute([...SUMMIT_ASCENT, ...SUMMIT_ASCENT.slice(0, -1).reverse()]),
    durationMin: 110,
    hasBeacons: true,
    sortOrder: 2,
  }),
  buildArea({
    id: 'meadow-walk',
    name: '草原の散歩道',
    nameEn: 'Meadow Walk',
    description: '草原を横切ってバス停へ向かう、片道のコースです。',
    descriptionEn: 'A one-way walk across open grassland to the bus stop.',
    coverPhotoId: 'meadow-walk-cover',
    ...buildRoute(MEADOW_WALK),
    durationMin: 15,
    sortOrder: 3,
  }),
];

export const FIXED_POINTS: PointOfInterest[] = [
  buildPoint({
    id: 'iris-boardwalk',
    areaId: 'pond-loop',
    title: 'カキツバタの木道',
    titleEn: 'Iris Boardwalk',
    body: '初夏には木道の両側が紫色に染まります。',
    bodyEn: 'Purple flowers line both sides of the boardwalk in early summer.',
    ...buildCoordinate(195, 85),
    photoId: 'iris-boardwalk-1',
    speciesIds: ['kakitsubata'],
  }),
  buildPoint({
    id: 'bamboo-thicket',
    areaId: 'pond-loop',
    title: 'ササやぶの小道',
    titleEn: 'Bamboo Thicket',
    body: '立ち止まって、やぶの中の声に耳をすませてみましょう。',
    bodyEn: 'Stand still for a moment and listen to the birds in the undergrowth.',
    ...buildCoordinate(0, 340),
    photoId: 'bamboo-thicket-1',
    speciesIds: ['uguisu', 'yamagara'],
  }),
  buildPoint({
    id: 'rest-shelter',
    areaId: 'pond-loop',
    title: 'あずまや',
    titleEn: 'Rest Shelter',
    body: '池をながめながら休めるベンチがあります。',
    bodyEn: 'Covered benches look out over the pond.',
    ...buildCoordinate(-215, 165),
  }),
  buildPoint({
    id: 'summit-lookout',
    areaId: 'summit-trail',
    title: '山頂展望台',
    titleEn: 'Summit Lookout',
    body: '晴れた日には池と草原を見わたせます。',
    bodyEn: 'On a clear day you can see both the pond and the meadow.',
    ...buildCoordinate(1400, 1830),
    speciesIds: ['oruri'],
  }),
  buildPoint({
    id: 'silver-grass-field',
    areaId: 'meadow-walk',
    title: 'ススキの原',
    titleEn: 'Silver Grass Field',
    body: '秋の夕方には、穂が金色に光ります。',
    bodyEn: 'The plumes turn gold on autumn evenings.',
    ...buildCoordinate(-1250, -680),
    speciesIds: ['susuki', 'tsugumi'],
  }),
];

export const FIXED_BEACONS: Beacon[] = [
  buildBeacon({
    id: 'pond-1',
    areaId: 'pond-loop',
    minor: 1,
    ...buildCoordinate(161, 59),
    messageId: 'boardwalk-ahead',
  }),
  buildBeacon({
    id: 'pond-2',
    areaId: 'pond-loop',
    minor: 2,
    ...buildCoordinate(100, 320),
    messageId: 'uguisu-nearby',
  }),
  // 20 m from pond-2, so the two cluster when the map shows the whole route.
  buildBeacon({
    id: 'pond-3',
    areaId: 'pond-loop',
    minor: 3,
    ...buildCoordinate(80, 324),
    messageId: 'yamagara-nearby',
  }),
  buildBeacon({
    id: 'summit-1',
    areaId: 'summit-trail',
    major: 2,
    minor: 1,
    ...buildCoordinate(900, 1040),
    messageId: 'oruri-nearby',
  }),
  buildBeacon({
    id: 'summit-2',
    areaId: 'summit-trail',
    major: 2,
    minor: 2,
    ...buildCoordinate(1320, 1590),
    messageId: 'summit-ahead',
  }),
];

export const FIXED_MESSAGES: BeaconMessage[] = [
  buildMessage({
    id: 'boardwalk-ahead',
    title: 'この先は木道です',
    titleEn: 'Boardwalk ahead',
    body: '分かれ道を左へ進みます。雨の日は足もとにご注意ください。',
    bodyEn: 'Keep left at the fork. The boards are slippery after rain.',
    targetId: 'iris-boardwalk',
  }),
  buildMessage({
    id: 'uguisu-nearby',
    title: 'ウグイスの声を聞いてみよう',
    titleEn: 'Listen for the bush warbler',
    body: 'この先のササやぶで、よくさえずっています。',
    bodyEn: 'One often sings in the bamboo grass just ahead.',
    targetType: 'species',
    targetId: 'uguisu',
  }),
  buildMessage({
    id: 'yamagara-nearby',
    title: 'コツコツという音の正体は？',
    titleEn: 'Hear that tapping?',
    body: '頭上の枝で、ヤマガラが木の実を割っているかもしれません。',
    bodyEn: 'A Varied Tit may be opening a nut overhead.',
    targetType: 'species',
    targetId: 'yamagara',
  }),
  buildMessage({
    id: 'oruri-nearby',
    title: '青い鳥を探そう',
    titleEn: 'Look for a flash of blue',
    body: '沢沿いの高い枝は、オオルリのお気に入りの場所です。',
    bodyEn: 'Flycatchers sing from the highest branches by the stream.',
    targetType: 'species',
    targetId: 'oruri',
  }),
  buildMessage({
    id: 'summit-ahead',
    title: 'まもなく山頂です',
    titleEn: 'Almost at the summit',
    body: '展望台まであと250mです。',
    bodyEn: 'The lookout is 250 m ahead.',
    targetId: 'summit-lookout',
    cooldownMin: 120,
  }),
];
