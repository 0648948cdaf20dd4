/**
 * The natural features of the sample map. The positions and elevations of peaks and trailheads
 * are published figures. Every outline is schematic.
 */
import { convertToPoint, parsePoints, type Point } from './localPlane';
import { type Polyline, traceCurve } from './polylines';

interface SpotHeight {
  position: Point;
  elevationM: number;
}

interface Peak extends SpotHeight {
  name: string;
  nameEn: string;
  /** Distance from the summit to the foot of the dome. */
  radiusM: number;
}

interface Pond {
  shoreline: Polyline;
  elevationM: number;
}

export interface Ellipse {
  center: Point;
  radiusXM: number;
  radiusYM: number;
}

function definePeak(
  name: string,
  nameEn: string,
  lat: number,
  lon: number,
  elevationM: number,
  radiusM: number,
): Peak {
  return { name, nameEn, position: convertToPoint({ lat, lon }), elevationM, radiusM };
}

function traceOutline(pointsText: string): Polyline {
  const points = parsePoints(pointsText);
  return traceCurve([...points, points[0]], { stepM: 3, meanderM: 8 });
}

export const PEAKS: readonly Peak[] = [
  definePeak('男三瓶山', 'Mt. Osanbe', 35.140558, 132.621536, 1126, 1350),
  definePeak('女三瓶山', 'Mt. Mesanbe', 35.134814, 132.632249, 953, 760),
  definePeak('子三瓶山', 'Mt. Kosanbe', 35.130091, 132.616931, 961, 950),
  definePeak('孫三瓶山', 'Mt. Magosanbe', 35.126422, 132.622406, 903, 680),
  definePeak('太平山', 'Mt. Taihei', 35.131892, 132.632728, 854, 560),
  definePeak('日影山', 'Mt. Hikage', 35.122178, 132.633293, 697, 480),
  definePeak('森田山', 'Mt. Morita', 35.157645, 132.613823, 664, 400),
  definePeak('茶臼山', 'Mt. Chausu', 35.147354, 132.595654, 485, 380),
  definePeak('陣山', 'Mt. Jin', 35.117082, 132.601788, 520, 450),
];

export const TRAILHEADS: readonly SpotHeight[] = [
  { position: convertToPoint({ lat: 35.15175, lon: 132.621222 }), elevationM: 588 },
  { position: convertToPoint({ lat: 35.130056, lon: 132.602028 }), elevationM: 462 },
  { position: convertToPoint({ lat: 35.128583, lon: 132.642722 }), elevationM: 561 },
];

export const CRATER_CENTER: Point = [500, -300];

/** The closed ridge that joins the domes, at the elevation of its saddles. */
export const CRATER_RIM: readonly SpotHeight[] = [
  { position: [140, 618], elevationM: 1010 },
  { position: [720, 330], elevationM: 885 },
  { position: [1114, -21], elevationM: 850 },
  { position: [1160, -346], elevationM: 815 },
  { position: [1130, -560], elevationM: 812 },
  { position: [1020, -780], elevationM: 800 },
  { position: [820, -940], elevationM: 790 },
  { position: [560, -990], elevationM: 768 },
  { position: [219, -954], elevationM: 800 },
  { position: [-279, -546], elevationM: 810 },
  { position: [-190, -60], elevationM: 850 },
];

export const PONDS: readonly Pond[] = [
  {
    elevationM: 581,
    shoreline: traceOutline(
      '-66,1976 -52,2000 -22,2008 8,1999 36,2003 54,1984 42,1958 10,1944 -24,1945 -52,1955',
    ),
  },
  {
    elevationM: 686,
    shoreline: traceOutline('622,-640 640,-602 684,-592 730,-604 748,-640 716,-672 660,-676'),
  },
  {
    elevationM: 395,
    shoreline: traceOutline(
      '-2560,-960 -2470,-820 -2330,-790 -2200,-720 -2050,-770 -2040,-900 -2160,-970 -2250,-1070 -2350,-1000 -2470,-1040',
    ),
  },
];

export const FLOATING_ISLANDS: readonly Polyline[] = [
  '-42,1980 -33,1989 -20,1986 -22,1977 -34,1974',
  '14,1964 20,1972 32,1971 28,1962',
].map(traceOutline);

export const MARSH: Polyline = traceOutline(
  '-73,1975 -58,2008 -22,2018 12,2012 48,2016 74,1992 66,1956 20,1937 -26,1935 -60,1944',
);
export const MARSH_TUFTS: readonly Point[] = parsePoints(
  '64,1988 58,1964 50,2006 40,1948 -50,1946 6,2006',
);

/** Each stream runs from its spring downhill. */
export const STREAMS: readonly Polyline[] = [
  '690,960 770,1160 830,1320 860,1600 800,1900 860,2300 1100,2900 1000,3700 1400,4800',
  '-330,1150 -480,1450 -700,1750 -1100,2100 -1500,2700 -2300,3300 -2800,4300',
  '-560,120 -850,330 -1250,480 -1750,560 -2400,480 -3200,760 -4500,600',
  '-800,-900 -1200,-930 -1650,-860 -2060,-840',
  '-2540,-960 -2900,-1150 -3300,-1700 -4300,-2200',
  '600,-1220 620,-1550 480,-1950 380,-2500 650,-3200 400,-4600',
  '-200,-1120 -450,-1450 -750,-2000 -900,-2800 -1600,-4200',
  '1330,480 1700,750 2200,950 2900,1000 3600,1500 4800,1700',
  '1400,-850 1750,-1100 2300,-1350 2900,-1900 4200,-2300',
].map((text) => traceCurve(parsePoints(text), { stepM: 50, meanderM: 45 }));

export const GRASSLANDS: readonly Ellipse[] = [
  { center: [30, 2060], radiusXM: 270, radiusYM: 165 },
  { center: [440, 2215], radiusXM: 340, radiusYM: 210 },
  { center: [1330, 1860], radiusXM: 150, radiusYM: 90 },
  { center: [-1400, -260], radiusXM: 440, radiusYM: 440 },
  { center: [-1330, 130], radiusXM: 290, radiusYM: 250 },
  { center: [-1720, -590], radiusXM: 290, radiusYM: 170 },
  { center: [1960, -620], radiusXM: 320, radiusYM: 280 },
  { center: [1620, -440], radiusXM: 270, radiusYM: 110 },
  { center: [110, 610], radiusXM: 180, radiusYM: 125 },
  { center: [-279, -560], radiusXM: 130, radiusYM: 170 },
  { center: [1185, -310], radiusXM: 85, radiusYM: 125 },
];

/** Stands of trees within the grasslands. */
export const GROVES: readonly Ellipse[] = [
  { center: [135, 1925], radiusXM: 55, radiusYM: 48 },
  { center: [-165, 1935], radiusXM: 65, radiusYM: 62 },
  { center: [-125, 2095], radiusXM: 42, radiusYM: 30 },
  { center: [-1260, -360], radiusXM: 62, radiusYM: 38 },
  { center: [-1340, 20], radiusXM: 45, radiusYM: 66 },
  { center: [-1530, -400], radiusXM: 30, radiusYM: 24 },
];
