/** The schematic roads, paths, buildings and toponyms of the sample map. */
import { ROUTE_LINES, traceFootpath } from '../routes/routeLines';
import { parsePoints, type Point } from '../terrain/localPlane';
import { type Polyline, traceCurve } from '../terrain/polylines';

interface Toponym {
  name: string;
  nameEn: string;
  kind: 'water' | 'land' | 'facility';
  position: Point;
  minZoom: number;
}

export const ROADS: readonly Polyline[] = [
  `-1700,-560 -1730,-100 -1600,500 -1330,1200 -800,1850 -350,2170 100,2215 500,2150 900,2020
    1300,1950 1800,1500 2150,700 2280,-100 2150,-720 1950,-1500 1400,-2100 700,-2200 0,-1950
    -800,-1650 -1400,-1100 -1700,-560`,
  '-1700,-560 -2100,-560 -2700,-700 -3150,-1350 -4300,-2080 -6500,-2300 -9000,-1500 -14000,-1900',
  '500,2150 720,2450 980,2950 900,3700 1280,4800 900,7000 1700,9500 1000,14000',
  '2150,700 2900,880 3650,1380 4800,1580 7000,1200 9500,2200 14000,1800',
  '700,-2200 520,-2550 770,-3200 520,-4600 1200,-7000 600,-9500 1200,-14000',
].map((text) => traceCurve(parsePoints(text), { stepM: 20, meanderM: 70 }));

export const DRIVEWAYS: readonly Polyline[] = [
  '100,2215 150,2185 190,2150',
  '1300,1950 1295,1915 1280,1885',
].map((text) => traceCurve(parsePoints(text), { stepM: 8 }));

export const FOOTPATHS: readonly Polyline[] = [
  ...ROUTE_LINES.map(({ line }) => line),
  ...[
    '111,1863 108,1905 88,1945',
    '170,2030 182,2075 190,2120',
    '170,2030 260,2005 370,2040 450,2100 500,2150',
    '140,618 300,560 480,440 720,330 900,170 1030,80 1114,-21 1085,-95 1160,-135 1110,-225',
    '140,618 20,520 40,430 -70,340 -60,230 -150,110 -190,-60 -235,-300 -279,-546 -160,-680 -20,-770 100,-850 219,-954 390,-985 560,-990',
    '-1090,-190 -900,-150 -740,-60 -620,-150 -540,-30 -430,-120 -340,-30 -190,-60',
    '-20,-770 130,-680 280,-700 430,-630 585,-650',
    '560,-990 500,-1130 530,-1350 720,-1600 660,-1900 700,-2200',
    '2066,-714 1850,-690 1650,-560 1520,-570 1440,-440 1330,-450 1290,-330 1215,-235',
    '1160,1420 1260,1150 1180,880 1220,620 1090,440 1130,300 1030,80',
  ].map(traceFootpath),
];

export const CHAIRLIFT: Polyline = parsePoints('2030,-640 1215,-235');

export const CAR_PARKS: readonly Polyline[] = [
  '165,2126 230,2114 236,2146 171,2158',
  '-1688,-578 -1640,-574 -1644,-522 -1692,-526',
  '2072,-745 2132,-752 2140,-692 2080,-685',
  '1250,1862 1296,1854 1301,1884 1255,1892',
].map(parsePoints);

export const BUILDINGS: readonly Polyline[] = [
  '192,2042 250,2031 258,2074 236,2078 232,2058 196,2065',
  '266,2040 288,2036 292,2058 270,2062',
  '1318,1835 1390,1822 1394,1842 1342,1852 1347,1880 1327,1884',
  '1398,1800 1424,1795 1428,1817 1402,1822',
  '-1672,-612 -1646,-610 -1647,-594 -1673,-596',
  '2024,-652 2050,-664 2058,-647 2032,-635',
  '1218,-230 1234,-238 1239,-227 1223,-219',
  '215,655 229,651 232,660 218,664',
].map(parsePoints);

function defineToponym(
  name: string,
  nameEn: string,
  kind: Toponym['kind'],
  position: Point,
  minZoom: number,
): Toponym {
  return { name, nameEn, kind, position, minZoom };
}

export const TOPONYMS: readonly Toponym[] = [
  defineToponym('姫逃池', 'Himenoga Pond', 'water', [35, 2050], 17),
  defineToponym('室の内池', 'Muronouchi Pond', 'water', [810, -715], 15),
  defineToponym('浮布池', 'Ukinuno Pond', 'water', [-2280, -880], 14),
  defineToponym('北の原', 'Kitanohara', 'land', [400, 2300], 14),
  defineToponym('西の原', 'Nishinohara', 'land', [-1370, -220], 14),
  defineToponym('東の原', 'Higashinohara', 'land', [1950, -430], 15),
  defineToponym('室の内', 'Muronouchi', 'land', [430, -280], 15),
  defineToponym('三瓶山自然林', 'Old-growth forest', 'land', [470, 1160], 15),
  defineToponym('サヒメル', 'Sahimel museum', 'facility', [300, 1975], 16),
  defineToponym('青少年交流の家', 'Youth centre', 'facility', [1400, 1745], 16),
  defineToponym('観光リフト', 'Chairlift', 'facility', [1590, -340], 16),
];
