/** The path of each area. Points and beacons lie on waypoints, which the traced line keeps. */
import { parsePoints } from '../terrain/localPlane';
import { type Polyline, traceCurve } from '../terrain/polylines';

interface RouteLine {
  areaId: string;
  line: Polyline;
  isOutAndBack?: boolean;
}

export function traceFootpath(pointsText: string): Polyline {
  return traceCurve(parsePoints(pointsText), { stepM: 9, meanderM: 10 });
}

export const ROUTE_LINES: readonly RouteLine[] = [
  {
    areaId: 'himenoga-pond',
    line: traceFootpath(`170,2030 135,2005 112,1972 88,1945 50,1934 0,1930 -48,1922 -95,1902
      -140,1925 -148,1968 -112,1984 -80,1995 -58,2030 -48,2080 0,2110 70,2102 125,2074 170,2030`),
  },
  {
    areaId: 'nishinohara',
    line: traceFootpath(`-1634,-550 -1540,-532 -1450,-548 -1380,-560 -1230,-490 -1120,-360
      -1090,-190 -1170,-50 -1190,110 -1310,210 -1460,160 -1510,20 -1620,-80 -1640,-240 -1600,-400
      -1634,-550`),
  },
  {
    areaId: 'kitanohara-forest',
    line: traceFootpath(`1250,1850 1230,1700 1150,1560 1160,1420 1050,1345 930,1360 830,1320
      715,1385 635,1470 520,1450 420,1510 380,1620 280,1655 240,1750 170,1790 111,1863`),
  },
  {
    areaId: 'osanbe-summit',
    isOutAndBack: true,
    line: traceFootpath(`111,1863 92,1770 40,1690 62,1590 20,1500 -10,1400 95,1345 105,1322
      -50,1272 -58,1250 105,1208 114,1186 -42,1130 -46,1108 110,1060 114,1040 -10,985 -10,964
      110,925 112,905 25,860 30,840 105,800 95,730 112,685 140,618`),
  },
  {
    areaId: 'muronouchi',
    line: traceFootpath(`1215,-235 1195,-295 1157,-346 1152,-450 1130,-560 1020,-780 820,-940
      680,-972 560,-990 570,-930 640,-865 545,-800 600,-735 585,-650 610,-592 660,-575 780,-540
      880,-450 915,-350 985,-385 1020,-290 1110,-225 1215,-235`),
  },
];
