import { execFile } from 'node:child_process';
import { createHash, createPublicKey, generateKeyPairSync } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { moneyInWords, percentInWords } from '../../src/loans/contract/figures';
import { verifyEvidence } from '../../src/loans/evidenceFile';
import { ok, outcome } from '../support/client';
import { pdfPages } from '../support/pdfPages';
import { useLoanDesk } from './desk';
import { checkHistory, CODE, DAY, enterCode, selectOffer, WRONG_CODE } from './flow';

const desk = useLoanDesk();
const { server } = desk;

const oneLine = text => text.replace(/\s+/g, ' ');
const roubles = amount => oneLine(amount.toLocaleString('ru'));
const kopecks = kop => oneLine((kop / 100).toLocaleString('ru', { minimumFractionDigits: 2 }));
const russianDate = date => date.split('-').reverse().join('.');

async function contractOf(buyer, loan) {
  const pdf = await ok(buyer.get(`/loans/${loan.id}/contract`));
  const pages = (await pdfPages(pdf)).map(oneLine);
  return { pdf, pages, text: pages.join(' ') };
}

describe('the contract', () => {
  it.each([
    { downPaymentRub: 500_000, termMonths: 60, programme: 'mayak-quarter-down' },
    { downPaymentRub: 777_777, termMonths: 37, programme: 'kedr-insured' },
    { downPaymentRub: 0, termMonths: 84, programme: 'poputny-nothing-down' },
  ])('agrees with the offer, the schedule and the SMS of $programme', async choice => {
    const { buyer, car, loan: decided } = await desk.open('decided', { answers: choice });
    const offer = decided.offers.find(({ programme }) => programme === choice.programme);
    const loan = await ok(selectOffer(buyer, decided, offer));
    const { items: rows } = await ok(buyer.get(`/loans/${loan.id}/offers/${offer.id}/schedule`));
    const { pdf, pages, text } = await contractOf(buyer, loan);

    expect(createHash('sha256').update(pdf).digest('hex')).toBe(loan.contract.sha256);
    expect(rows).toHaveLength(choice.termMonths);
    expect(rows[0].paymentKop).toBe(offer.monthlyRub * 100);
    const paidKop = rows.reduce((sum, row) => sum + row.paymentKop, offer.requiredCostRub * 100);
    expect(paidKop).toBe(offer.totalKop);
    expect(loan.contract).toMatchObject({
      firstPaymentDate: rows[0].date,
      lastPaymentKop: rows.at(-1).paymentKop,
    });

    for (const figure of [
      `${offer.pskPct.toFixed(3).replace('.', ',')}%`,
      `${kopecks(offer.pskKop)} ₽`,
      moneyInWords(offer.pskKop),
      loan.contract.number,
      car.vin,
    ]) {
      expect(pages[0]).toContain(figure);
    }
    expect(text).toContain(`ежемесячно по ${roubles(offer.monthlyRub)} ₽`);
    for (const { date, paymentKop, interestKop, principalKop, balanceKop } of rows) {
      const amounts = [paymentKop, interestKop, principalKop, balanceKop].map(kopecks);
      expect(text).toContain([russianDate(date), ...amounts].join(' '));
    }
    const { items: terms } = await ok(buyer.get(`/loans/${loan.id}/contract/terms`));
    expect(terms).toHaveLength(16);
    const unbroken = words => words.replace(/\s/g, '');
    for (const term of terms) expect(unbroken(text)).toContain(unbroken(term.text.ru));

    const [sms] = await server.smsTo(buyer.user.phone);
    expect(sms.text).not.toMatch(/[a-z]/i);
    expect(sms.text.match(/\d{6}/g)).toEqual([CODE]);
    expect(sms.text).toContain(
      `${offer.bank}: автокредит ${roubles(offer.amountRub)} руб. на ${offer.termMonths} мес., платёж ${roubles(offer.monthlyRub)} руб.`,
    );
  });

  it('has its cost in words', () => {
    expect(percentInWords(12)).toBe('ДВЕНАДЦАТЬ ЦЕЛЫХ НОЛЬ ТЫСЯЧНЫХ ПРОЦЕНТА ГОДОВЫХ');
    expect(percentInWords(21.052)).toBe(
      'ДВАДЦАТЬ ОДНА ЦЕЛАЯ ПЯТЬДЕСЯТ ДВЕ ТЫСЯЧНЫХ ПРОЦЕНТА ГОДОВЫХ',
    );
    expect(moneyInWords(501_993_10)).toBe(
      'ПЯТЬСОТ ОДНА ТЫСЯЧА ДЕВЯТЬСОТ ДЕВЯНОСТО ТРИ РУБЛЯ ДЕСЯТЬ КОПЕЕК',
    );
  });

  it('carries the notices for a short term, a heavy burden and an unchecked car', async () => {
    const answers = { termMonths: 12, incomeRub: 220_000 };
    const { buyer, loan } = await desk.open('offer_selected', { answers });
    const [firstPage] = (await contractOf(buyer, loan)).pages;
    expect(loan.contract).toMatchObject({ legalChecks: 'missing', debtWarning: true });
    expect(firstPage).toMatch(/100 процентов суммы кредита.*нагрузка.*не проверен полностью/);
  });

  it('says whether the legal checks are fresh, and keeps the history as it stood', async () => {
    const { buyer, car, loan: decided } = await desk.open('decided');
    const lastQuarter = new Date(server.platform.clock.now().getTime() - 90 * DAY * 1000);
    await checkHistory(desk.staff, car, { checkedAt: lastQuarter.toISOString() });
    expect((await ok(selectOffer(buyer, decided))).contract.legalChecks).toBe('stale');

    await checkHistory(desk.staff, car, { accidents: [{ date: '2024-03-02', severity: 'minor' }] });
    const loan = await ok(enterCode(buyer, await ok(selectOffer(buyer, decided))));
    const signed = await contractOf(buyer, loan);
    expect(loan.contract.legalChecks).toBe('fresh');
    expect(signed.text).toMatch(/Приложение 2.*02\.03\.2024/);
    expect(signed.text).not.toMatch(/100 процентов|нагрузка|только после новой проверки/);

    await checkHistory(desk.staff, car, {
      accidents: [{ date: '2025-05-05', severity: 'severe' }],
    });
    await server.advance(3 * DAY);
    expect((await contractOf(buyer, loan)).pdf.equals(signed.pdf)).toBe(true);
    const schedule = await ok(buyer.get(`/loans/${loan.id}/offers/${loan.offers[0].id}/schedule`));
    expect(schedule.items[0].date).toBe(loan.contract.firstPaymentDate);
  });
});

