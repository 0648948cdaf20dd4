import { defineStrings } from '@/i18n';

export const PROGRESS_STRINGS = defineStrings({
  en: {
    walkStatuses: { active: 'Walk in progress', expired: 'Walk paused after 6 hours' },
    finishReached: 'You have reached the finish',
    offRoute: 'You are off the route',
    routeProgress: 'Route progress',
    compassPoints: [
      'north',
      'north-east',
      'east',
      'south-east',
      'south',
      'south-west',
      'west',
      'north-west',
    ],
    formatRouteLocation: (distance: string, compassPoint: string) =>
      `The route is ${distance} to the ${compassPoint}`,
  },
  ja: {
    walkStatuses: { active: '散策中', expired: '6時間経過のため一時停止中' },
    finishReached: 'ゴールに到着しました',
    offRoute: 'コースから外れています',
    routeProgress: 'コースの進み具合',
    compassPoints: ['北', '北東', '東', '南東', '南', '南西', '西', '北西'],
    formatRouteLocation: (distance, compassPoint) => `コースは${compassPoint}へ${distance}です`,
  },
});
