/** The columns of each table. Numeric limits come from the pack schema. */
import { packContentSchema } from '@yamabiko/schema';

import {
  booleanCell,
  type CellType,
  defineKeywordCell,
  defineNumberCell,
  idCell,
  idListCell,
  INVALID_CELL,
  listCell,
  makeOptional,
  monthsCell,
  optionsCell,
  textCell,
  uuidCell,
} from './cellTypes';

const areaFields = packContentSchema.shape.areas.element.shape;
const pointFields = packContentSchema.shape.points.element.shape;
const speciesFields = packContentSchema.shape.species.element.shape;
const photoFields = packContentSchema.shape.photos.element.shape;
const beaconFields = packContentSchema.shape.beacons.element.shape;
const messageFields = packContentSchema.shape.messages.element.shape;

export const SWAPPED_COORDINATES_HINT = 'latitude and longitude appear to be swapped';

const MINUTES_UNIT = /(分|min)$/i;

const optionalTextCell = makeOptional(textCell);
const longitudeCell = defineNumberCell(
  pointFields.lon,
  'a longitude in decimal degrees from -180 to 180',
);
const latitudeCell: CellType<number> = {
  ...defineNumberCell(pointFields.lat, 'a latitude in decimal degrees from -90 to 90'),
  findHint: (text, { lon = '' }) =>
    longitudeCell.parse(text) !== INVALID_CELL && latitudeCell.parse(lon) !== INVALID_CELL
      ? SWAPPED_COORDINATES_HINT
      : undefined,
};

export const TABLE_COLUMNS = {
  park: {
    name: textCell,
    nameEn: optionalTextCell,
    notice: optionalTextCell,
    noticeEn: optionalTextCell,
    mapAttribution: optionalTextCell,
    mapAttributionEn: optionalTextCell,
  },
  habitats: { name: textCell, nameEn: optionalTextCell },
  areas: {
    id: idCell,
    name: textCell,
    nameEn: optionalTextCell,
    description: textCell,
    descriptionEn: optionalTextCell,
    coverPhotoId: idCell,
    routeFilePath: textCell,
    durationMin: defineNumberCell(
      areaFields.durationMin,
      'minutes as a positive integer',
      MINUTES_UNIT,
    ),
    sortOrder: makeOptional(defineNumberCell(areaFields.sortOrder, 'an integer')),
  },
  points: {
    id: idCell,
    areaId: idCell,
    title: textCell,
    titleEn: optionalTextCell,
    body: textCell,
    bodyEn: optionalTextCell,
    lat: latitudeCell,
    lon: longitudeCell,
    photoId: makeOptional(idCell),
    speciesIds: makeOptional(idListCell),
  },
  species: {
    id: idCell,
    kind: defineKeywordCell([
      ['bird', ['bird', '鳥', '野鳥', '鳥類']],
      ['plant', ['plant', '植物']],
    ]),
    nameJa: textCell,
    nameKana: textCell,
    nameEn: optionalTextCell,
    scientificName: textCell,
    family: textCell,
    familyEn: optionalTextCell,
    sizeCm: makeOptional(
      defineNumberCell(speciesFields.sizeCm, 'centimetres as a positive number', /cm$/i),
    ),
    seasonMonths: monthsCell,
    habitats: listCell,
    areaIds: makeOptional(idListCell),
    description: textCell,
    descriptionEn: optionalTextCell,
    externalTaxonId: makeOptional(defineNumberCell(speciesFields.externalTaxonId, 'an integer')),
  },
  photos: {
    id: idCell,
    filePath: textCell,
    credit: textCell,
    creditEn: optionalTextCell,
    speciesId: makeOptional(idCell),
    takenMonth: makeOptional(
      defineNumberCell(photoFields.takenMonth, 'a month from 1 to 12', /月$/),
    ),
    remoteUrl: optionalTextCell,
  },
  calls: {
    id: idCell,
    speciesId: idCell,
    filePath: textCell,
    label: textCell,
    labelEn: optionalTextCell,
    credit: optionalTextCell,
    creditEn: optionalTextCell,
  },
  beacons: {
    id: idCell,
    uuid: uuidCell,
    major: defineNumberCell(beaconFields.major, 'an integer from 0 to 65535'),
    minor: defineNumberCell(beaconFields.minor, 'an integer from 0 to 65535'),
    areaId: idCell,
    lat: latitudeCell,
    lon: longitudeCell,
    messageId: idCell,
    triggerRssi: makeOptional(
      defineNumberCell(beaconFields.triggerRssi, 'an integer from -127 to -1', /dBm$/i),
    ),
    fallbackRadiusM: makeOptional(
      defineNumberCell(beaconFields.fallbackRadiusM, 'metres as a number of at least 0', /m$/),
    ),
  },
  messages: {
    id: idCell,
    title: textCell,
    titleEn: optionalTextCell,
    body: textCell,
    bodyEn: optionalTextCell,
    targetType: defineKeywordCell([
      ['poi', ['poi', 'point', '地点']],
      ['species', ['species', '種']],
    ]),
    targetId: idCell,
    cooldownMin: makeOptional(
      defineNumberCell(messageFields.cooldownMin, 'minutes as a positive integer', MINUTES_UNIT),
    ),
  },
  survey: {
    id: idCell,
    type: defineKeywordCell([
      ['single', ['single', '単一選択']],
      ['multi', ['multi', 'multiple', '複数選択']],
      ['rating', ['rating', '評価']],
      ['text', ['text', '自由記述']],
    ]),
    label: textCell,
    labelEn: optionalTextCell,
    options: makeOptional(optionsCell),
    optionsEn: makeOptional(optionsCell),
    initialValue: optionalTextCell,
    required: booleanCell,
  },
};

export type TableName = keyof typeof TABLE_COLUMNS;

export const TABLE_NAMES = Object.keys(TABLE_COLUMNS) as TableName[];
export const OPTIONAL_TABLE_NAMES: readonly TableName[] = ['habitats', 'beacons', 'messages'];