describe('the evidence', () => {
  let signing, jws, pem, folder;

  beforeAll(async () => {
    signing = await desk.open('offer_selected');
    const { buyer, loan } = signing;
    expect(await outcome(buyer.get(`/loans/${loan.id}/evidence`))).toBe('404 not_found');
    await enterCode(buyer, loan, WRONG_CODE);
    const form = { code: CODE, contractSha256: loan.contract.sha256 };
    await ok(buyer.post(`/loans/${loan.id}/sign`, form, { 'user-agent': 'Pixel 9' }));
    jws = (await ok(buyer.get(`/loans/${loan.id}/evidence`))).toString();
    pem = (await ok(server.guest.get('/loans/evidence-key'))).toString();
    folder = await mkdtemp(join(tmpdir(), 'evidence-'));
    await writeFile(join(folder, 'key.pem'), pem);
  });
  afterAll(() => rm(folder, { recursive: true }));

  async function verifyContract(text, ...options) {
    const file = join(folder, 'evidence.jws');
    await writeFile(file, text);
    const command = [
      'server/src/cli.ts',
      'verify-contract',
      file,
      '--key',
      join(folder, 'key.pem'),
    ];
    return promisify(execFile)(process.execPath, ['--import', 'tsx', ...command, ...options]);
  }

  function changedAt(position) {
    const alphabet = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
    const next = alphabet[(alphabet.indexOf(jws[position]) + 1) % alphabet.length];
    return jws.slice(0, position) + next + jws.slice(position + 1);
  }

  it('tells who signed what, and how, without the code or the passport', async () => {
    const { facts, keyId } = await verifyEvidence(jws, createPublicKey(pem));
    const { sha256: contractSha256 } = signing.loan.contract;
    const keyById = id => server.guest.get(`/loans/evidence-key?keyId=${id}`);
    expect((await ok(keyById(keyId))).toString()).toBe(pem);
    expect(await outcome(keyById('unknown'))).toBe('404 not_found');
    expect(facts).toMatchObject({
      phone: signing.buyer.user.phone,
      signer: { fullName: 'Соколова Анна Сергеевна', portalSubject: '1000000001' },
      consents: ['personal_data', 'credit_bureau', 'e_signature'].map(kind => ({
        kind,
        version: '1',
        at: expect.any(String),
      })),
      messages: [
        { contractSha256, text: expect.stringMatching(/^\*{6} /), gatewayId: expect.any(String) },
      ],
      attempts: [{ right: false }, { right: true, address: '127.0.0.1', device: 'Pixel 9' }],
    });
    expect(JSON.stringify({ ...facts, contract: null })).not.toMatch(/\b(123456|738291)\b/);
  });

  it('passes verify-contract, which gives the contract back', async () => {
    const { buyer, loan } = signing;
    const { stdout } = await verifyContract(jws, '--pdf', join(folder, 'signed.pdf'));
    expect(stdout).toContain(`VALID: contract ${loan.contract.number}`);
    const { pdf } = await contractOf(buyer, loan);
    expect((await readFile(join(folder, 'signed.pdf'))).equals(pdf)).toBe(true);
  });

  it('fails with one byte changed, wherever it is', async () => {
    await expect(verifyContract(changedAt(5000))).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('NOT VALID'),
    });
    const key = createPublicKey(pem);
    for (let offset = 0; offset < 100; offset++) {
      for (const position of [offset, jws.length - 1 - offset]) {
        await expect(verifyEvidence(changedAt(position), key)).rejects.toThrow();
      }
    }
  });

  it('fails under another key', async () => {
    const { publicKey } = generateKeyPairSync('ed25519');
    await expect(verifyEvidence(jws, publicKey)).rejects.toThrow('signature verification failed');
  });
});
