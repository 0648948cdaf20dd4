/** Generates a small, valid content directory that a test can override file by file. */
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { onTestFinished } from 'vitest';

import { buildPack } from '..';
import { BEACON_UUID, generatePng, generateWav } from '../../../dev/pack-server';
import { InvalidContentError, formatProblem } from '../problems';

export const CONTENT_FILES = {
  'park.csv': 'name,nameEn\nこだま高原,Kodama Highlands\n',
  'areas.csv':
    'id,name,description,coverPhotoId,routeFilePath,durationMin\npond,池めぐり,池をまわります。,表紙,routes/pond.geojson,30\n',
  'points.csv':
    'id,areaId,title,body,lat,lon,speciesIds\nthicket,pond,やぶ,耳をすませましょう。,36.105,138.3,uguisu、susuki\n',
  'species.csv':
    'id,kind,nameJa,nameKana,scientificName,family,seasonMonths,habitats,description,memo\n' +
    'uguisu,bird,ウグイス,うぐいす,Horornis diphone,ウグイス科,3-5,"森林,やぶ",やぶで鳴きます。,staff only\n' +
    'susuki,plant,ススキ,すすき,Miscanthus sinensis,イネ科,9,草原,秋の七草です。,\n',
  'photos.csv':
    'id,filePath,credit,speciesId\n表紙,photos/池.png,管理事務所,\nuguisu-1,photos/uguisu.png,管理事務所,uguisu\n',
  'calls.csv': 'id,speciesId,filePath,label\n',
  'beacons.csv': `id,uuid,major,minor,areaId,lat,lon,messageId\npond-1,${BEACON_UUID.toUpperCase()},0,2,pond,36.105,138.3,listen\n`,
  'messages.csv':
    'id,title,body,targetType,targetId\nlisten,ウグイス,近くにいます。,species,uguisu\n',
  'survey.csv':
    'id,type,label,options,initialValue,required\npurpose,multi,目的,登山、散策|写真,登山、散策,TRUE\nscore,rating,満足度,,3,FALSE\n',
  'routes/pond.geojson': '{"type":"LineString","coordinates":[[138.3,36.1],[138.3,36.109]]}',
  'photos/池.png': generatePng('pond', 40, 30),
  'photos/uguisu.png': generatePng('uguisu', 30, 40),
  'calls/song.wav': generateWav('song', 1.5),
};

export const CALLS_TABLE = `${CONTENT_FILES['calls.csv']}song,uguisu,calls/song.wav,さえずり\n`;

export async function writeFiles(directory, files) {
  for (const [path, data] of Object.entries(files)) {
    if (data === undefined) continue;
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), data);
  }
}

/** An override of `undefined` omits the file. */
export async function createBuildOptions(fileOverrides = {}) {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'pack-builder-'));
  onTestFinished(() => rm(rootDirectory, { recursive: true }));
  const contentDirectory = join(rootDirectory, 'content');
  await writeFiles(contentDirectory, { ...CONTENT_FILES, ...fileOverrides });
  return {
    contentDirectory,
    outputDirectory: join(rootDirectory, 'pack'),
    cacheDirectory: join(rootDirectory, 'cache'),
  };
}

export function replaceInFile(path, searchText, replacementText) {
  return { [path]: CONTENT_FILES[path].replace(searchText, replacementText) };
}

export async function collectProblemMessages(options, severity = 'error') {
  const problems = await buildPack(options).then(
    ({ warnings }) => warnings,
    (error) => {
      if (!(error instanceof InvalidContentError)) throw error;
      return error.problems;
    },
  );
  return problems.filter((problem) => problem.severity === severity).map(formatProblem);
}

/** The hash of the whole pack that the fixture gives with `fileOverrides`. */
export async function computePackHash(fileOverrides) {
  return (await buildPack(await createBuildOptions(fileOverrides))).manifest.sha256;
}
