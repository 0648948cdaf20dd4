import { expect, test } from 'vitest';

import { findReferenceProblems, formatReferenceProblem, packContentSchema } from '..';
import { BEACON_UUID, FIXED_PACK_CONTENT } from '../../../dev/pack-server';

function overrideRecord(documentName, recordIndex, overrides) {
  const content = structuredClone(FIXED_PACK_CONTENT);
  Object.assign(content[documentName][recordIndex], overrides);
  return content;
}

test.each([
  ['areas', 0, 'coverPhotoId', 'unknown'],
  ['points', 0, 'areaId', 'unknown'],
  ['points', 0, 'photoId', 'unknown'],
  ['points', 0, 'speciesIds', ['uguisu', 'unknown']],
  ['species', 0, 'areaIds', ['unknown']],
  ['species', 0, 'photoIds', ['unknown']],
  ['species', 0, 'callIds', ['unknown']],
  ['calls', 0, 'speciesId', 'unknown'],
  ['beacons', 0, 'areaId', 'unknown'],
  ['beacons', 0, 'messageId', 'unknown'],
  ['beacons', 1, 'id', 'pond-1'],
  ['messages', 0, 'targetId', 'uguisu'],
  ['messages', 1, 'targetId', 'iris-boardwalk'],
  ['survey', 0, 'initialValue', 'First visit'],
  ['survey', 1, 'initialValue', '散策'],
  ['survey', 2, 'initialValue', 6],
  ['survey', 4, 'initialValue', 3],
  ['survey', 3, 'options', ['バス', 'バス', '車']],
  ['survey', 3, 'optionsEn', ['Bus']],
])('reports %s[%i].%s = %j', (documentName, recordIndex, field, value) => {
  const content = overrideRecord(documentName, recordIndex, { [field]: value });
  expect(findReferenceProblems(content)).toMatchObject([{ documentName, recordIndex, field }]);
});

test('beacon identities are equal whatever the case of their UUIDs', () => {
  const content = overrideRecord('beacons', 1, { uuid: BEACON_UUID.toUpperCase(), minor: 1 });
  expect(findReferenceProblems(content).map(formatReferenceProblem)).toEqual([
    `beacons[1].minor: expected a unique combination of uuid, major and minor, received "${BEACON_UUID}/1/1"`,
  ]);
});

test.each([
  '',
  'null',
  '{"type":"LineString","coordinates":[[138,36]]}',
  '{"type":"LineString","coordinates":[[36,138],[36,139]]}',
])('the schema rejects routeGeoJson %j', (routeGeoJson) => {
  expect(packContentSchema.safeParse(overrideRecord('areas', 0, { routeGeoJson })).success).toBe(
    false,
  );
});
