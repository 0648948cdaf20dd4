import { buildArea, buildSpecies, FIXED_PACK_CONTENT } from '../../../../dev/pack-server';
import { FakeDevice } from '../../../../test/fakes';

const [UGUISU, SHIJUKARA] = FIXED_PACK_CONTENT.species;
const FIELDS = { seenOn: '2027-05-15', area: FIXED_PACK_CONTENT.areas[0], note: '' };

async function startApp() {
  const device = new FakeDevice();
  return { device, ...(await device.completeSetup()) };
}

test('sightings are listed by seenOn, then by creation, newest first', async () => {
  const { sightings } = await startApp();
  await sightings.createSighting(UGUISU, { ...FIELDS, note: 'first' });
  await sightings.createSighting(SHIJUKARA, { ...FIELDS, note: 'second' });
  await sightings.createSighting(UGUISU, { ...FIELDS, seenOn: '2026-12-31', note: 'backdated' });
  const listNotes = async (query?) =>
    (await sightings.listSightings(query)).map(({ note }) => note);

  expect(await listNotes()).toEqual(['second', 'first', 'backdated']);
  expect(await listNotes({ limit: 1 })).toEqual(['second']);
  expect(await listNotes({ speciesId: 'uguisu' })).toEqual(['first', 'backdated']);
});

test('a species is seen until its last sighting is deleted', async () => {
  const { sightings } = await startApp();
  const firstId = await sightings.createSighting(UGUISU, FIELDS);
  const secondId = await sightings.createSighting(UGUISU, FIELDS);
  await Promise.all([sightings.deleteSighting(firstId), sightings.deleteSighting(firstId)]);
  expect(sightings.store.getState()).toEqual({
    sightingCount: 1,
    seenSpeciesIds: new Set(['uguisu']),
  });
  await sightings.deleteSighting(secondId);
  expect(sightings.store.getState()).toEqual({ sightingCount: 0, seenSpeciesIds: new Set() });
});

test('an update keeps the id and the creation time', async () => {
  const { device, sightings } = await startApp();
  const createdAtMs = device.clock.timeMs;
  const id = await sightings.createSighting(UGUISU, FIELDS);
  const updatedAtMs = (device.clock.timeMs += 1000);
  const fields = { seenOn: '2027-05-01', area: null, note: "'); DROP TABLE sightings; --" };
  await sightings.updateSighting(id, fields);
  await sightings.createSighting(SHIJUKARA, FIELDS);
  await sightings.createSighting(SHIJUKARA, FIELDS);

  expect(await sightings.getSighting(id)).toMatchObject({ ...fields, createdAtMs, updatedAtMs });
  expect(await sightings.listSpeciesIdsRecordedSince(updatedAtMs)).toEqual(['shijukara']);
});

test('invalid values and unknown ids are rejected', async () => {
  const { sightings } = await startApp();
  await expect(
    sightings.createSighting(UGUISU, { ...FIELDS, seenOn: '2027-05-16' }),
  ).rejects.toThrow('seenOn');
  await expect(
    sightings.createSighting(UGUISU, { ...FIELDS, note: 'a'.repeat(501) }),
  ).rejects.toThrow('note');
  await expect(sightings.updateSighting('unknown', FIELDS)).rejects.toThrow('"unknown"');
  expect(await sightings.listSightings()).toEqual([]);
});

test('sightings survive a pack update that removes their records, Delete content and a restart', async () => {
  const { device, contentPack, sightings } = await startApp();
  const species = buildSpecies({ nameEn: 'Warbling White-eye' });
  const area = buildArea({ nameEn: 'Forest Path', coverPhotoId: 'uguisu-1' });
  const content = {
    ...FIXED_PACK_CONTENT,
    species: [...FIXED_PACK_CONTENT.species, species],
    areas: [...FIXED_PACK_CONTENT.areas, area],
  };
  await device.packServer.publishPack({ version: 2, content });
  await contentPack.downloadPack();
  expect(contentPack.store.getState().catalog?.getSpecies(species.id)).toBeDefined();
  await sightings.createSighting(species, { ...FIELDS, area });
  const expected = [
    {
      species: {
        nameJa: 'メジロ',
        nameEn: 'Warbling White-eye',
        scientificName: 'Zosterops japonicus',
      },
      area: { name: '森の小道', nameEn: 'Forest Path' },
    },
  ];

  await device.packServer.publishPack({ version: 3 });
  await contentPack.downloadPack();
  expect(contentPack.store.getState().catalog?.getSpecies(species.id)).toBeUndefined();
  expect(await sightings.listSightings()).toMatchObject(expected);

  await contentPack.deletePack();
  const relaunched = await device.launchApp();
  expect(await relaunched.sightings.listSightings()).toMatchObject(expected);
  expect(relaunched.sightings.store.getState().sightingCount).toBe(1);
});

test('the installed pack supplies the current names', async () => {
  const { sightings } = await startApp();
  const id = await sightings.createSighting(
    { ...UGUISU, scientificName: 'Cettia diphone' },
    FIELDS,
  );
  expect((await sightings.getSighting(id))?.species.scientificName).toBe('Horornis diphone');
});

test('launch reads no row of the sightings table, and lists need no sort', async () => {
  const { device } = await startApp();
  const queryRows = jest.spyOn(device.database, 'queryRows');
  const listSightingQueries = () =>
    queryRows.mock.calls.filter(([sql]) => /FROM sightings/.test(sql));
  const { sightings } = await device.launchApp();
  expect(listSightingQueries()).toEqual([]);

  await sightings.listSightings({ limit: 50 });
  await sightings.listSightings({ speciesId: 'uguisu', limit: 5 });
  await sightings.listSpeciesIdsRecordedSince(0);
  expect(listSightingQueries()).toHaveLength(3);
  for (const [sql, parameters] of listSightingQueries()) {
    expect(await device.database.queryRows(`EXPLAIN QUERY PLAN ${sql}`, parameters)).toMatchObject([
      { detail: expect.stringContaining('INDEX') },
    ]);
  }
});

test.each([
  ['en', 'Date,Type,Japanese name,English name,Scientific name,Area,Note', 'Bird', 'Pond Loop'],
  ['ja', '日付,分類,和名,英名,学名,エリア,メモ', '野鳥', '池めぐりコース'],
] as const)(
  'the %s export is a CSV file that keeps notes as text',
  async (language, headings, kind, areaName) => {
    const { device, sightings } = await startApp();
    await sightings.createSighting(UGUISU, { ...FIELDS, note: '2羽, "ホーホケキョ"\nやぶの中' });
    await sightings.createSighting(UGUISU, { seenOn: '2027-05-01', area: null, note: '=1+1\n2' });
    await sightings.exportSightings(language);

    const names = `${kind},ウグイス,Japanese Bush Warbler,Horornis diphone`;
    const lines = [
      `\uFEFF${headings}`,
      `2027-05-15,${names},${areaName},"2羽, ""ホーホケキョ""\nやぶの中"`,
      `2027-05-01,${names},,"'=1+1\n2"`,
    ];
    expect(device.fileExporter.exportedFiles).toEqual([
      { fileName: 'yamabiko-sightings-2027-05-15.csv', text: `${lines.join('\r\n')}\r\n` },
    ]);
  },
);
