/** The columns of each table. Numeric limits come from the pack schema. */
import { packContentSchema } from '@yamabiko/schema';

import {
  defineKeywordCell,
  defineNumberCell,
  defineUuidCell,
  listCell,
  makeOptional,
  monthsCell,
  optionsCell,
  textCell,
} from './cellTypes';

const areaFields = packContentSchema.shape.areas.element.shape;
const pointFields = packContentSchema.shape.points.element.shape;
const speciesFields = packContentSchema.shape.species.element.shape;
const photoFields = packContentSchema.shape.photos.element.shape;
const beaconFields = packContentSchema.shape.beacons.element.shape;
const messageFields = packContentSchema.shape.messages.element.shape;

const optionalTextCell = makeOptional(textCell);
const latitudeCell = defineNumberCell(
  pointFields.lat,
  'a latitude in decimal degrees from -90 to 90',
);
const longitudeCell = defineNumberCell(
  pointFields.lon,
  'a longitude in decimal degrees from -180 to 180',
);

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
    id: textCell,
    name: textCell,
    nameEn: optionalTextCell,
    description: textCell,
    descriptionEn: optionalTextCell,
    coverPhotoId: textCell,
    routeFilePath: textCell,
    durationMin: defineNumberCell(areaFields.durationMin, 'minutes as a positive integer'),
    sortOrder: makeOptional(defineNumberCell(areaFields.sortOrder, 'an integer')),
  },
  points: {
    id: textCell,
    areaId: textCell,
    title: textCell,
    titleEn: optionalTextCell,
    body: textCell,
    bodyEn: optionalTextCell,
    lat: latitudeCell,
    lon: longitudeCell,
    photoId: optionalTextCell,
    speciesIds: makeOptional(listCell),
  },
  species: {
    id: textCell,
    kind: defineKeywordCell({ bird: 'bird', plant: 'plant' }),
    nameJa: textCell,
    nameKana: textCell,
    nameEn: optionalTextCell,
    scientificName: textCell,
    family: textCell,
    familyEn: optionalTextCell,
    sizeCm: makeOptional(
      defineNumberCell(speciesFields.sizeCm, 'centimetres as a positive number'),
    ),
    seasonMonths: monthsCell,
    habitats: listCell,
    areaIds: makeOptional(listCell),
    description: textCell,
    descriptionEn: optionalTextCell,
    externalTaxonId: makeOptional(defineNumberCell(speciesFields.externalTaxonId, 'an integer')),
  },
  photos: {
    id: textCell,
    filePath: textCell,
    credit: textCell,
    creditEn: optionalTextCell,
    speciesId: optionalTextCell,
    takenMonth: makeOptional(defineNumberCell(photoFields.takenMonth, 'a month from 1 to 12')),
    remoteUrl: optionalTextCell,
  },
  calls: {
    id: textCell,
    speciesId: textCell,
    filePath: textCell,
    label: textCell,
    labelEn: optionalTextCell,
    credit: optionalTextCell,
    creditEn: optionalTextCell,
  },
  beacons: {
    id: textCell,
    uuid: defineUuidCell(beaconFields.uuid),
    major: defineNumberCell(beaconFields.major, 'an integer from 0 to 65535'),
    minor: defineNumberCell(beaconFields.minor, 'an integer from 0 to 65535'),
    areaId: textCell,
    lat: latitudeCell,
    lon: longitudeCell,
    messageId: textCell,
    triggerRssi: makeOptional(
      defineNumberCell(beaconFields.triggerRssi, 'an integer from -127 to -1'),
    ),
    fallbackRadiusM: makeOptional(
      defineNumberCell(beaconFields.fallbackRadiusM, 'metres as a number of at least 0'),
    ),
  },
  messages: {
    id: textCell,
    title: textCell,
    titleEn: optionalTextCell,
    body: textCell,
    bodyEn: optionalTextCell,
    targetType: defineKeywordCell({ poi: 'poi', species: 'species' }),
    targetId: textCell,
    cooldownMin: makeOptional(
      defineNumberCell(messageFields.cooldownMin, 'minutes as a positive integer'),
    ),
  },
  survey: {
    id: textCell,
    type: defineKeywordCell({ single: 'single', multi: 'multi', rating: 'rating', text: 'text' }),
    label: textCell,
    labelEn: optionalTextCell,
    options: makeOptional(optionsCell),
    optionsEn: makeOptional(optionsCell),
    initialValue: optionalTextCell,
    required: defineKeywordCell({ true: true, false: false }),
  },
};

export type TableName = keyof typeof TABLE_COLUMNS;

export const TABLE_NAMES = Object.keys(TABLE_COLUMNS) as TableName[];
export const OPTIONAL_TABLE_NAMES: readonly TableName[] = ['habitats', 'beacons', 'messages'];
