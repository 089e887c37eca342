import { vinReport } from '@car-marketplace/contract/history/records';
import { HISTORY_SECTIONS } from '@car-marketplace/contract/history/values';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { historyChanges, historyFingerprint } from '../../src/history/changes';
import { buildReport, reportHoldsUntil } from '../../src/history/report';

fc.configureGlobal({ seed: 4, numRuns: 300 });

const NOW = new Date('2027-01-06T12:00:00Z');
const DAY = 86_400_000;
const LEGAL = ['pledge', 'restriction', 'wanted'];

// Few values of each kind, so that checks often tie and findings often match.
const date = fc.constantFrom('2020-03-01', '2022-07-15', '2024-11-30');
const number = fc.constantFrom(null, null, 'A', 'B');
const mileageKm = fc.constantFrom(40_000, 79_500, 80_000, 81_001, 200_000);
const risk = fc.record({
  active: fc.boolean(),
  date: fc.option(date),
  number,
  liftedOn: fc.option(date),
});
const period = (...kinds) =>
  fc.record({ kind: fc.constantFrom(...kinds), from: fc.option(date), to: fc.option(date) });
const FINDINGS = {
  accidents: fc.record({
    date,
    number,
    damageCodes: fc.subarray(['01', '05', '09', '12', '112']),
    severity: fc.constantFrom(null, 'minor', 'severe'),
  }),
  pledge: risk,
  restriction: risk,
  wanted: risk,
  service: fc.record({ date, mileageKm, work: fc.constantFrom('Oil', 'Brakes') }),
  mileage: fc.record({ date, mileageKm }),
  owners: period('person', 'company', 'unknown'),
  usage: period('taxi', 'leasing'),
};

const origin = {
  source: fc.constantFrom('police', 'vendor', 'staff'),
  checkedAt: fc
    .constantFrom(1, 2, 29.7, 31)
    .map(days => new Date(NOW.getTime() - days * DAY).toISOString()),
};

function checkWith(answerOf) {
  const answers = Object.fromEntries(HISTORY_SECTIONS.map(section => [section, answerOf(section)]));
  return fc.record({ ...origin, ...answers }, { requiredKeys: ['source', 'checkedAt'] });
}

const silence = fc.constant('unavailable');
const found = section => fc.array(FINDINGS[section], { maxLength: 3 });
const busyCheck = checkWith(section => fc.oneof(silence, found(section), found(section)));
const quietCheck = checkWith(section =>
  fc.oneof(silence, { arbitrary: fc.constant([]), weight: 20 }, found(section)),
);
const checks = fc.oneof(
  fc.array(busyCheck, { maxLength: 6 }),
  fc.array(quietCheck, { maxLength: 3 }),
);

const reportOf = (list, now = NOW) => buildReport(list, { vin: null, mileageKm: 80_000 }, now);

it('gives the same report for any order and repetition of the checks', () => {
  const rearranged = checks.chain(list => {
    const twice = fc.subarray(list).map(repeated => [...list, ...repeated]);
    return fc.tuple(
      fc.constant(list),
      twice.chain(all => fc.shuffledSubarray(all, { minLength: all.length })),
    );
  });
  fc.assert(
    fc.property(rearranged, ([list, other]) => {
      expect(reportOf(other)).toEqual(reportOf(list));
    }),
  );
});

it('never loses a finding, or changes the verdict, to an unavailable answer', () => {
  fc.assert(
    fc.property(
      checks,
      checkWith(() => silence),
      (list, failure) => {
        const { checks: sections, updatedAt, ...findings } = reportOf(list);
        expect(reportOf([...list, failure])).toMatchObject(findings);
      },
    ),
  );
});

it("never loses a finding to another source's clear answer", () => {
  fc.assert(
    fc.property(
      checks,
      checkWith(() => fc.constant([])),
      (list, clear) => {
        const after = reportOf([...list, { ...clear, source: 'newcomer' }]);
        expect(after.timeline).toEqual(reportOf(list).timeline);
      },
    ),
  );
});

it('is clean only with answers for accidents, fresh ones for every legal section, and no concern', () => {
  let cleanReports = 0;
  fc.assert(
    fc.property(checks, list => {
      const report = reportOf(list);
      if (report.verdict !== 'clean') return;
      cleanReports++;
      const isWhole = (source, answer) => source !== 'staff' || answer.length === 0;
      const answering = section =>
        list.filter(
          check => Array.isArray(check[section]) && isWhole(check.source, check[section]),
        );
      const isFresh = check => NOW.getTime() - Date.parse(check.checkedAt) <= 30 * DAY;
      expect(answering('accidents')).not.toEqual([]);
      for (const section of LEGAL) expect(answering(section).some(isFresh)).toBe(true);
      expect(report.accidents).toEqual([]);
      expect(report.legalRisks.filter(({ active }) => active)).toEqual([]);
    }),
  );
  expect(cleanReports).toBeGreaterThan(20);
});

it("raises the digest's mileage concern exactly when the full readings are in doubt", () => {
  fc.assert(
    fc.property(checks, list => {
      const { concerns, mileage } = reportOf(list);
      expect(concerns.includes('mileage')).toBe(
        ['discrepancy', 'rollback'].includes(mileage.verdict),
      );
    }),
  );
});

it('fits the contract, gives each event its own id, and holds for as long as it says', () => {
  fc.assert(
    fc.property(checks, list => {
      const report = reportOf(list);
      expect(vinReport.parse(report)).toEqual(report);
      expect(new Set(report.timeline.map(({ id }) => id)).size).toBe(report.timeline.length);
      expect(reportOf(list, new Date(reportHoldsUntil(report)))).toEqual(report);
    }),
  );
});

it('changes its fingerprint exactly when there is a change to show', () => {
  fc.assert(
    fc.property(checks, quietCheck, (list, added) => {
      const [before, after] = [reportOf(list), reportOf([...list, added])];
      expect(historyFingerprint(before) === historyFingerprint(after)).toBe(
        historyChanges(before, after).length === 0,
      );
    }),
  );
});
