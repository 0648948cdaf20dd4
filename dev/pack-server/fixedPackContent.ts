import { PACK_FORMAT_VERSION, type PackContent } from '@yamabiko/schema';

import { FIXED_AREAS, FIXED_BEACONS, FIXED_MESSAGES, FIXED_POINTS } from './fixedAreas';
import { FIXED_CALLS, FIXED_SPECIES } from './fixedSpecies';
import { buildPhoto, buildSurveyItem } from './recordFactories';

/** The content that feature tests run on. Tests assert its ids and text. */
export const FIXED_PACK_CONTENT: PackContent = {
  park: {
    formatVersion: PACK_FORMAT_VERSION,
    name: 'こだま高原',
    nameEn: 'Kodama Highlands',
    notice: '植物を守るため、歩道から外れないでください。',
    noticeEn: 'Please stay on the paths to protect the plants.',
    mapAttribution: '地図：公園管理事務所',
    mapAttributionEn: 'Map: Park Office',
    habitats: [
      { name: '森林', nameEn: 'Forest' },
      { name: 'やぶ', nameEn: 'Thicket' },
      { name: '水辺', nameEn: 'Waterside' },
      { name: '草原', nameEn: 'Grassland' },
    ],
  },
  areas: FIXED_AREAS,
  points: FIXED_POINTS,
  species: FIXED_SPECIES,
  photos: [
    ...FIXED_SPECIES.flatMap(({ photoIds, seasonMonths }) =>
      photoIds.map((id, index) => buildPhoto({ id, takenMonth: seasonMonths[index] })),
    ),
    ...FIXED_AREAS.map((area) => buildPhoto({ id: area.coverPhotoId })),
    ...FIXED_POINTS.flatMap(({ photoId }) => (photoId ? [buildPhoto({ id: photoId })] : [])),
  ],
  calls: FIXED_CALLS,
  beacons: FIXED_BEACONS,
  messages: FIXED_MESSAGES,
  survey: [
    buildSurveyItem({
      id: 'visit-count',
      type: 'single',
      label: 'この公園に来るのは何回目ですか？',
      labelEn: 'How often have you visited this park?',
      options: ['はじめて', '2〜3回目', '4回以上'],
      optionsEn: ['First visit', '2 or 3 times', '4 times or more'],
      initialValue: 'はじめて',
      required: true,
    }),
    buildSurveyItem({
      id: 'activities',
      type: 'multi',
      label: '今日は何を楽しみましたか？',
      labelEn: 'What did you enjoy today?',
      options: ['散策', '野鳥観察', '植物観察', '写真撮影'],
      optionsEn: ['Walking', 'Birdwatching', 'Looking at plants', 'Photography'],
      initialValue: ['散策'],
      required: true,
    }),
    buildSurveyItem({
      id: 'satisfaction',
      type: 'rating',
      label: '今日の満足度を教えてください。',
      labelEn: 'How would you rate your visit?',
      initialValue: 3,
      required: true,
    }),
    buildSurveyItem({
      id: 'transport',
      type: 'single',
      label: 'ここまでの交通手段は何ですか？',
      labelEn: 'How did you get here?',
      options: ['バス', '車', '徒歩'],
      optionsEn: ['Bus', 'Car', 'On foot'],
    }),
    buildSurveyItem({ id: 'comment', label: 'ご意見・ご感想', labelEn: 'Any other comments?' }),
  ],
};
