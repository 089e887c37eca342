import { describe, expect, it } from 'vitest';

import { readAvtocodFile } from '../../src/history/avtocod/file';
import { buildReport } from '../../src/history/report';
import { avtocodReport, NAME } from './avtocodReport';

const VIN = 'XTA11193070000001';
const NOW = new Date('2025-03-12T00:00:00Z');
const date = { update: '2025-03-10 08:00:00' };

const bytesOf = json => Buffer.from(typeof json === 'string' ? json : JSON.stringify(json));
const checksOf = json => readAvtocodFile(bytesOf(json), VIN, NOW);
const reportOf = json => buildReport(checksOf(json), { vin: VIN, mileageKm: 90_000 }, NOW);

it("reads every block of a report, and no person's name", () => {
  expect(JSON.stringify(checksOf(avtocodReport()))).not.toContain(NAME);
  expect(reportOf(avtocodReport())).toMatchObject({
    accidents: [
      {
        date: '2021-06-04',
        damageCodes: ['04', '05'],
        severity: 'minor',
        sources: ['avtocod', 'avtocod_insurers'],
      },
      { date: '2023-01-20', severity: 'unknown' },
    ],
    legalRisks: [
      {
        type: 'pledge',
        number: '2019-003-111222-333',
        active: false,
        date: '2019-04-04',
        liftedOn: '2022-05-05',
      },
      { type: 'restriction', number: 'R-1', active: false, liftedOn: '2020-03-01' },
      { type: 'wanted', active: false },
      { type: 'pledge', number: '2024-008-444555-666', active: true },
      { type: 'restriction', number: 'R-2', active: true },
    ],
    serviceRecords: [
      { date: '2022-04-12', mileageKm: 48_000, work: 'Замена масла; Замена фильтра' },
    ],
    mileage: { readings: [{ mileageKm: 21_000 }, { mileageKm: 48_000 }, { mileageKm: 90_000 }] },
    owners: [{ kind: 'company', from: '2019-04-03', to: null }],
    usage: [{ kind: 'taxi', from: '2023-01-01', to: null }],
    checks: {
      pledge: { checkedAt: '2025-03-11T09:30:00.000Z' },
      mileage: { checkedAt: '2025-03-01T00:00:00.000Z' },
    },
  });
});

it("reads the same from the API's wrappers, and after a byte order mark", () => {
  const content = avtocodReport(VIN);
  for (const file of [{ content }, { data: [{ content }] }, `\uFEFF${JSON.stringify(content)}`]) {
    expect(checksOf(file)).toEqual(checksOf(content));
  }
});

it('reads dates and times without leading zeros', () => {
  const items = [{ date: { event: '2021-2-3 4:5:6' }, in_pledge: true }];
  expect(checksOf({ pledges: { date: { update: '2025-3-9 8:0:7' }, items } })).toMatchObject([
    { checkedAt: '2025-03-09T08:00:07Z', pledge: [{ date: '2021-02-03' }] },
  ]);
});

describe('a block without items', () => {
  const stateOf = (section, blocks) =>
    reportOf({ ownership: { history: { date, items: [] } }, ...blocks }).checks[section].state;
  const nulls = [{ date: { event: null }, number: null, pledgors: [{ name: null }] }];

  it.each([
    ['clear', 'pledge', { pledges: { date, items: [] } }],
    ['not_checked', 'pledge', { pledges: { date, items: nulls, count: 1 } }],
    ['not_checked', 'pledge', { pledges: { items: [], count: 0 } }],
    ['not_checked', 'pledge', { pledges_nbki: { date, items: [] } }],
    [
      'found',
      'pledge',
      { pledges: { date, items: [] }, pledges_nbki: { date, items: [{ in_pledge: true }] } },
    ],
    ['found', 'pledge', { pledges_online: { date, items: [], in_pledge: true } }],
    ['clear', 'wanted', { stealings: { date, is_wanted: false, items: [] } }],
    ['not_checked', 'wanted', { stealings: { date, is_wanted: null, items: [] } }],
    ['found', 'wanted', { stealings: { date, is_wanted: true, items: [] } }],
    [
      'not_checked',
      'restriction',
      {
        restrictions: {
          registration_actions_archive: { date, has_restrictions: false, items: [] },
        },
      },
    ],
    ['clear', 'accidents', { accidents: { has_accidents: false, history: { date, items: [] } } }],
    [
      'not_checked',
      'accidents',
      { accidents: { has_accidents: false, insurance: { date, items: [] } } },
    ],
    ['found', 'accidents', { accidents: { has_accidents: true, history: { date, items: [] } } }],
    ['found', 'usage', { carsharing: { date, used_in_carsharing: true } }],
  ])('is %s for %s in %j', (state, section, blocks) => {
    expect(stateOf(section, blocks)).toBe(state);
  });
});

it.each([
  ['body', ''],
  ['body', JSON.stringify(avtocodReport()).slice(0, 400)],
  ['body', []],
  ['body', { name: 'some package', version: '1.0.0' }],
  ['identifiers.vehicle.vin', avtocodReport('XTA11193070000002')],
  ['pledges.items', { pledges: { date, items: 'none' } }],
  ['pledges.date.update', { pledges: { date: { update: '2031-01-01 00:00:00' }, items: [] } }],
  ['mileages.items.0.mileage', { mileages: { items: [{ mileage: -5 }] } }],
  [
    'mileages.items.0.date.event',
    { mileages: { items: [{ date: { event: '2021-02-30 00:00:00' } }] } },
  ],
  ['date.update', { stealings: { is_wanted: false, items: [] } }],
])('refuses a bad file, naming %s', (field, file) => {
  expect(() => checksOf(file)).toThrow(
    expect.objectContaining({
      status: 400,
      particulars: { fields: { [field]: expect.any(String) } },
    }),
  );
});
