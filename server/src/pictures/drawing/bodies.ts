import type { Body } from '@car-marketplace/contract/catalog/values';
import type { Corner } from './svg';

/** A body in millimetres: x runs back from the front bumper, y up from the floor. */
export interface Bodywork {
  length: number;
  width: number;
  axles: readonly [front: number, rear: number];
  tyreRadius: number;
  spokes: number;
  /** Heights of the sill, the bonnet's leading edge and the tail lamps. */
  sill: number;
  nose: number;
  tailLamp: number;
  /** The foot and the head of each screen; an open car has no rear one. */
  windscreen: readonly [foot: Corner, head: Corner];
  rearScreen?: readonly [head: Corner, foot: Corner];
  /** The outline between the two screens, and from there to the tail. */
  roof: readonly Corner[];
  deck: readonly Corner[];
  /** The side glass, clockwise from its front lower corner. */
  glass: readonly [Corner, ...Corner[]];
  /** Where each door ends. */
  doors: readonly number[];
  /** The seam around a load bay's side panel. */
  panel?: readonly Corner[];
  cladding?: boolean;
  roofRails?: boolean;
}

// prettier-ignore
export const BODYWORK: Record<Body, Bodywork> = {
  sedan: {
    length: 4780, width: 1830, axles: [900, 3730], tyreRadius: 345, spokes: 10,
    sill: 175, nose: 745, tailLamp: 920,
    windscreen: [[1260, 1000, 60], [2080, 1425, 330]],
    roof: [[2780, 1480, 600]],
    rearScreen: [[3560, 1400, 380], [4260, 1115, 140]],
    deck: [[4730, 1085, 40]],
    glass: [[1570, 975, 15], [2190, 1355, 280], [2780, 1402, 500], [3450, 1335, 330], [3950, 1110, 40], [3780, 1035, 130]],
    doors: [2640, 3590],
  },
  hatchback: {
    length: 4220, width: 1790, axles: [850, 3480], tyreRadius: 330, spokes: 5,
    sill: 175, nose: 745, tailLamp: 930,
    windscreen: [[1080, 995, 60], [1880, 1435, 330]],
    roof: [[2650, 1490, 600], [3860, 1385, 25]],
    rearScreen: [[3800, 1340, 10], [4120, 1060, 50]],
    deck: [[4175, 1000, 40]],
    glass: [[1390, 965, 15], [1990, 1362, 280], [2620, 1408, 500], [3330, 1345, 130], [3590, 1150, 40], [3380, 1040, 160]],
    doors: [2440, 3320],
  },
  liftback: {
    length: 4680, width: 1820, axles: [890, 3630], tyreRadius: 340, spokes: 7,
    sill: 175, nose: 745, tailLamp: 930,
    windscreen: [[1210, 1000, 60], [2020, 1430, 330]],
    roof: [[2700, 1490, 600]],
    rearScreen: [[3450, 1415, 500], [4400, 1130, 90]],
    deck: [[4640, 1125, 25]],
    glass: [[1520, 975, 15], [2130, 1358, 280], [2700, 1410, 500], [3380, 1345, 400], [4040, 1130, 30], [3800, 1045, 180]],
    doors: [2570, 3490],
  },
  wagon: {
    length: 4760, width: 1820, axles: [890, 3680], tyreRadius: 340, spokes: 10, roofRails: true,
    sill: 180, nose: 750, tailLamp: 930,
    windscreen: [[1220, 1000, 60], [2020, 1440, 330]],
    roof: [[2900, 1495, 700], [4370, 1405, 25]],
    rearScreen: [[4310, 1360, 10], [4650, 1070, 50]],
    deck: [[4715, 1010, 40]],
    glass: [[1530, 975, 15], [2130, 1366, 280], [2900, 1412, 600], [4020, 1340, 130], [4310, 1110, 40], [4130, 1050, 130]],
    doors: [2590, 3530],
  },
  suv: {
    length: 4620, width: 1880, axles: [910, 3660], tyreRadius: 385, spokes: 5, cladding: true, roofRails: true,
    sill: 260, nose: 965, tailLamp: 1100,
    windscreen: [[1230, 1165, 60], [1930, 1635, 280]],
    roof: [[2750, 1695, 700], [4290, 1615, 25]],
    rearScreen: [[4220, 1560, 10], [4510, 1240, 50]],
    deck: [[4575, 1180, 40]],
    glass: [[1510, 1135, 15], [2040, 1555, 230], [2750, 1602, 600], [3860, 1540, 90], [4130, 1350, 30], [3800, 1200, 220]],
    doors: [2550, 3470],
  },
  coupe: {
    length: 4640, width: 1870, axles: [850, 3650], tyreRadius: 350, spokes: 7,
    sill: 145, nose: 690, tailLamp: 880,
    windscreen: [[1450, 955, 60], [2230, 1325, 330]],
    roof: [[2780, 1370, 450]],
    rearScreen: [[3330, 1305, 450], [4230, 1045, 140]],
    deck: [[4600, 1040, 25]],
    glass: [[1770, 935, 15], [2330, 1258, 260], [2780, 1295, 400], [3250, 1240, 330], [3780, 1050, 30], [3560, 990, 160]],
    doors: [3020],
  },
  convertible: {
    length: 4520, width: 1850, axles: [850, 3560], tyreRadius: 345, spokes: 10,
    sill: 150, nose: 690, tailLamp: 860,
    windscreen: [[1400, 950, 60], [2110, 1335, 20]],
    roof: [[2185, 1315, 20], [1700, 945, 15], [3250, 985, 120], [3450, 1045, 120]],
    deck: [[4100, 1035, 300], [4480, 1010, 30]],
    glass: [[1710, 945], [2180, 1305], [2010, 950]],
    doors: [2950],
  },
  minivan: {
    length: 4950, width: 1930, axles: [960, 3960], tyreRadius: 360, spokes: 7, roofRails: true,
    sill: 200, nose: 880, tailLamp: 1060,
    windscreen: [[930, 1110, 90], [1880, 1715, 380]],
    roof: [[2900, 1790, 800], [4730, 1715, 30]],
    rearScreen: [[4670, 1660, 10], [4880, 1210, 50]],
    deck: [[4915, 1140, 40]],
    glass: [[1240, 1075, 20], [2000, 1628, 320], [2900, 1688, 700], [4400, 1625, 110], [4630, 1230, 50], [4350, 1150, 200]],
    doors: [2480, 3680],
  },
  pickup: {
    length: 5330, width: 1900, axles: [950, 4080], tyreRadius: 410, spokes: 6, cladding: true,
    sill: 350, nose: 1090, tailLamp: 1180,
    windscreen: [[1330, 1270, 50], [1950, 1780, 220]],
    roof: [[2700, 1835, 500]],
    rearScreen: [[3540, 1805, 130], [3690, 1335, 25]],
    deck: [[5290, 1335, 35]],
    glass: [[1590, 1235, 15], [2060, 1695, 180], [2700, 1735, 400], [3350, 1710, 90], [3450, 1370, 60], [3280, 1275, 130]],
    doors: [2590, 3490],
    panel: [[3640, 0], [3660, 1275, 30], [5400, 1275], [5400, 0]],
  },
  van: {
    length: 5150, width: 1960, axles: [930, 4130], tyreRadius: 360, spokes: 6, cladding: true,
    sill: 240, nose: 970, tailLamp: 1130,
    windscreen: [[800, 1210, 80], [1580, 1930, 260]],
    roof: [[2400, 2020, 600], [5040, 2010, 120]],
    rearScreen: [[5070, 1820, 60], [5115, 1300, 60]],
    deck: [[5120, 1220, 40]],
    glass: [[1100, 1160, 25], [1700, 1800, 170], [2270, 1825, 50], [2290, 1250, 50]],
    doors: [2380, 3620],
    panel: [[2500, 1270, 50], [2490, 1825, 50], [4780, 1825, 70], [4820, 1320, 70]],
  },
};

/** The height of the lower edge of the side glass. */
export const waistOf = (car: Bodywork) => car.glass[0][1];

export const heightOf = (car: Bodywork) => Math.max(...car.roof.map(([, y]) => y)) - 15;
