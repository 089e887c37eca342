/** A point in millimetres, y up from the floor, with the length over which its corner is rounded. */
export type Corner = readonly [x: number, y: number, rounding?: number];

type Attributes = Record<string, string | number>;
type Stop = readonly [offset: number, colour: string, opacity?: number];

// Presentation attributes are hyphenated; others, such as viewBox, keep their capitals.
const kebab = (name: string) =>
  name
    .replace(/^(stroke|fill|stop|clip)(?=[A-Z])/, '$1-')
    .replace(/-./, part => part.toLowerCase());

/** Values are written unescaped: they come from our own tables, never from a request. */
export function tag(name: string, attributes: Attributes, ...children: string[]): string {
  const written = Object.entries(attributes).map(([key, value]) => ` ${kebab(key)}="${value}"`);
  return `<${name}${written.join('')}>${children.join('')}</${name}>`;
}

/** Where a corner's rounding meets the edge that leads to its neighbour. */
function shoulder([x, y, rounding = 0]: Corner, [toX, toY, toRounding = 0]: Corner): string {
  const edge = Math.hypot(toX - x, toY - y);
  const share = rounding / Math.max(edge, rounding + toRounding, 1);
  return `${x + (toX - x) * share} ${y + (toY - y) * share}`;
}

function trace(corners: readonly Corner[]): string {
  return corners
    .map((corner, index) => {
      const before = corners.at(index - 1) ?? corner;
      const after = corners[(index + 1) % corners.length] ?? corner;
      const command = index === 0 ? 'M' : 'L';
      return `${command}${shoulder(corner, before)}Q${corner[0]} ${corner[1]} ${shoulder(corner, after)}`;
    })
    .join('');
}

export const shape = (corners: readonly Corner[], fill: string, attributes: Attributes = {}) =>
  tag('path', { d: `${trace(corners)}Z`, fill, ...attributes });

export const line = (corners: readonly Corner[], stroke: string, width: number, opacity = 1) =>
  tag('path', {
    d: trace(corners),
    fill: 'none',
    stroke,
    strokeWidth: width,
    strokeLinecap: 'round',
    opacity,
  });

export const disc = ([cx, cy]: Corner, r: number, fill: string, attributes: Attributes = {}) =>
  tag('circle', { cx, cy, r, fill, ...attributes });

export const oval = ([cx, cy]: Corner, rx: number, ry: number, fill: string, opacity = 1) =>
  tag('ellipse', { cx, cy, rx, ry, fill, opacity });

export const box = (left: number, low: number, right: number, high: number, rounding = 0) =>
  [
    [left, low, rounding],
    [left, high, rounding],
    [right, high, rounding],
    [right, low, rounding],
  ] satisfies Corner[];

export const shifted = (corners: readonly Corner[], byX: number, byY: number) =>
  corners.map(([x, y, rounding]): Corner => [x + byX, y + byY, rounding]);

/** Completes the right half of an outline, given from the centre line and back to it. */
export const symmetric = (half: readonly Corner[]): Corner[] => [
  ...half,
  ...half.map(([x, y, rounding]): Corner => [-x, y, rounding]).reverse(),
];

export const bothSides = (...parts: string[]) =>
  parts.join('') + tag('g', { transform: 'scale(-1 1)' }, ...parts);

export const at = ([x, y]: Corner, ...parts: string[]) =>
  tag('g', { transform: `translate(${x} ${y})` }, ...parts);

export const within = (id: string, outline: readonly Corner[], ...parts: string[]) =>
  tag('clipPath', { id }, shape(outline, '#000')) + tag('g', { clipPath: `url(#${id})` }, ...parts);

/** Each call is one pass over the picture, so give it every part that shares a softness. */
export const blurred = (softness: 'slight' | 'soft' | 'wide', ...parts: string[]) =>
  tag('g', { filter: `url(#${softness})` }, ...parts);

export const steps = (count: number) => Array.from({ length: count }, (_, index) => index);

const stops = (list: readonly Stop[]) =>
  list.map(([offset, stopColor, stopOpacity = 1]) =>
    tag('stop', { offset, stopColor, stopOpacity }),
  );

/** Runs from the top of whatever it fills to the bottom. */
export const downward = (id: string, ...list: Stop[]) =>
  tag('linearGradient', { id, x1: 0, y1: 1, x2: 0, y2: 0 }, ...stops(list));

export const across = (id: string, ...list: Stop[]) =>
  tag('linearGradient', { id }, ...stops(list));

export const outward = (id: string, ...list: Stop[]) =>
  tag('radialGradient', { id }, ...stops(list));
