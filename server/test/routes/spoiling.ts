import fc from 'fast-check';
import { z } from 'zod';

import { DEEP } from './samples';

const SEED = 20_270_106;
/** Whatever a schema refuses takes one path through the server, so a few stand for the rest. */
const REFUSED_PER_FIELD = 2;
const UNCHECKED_PER_FIELD = 6;

const ID = 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF';
const SHAPES = [undefined, null, true, [], {}, [null], [[]], DEEP, JSON.parse('{"__proto__":1}')];
const NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 31, -(2 ** 31) - 1, Number.MAX_SAFE_INTEGER, 1e308];
const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '%_\\\'"<&${',
  '‮😀\r\n',
  '__proto__',
  'я'.repeat(1500),
  ID,
];
const DAYS = ['0000-01-01', '1800-01-01', '1950-01-01', '2027-02-30', '8999-12-31', '9999-12-31'];
const MOMENTS = DAYS.flatMap(day => [`${day}T00:00:00+23:59`, `${day}T23:59:59.999999999-23:59`]);

/** Each list's form of cursor, with values that it would never hand out. */
const CURSORS = [ID.toLowerCase(), '-'.repeat(36)].flatMap(id =>
  ['0', '999999999', '9'.repeat(13), '9'.repeat(14), `-${'9'.repeat(15)}`].flatMap(number => [
    id,
    number,
    `${number}-999999999`,
    `${number}_${id}`,
    `newest.${number}.${id}`,
  ]),
);

const branchesOf = (node = {}) => [node, ...(node.anyOf ?? node.oneOf ?? []).flatMap(branchesOf)];

/** The values at and just past the limits that a schema states. */
function edgesOf({ minimum, maximum, maxLength, maxItems, enum: choices = [] }, valid) {
  const repeated = count => Array(count).fill(valid[0]);
  return [
    ...choices.slice(-1),
    ...(minimum === undefined ? [] : [minimum, minimum - 1]),
    ...(maximum === undefined ? [] : [maximum, maximum + 1]),
    ...(maxLength ? ['ﷺ'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : []),
    ...(maxItems && valid?.length ? [repeated(2), repeated(maxItems), repeated(maxItems + 1)] : []),
  ];
}

/** Every field that the schema names or the valid value has, with what to put there. */
function* fieldsOf(node, valid, path) {
  const branches = branchesOf(node);
  const name = String(path.at(-1));
  const isDated =
    branches.some(({ format }) => format?.startsWith('date')) || /^\d{4}-/.test(valid);
  const values = [
    ...[SHAPES, NUMBERS, TEXTS].flat(),
    ...branches.flatMap(branch => edgesOf(branch, valid)),
    ...(isDated ? [...DAYS, ...MOMENTS] : []),
    ...(name === 'cursor' ? CURSORS : []),
  ];
  yield { path, values: [...new Set(values)] };

  if (Array.isArray(valid)) {
    yield* fieldsOf(branches.find(({ items }) => items)?.items, valid[0], [...path, 0]);
  } else if (valid && typeof valid === 'object') {
    const properties = Object.assign({}, ...branches.map(branch => branch.properties));
    for (const key of Object.keys({ ...properties, ...valid })) {
      yield* fieldsOf(properties[key], valid[key], [...path, key]);
    }
  }
}

export function withValue(whole, [key, ...rest], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) ? [...whole] : { ...whole };
  copy[key] = withValue(whole[key], rest, value);
  return copy;
}

function isRefused(schema, value) {
  try {
    return !schema.safeParse(value).success;
  } catch {
    return false;
  }
}

let draws = 0;
const someOf = (values, count) =>
  fc.sample(fc.subarray(values, { minLength: count, maxLength: count }), {
    seed: SEED + draws++,
    numRuns: 1,
  })[0];

/**
 * Ways to spoil one field of a valid value, as `{path, value}`: all that the schema lets through,
 * and a seeded few of the others. A file has no schema, so it gets a seeded few of all.
 */
export function spoilings(schema, valid) {
  const described = schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return [...fieldsOf(described, valid, [])].flatMap(({ path, values }) => {
    if (!schema) return someOf(values, UNCHECKED_PER_FIELD).map(value => ({ path, value }));
    const refused = values.filter(value => isRefused(schema, withValue(valid, path, value)));
    return [
      ...someOf(refused, Math.min(REFUSED_PER_FIELD, refused.length)),
      ...values.filter(value => !refused.includes(value)),
    ].map(value => ({ path, value }));
  });
}
