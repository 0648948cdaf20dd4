import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { buildPack } from '@yamabiko/pack-builder';
import { computeDistanceM, parseRouteVertices } from '@yamabiko/schema';
import Papa from 'papaparse';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { NOTE_TABLES } from '../calls/generateCalls';
import { formatRouteFiles } from '../routes/formatRouteFiles';
import { GENERATOR_DIRECTORY, SAMPLE_CONTENT_DIRECTORY } from '../samplePaths';

const COLD_BUILD_TIMEOUT_MS = 400_000;
const outputDirectory = mkdtempSync(join(tmpdir(), 'yamabiko-sample-'));
let result;
let content;

const readContentFile = (filePath) =>
  readFileSync(join(SAMPLE_CONTENT_DIRECTORY, filePath), 'utf8');
const filterByArea = (records, area) => records.filter(({ areaId }) => areaId === area.id);
const filterByKind = (kind) => content.species.filter((species) => species.kind === kind);
const getRoute = (areaId) =>
  parseRouteVertices(content.areas.find(({ id }) => id === areaId).routeGeoJson);
const findVertexIndex = (record) =>
  getRoute(record.areaId).findIndex((vertex) => computeDistanceM(vertex, record) < 25);

beforeAll(async () => {
  // Vitest wraps each import in a getter, which slows the per-pixel loops, so the CLI generates.
  await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    join(GENERATOR_DIRECTORY, 'cli.ts'),
    '--output',
    outputDirectory,
  ]);
  result = await buildPack({ contentDirectory: SAMPLE_CONTENT_DIRECTORY, outputDirectory });
  content = result.content;
}, COLD_BUILD_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('pack', () => {
  it('builds without warnings and is under 25 MB', () => {
    expect(result.warnings).toEqual([]);
    expect(result.manifest.sizeMb).toBeLessThan(25);
  });

  it('is unchanged by a second build', () => {
    expect(result).toMatchObject({ status: 'unchanged', manifest: { version: 1 } });
  });

  it('has a base map and a notice that it is not for navigation', () => {
    expect(content.park.tiles).toMatchObject({ extension: 'jpg', minZoom: 13, maxZoom: 18 });
    expect(content.park.noticeEn).toContain('schematic and not for navigation');
  });
});

describe('tables', () => {
  it.each(readdirSync(SAMPLE_CONTENT_DIRECTORY).filter((name) => name.endsWith('.csv')))(
    '%s has a BOM and English for every Japanese text',
    (fileName) => {
      const text = readContentFile(fileName);
      const { data, meta } = Papa.parse(text, { header: true, skipEmptyLines: true });
      const englishColumns = meta.fields.filter((name) => name.endsWith('En'));
      expect(text[0]).toBe('\uFEFF');
      expect(
        data.filter((row) => englishColumns.some((name) => row[name.slice(0, -2)] && !row[name])),
      ).toEqual([]);
    },
  );

  it('writes months in a form that Excel does not convert to a date', () => {
    const { data } = Papa.parse(readContentFile('species.csv'), {
      header: true,
      skipEmptyLines: true,
    });
    for (const row of data) expect(row.seasonMonths).toMatch(/^\d+月〜\d+月$/);
  });
});

describe('species', () => {
  it.each([
    ['bird', 20],
    ['plant', 24],
  ])('of kind %s number %i, with at least 3 in every month', (kind, expectedCount) => {
    expect(filterByKind(kind)).toHaveLength(expectedCount);
    for (let month = 1; month <= 12; month++) {
      const inSeason = filterByKind(kind).filter((species) => species.seasonMonths.includes(month));
      expect(inSeason.length, `month ${month}`).toBeGreaterThanOrEqual(3);
    }
  });

  it('have two calls for each bird, and every note table is used', () => {
    for (const bird of filterByKind('bird')) expect(bird.callIds, bird.id).toHaveLength(2);
    expect(content.calls.map(({ id }) => id).sort()).toEqual(Object.keys(NOTE_TABLES).sort());
  });

  it('list the area of every point that links to them', () => {
    for (const point of content.points) {
      const linkedSpecies = content.species.filter(({ id }) => point.speciesIds.includes(id));
      expect(linkedSpecies, point.id).not.toEqual([]);
      for (const species of linkedSpecies)
        expect(species.areaIds, species.id).toContain(point.areaId);
    }
  });
});

describe('areas', () => {
  it('number five, and only the last has no beacons', () => {
    expect(content.areas.map((area) => area.hasBeacons)).toEqual([true, true, true, true, false]);
  });

  it('have 4 to 7 points on the route, numbered in walking order', () => {
    for (const area of content.areas) {
      const vertexIndices = filterByArea(content.points, area).map(findVertexIndex);
      expect([4, 5, 6, 7]).toContain(vertexIndices.length);
      expect(vertexIndices, area.id).not.toContain(-1);
      expect(vertexIndices).toEqual(vertexIndices.toSorted((first, second) => first - second));
    }
  });

  it('have GPX files that match the route lines and the terrain', () => {
    for (const { filePath, gpx } of formatRouteFiles()) {
      expect(readContentFile(filePath), 'run writeRoutesCommand.ts').toBe(gpx);
    }
  });

  it('include an out-and-back route to the summit', () => {
    const route = getRoute('osanbe-summit');
    expect(route.at(-1)).toEqual(route[0]);
    expect(Math.max(...route.map(({ elevationM }) => elevationM))).toBeCloseTo(1126, 0);
  });
});

describe('beacons', () => {
  it('number 15, lie on their routes and are over 60 m from both ends', () => {
    expect(content.beacons).toHaveLength(15);
    for (const beacon of content.beacons) {
      const route = getRoute(beacon.areaId);
      expect(findVertexIndex(beacon), beacon.id).not.toBe(-1);
      expect(computeDistanceM(beacon, route[0]), beacon.id).toBeGreaterThan(60);
      expect(computeDistanceM(beacon, route.at(-1)), beacon.id).toBeGreaterThan(60);
    }
  });

  it('include neighbours within 80 m, which cluster on the map', () => {
    const spacingsM = content.beacons
      .slice(1)
      .map((beacon, index) => computeDistanceM(beacon, content.beacons[index]));
    expect(Math.min(...spacingsM)).toBeLessThan(80);
  });

  it('carry both kinds of message', () => {
    expect(new Set(content.messages.map(({ targetType }) => targetType))).toEqual(
      new Set(['poi', 'species']),
    );
  });

  it('start with the bush warbler on a first route of under 1 km', () => {
    const [area] = content.areas;
    const [beacon] = filterByArea(content.beacons, area).sort(
      (first, second) => findVertexIndex(first) - findVertexIndex(second),
    );
    expect(area.lengthKm).toBeLessThan(1);
    expect(content.messages.find(({ id }) => id === beacon.messageId)).toMatchObject({
      targetType: 'species',
      targetId: 'uguisu',
    });
  });
});

describe('questionnaire', () => {
  it('has seven items of all four types, and each required item has an initial value', () => {
    const requiredItems = content.survey.filter((item) => item.required);
    expect(content.survey).toHaveLength(7);
    expect(new Set(content.survey.map(({ type }) => type)).size).toBe(4);
    expect(requiredItems.map((item) => item.initialValue)).toEqual(['はじめて', ['散策'], 3]);
  });
});
