import {
  buildArea,
  buildCall,
  buildPhoto,
  buildPoint,
  buildSpecies,
  FIXED_PACK_CONTENT,
} from '../../../../dev/pack-server';
import { FakeDevice } from '../../../../test/fakes';
import { listMediaCredits } from '../domain/mediaCredits';

test('each credited file is listed under its subject, in the selected language', async () => {
  const device = new FakeDevice();
  const content = {
    ...FIXED_PACK_CONTENT,
    beacons: [],
    messages: [],
    areas: [buildArea({ id: 'pond', name: '池', nameEn: 'Pond', coverPhotoId: 'cover' })],
    points: [
      buildPoint({ id: 'deck', areaId: 'pond', title: '展望台', titleEn: 'Deck', photoId: 'deck' }),
    ],
    species: [
      buildSpecies({
        id: 'wren',
        nameJa: 'ミソサザイ',
        nameEn: 'Wren',
        areaIds: [],
        photoIds: ['wren', 'uncredited'],
        callIds: ['song'],
      }),
    ],
    photos: [
      buildPhoto({ id: 'cover', credit: '管理事務所', creditEn: 'Park Office' }),
      buildPhoto({ id: 'deck', credit: '', creditEn: 'CC0' }),
      buildPhoto({ id: 'wren', credit: '写真部', creditEn: undefined }),
      buildPhoto({ id: 'uncredited', credit: '', creditEn: undefined }),
    ],
    calls: [
      buildCall({
        id: 'song',
        speciesId: 'wren',
        label: 'さえずり',
        labelEn: 'Song',
        credit: '資料館',
        creditEn: 'Museum',
      }),
    ],
  };
  await device.packServer.publishPack({ content });
  const { catalog } = (await device.completeSetup()).contentPack.store.getState();
  const listLines = (language) =>
    listMediaCredits(catalog, language).map(({ subject, credit }) => `${subject} / ${credit}`);

  expect(listLines('en')).toEqual([
    'Kodama Highlands / Map: Park Office',
    'Pond / Park Office',
    'Deck / CC0',
    'Wren / 写真部',
    'Wren (Song) / Museum',
  ]);
  expect(listLines('ja')).toEqual([
    'こだま高原 / 地図：公園管理事務所',
    '池 / 管理事務所',
    '展望台 / CC0',
    'ミソサザイ / 写真部',
    'ミソサザイ (さえずり) / 資料館',
  ]);
});
