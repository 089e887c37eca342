import smpp from 'smpp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { SmppGateway } from '../../src/platform/smpp/gateway';
import { startSmsCentre } from '../support/smsCentre';

const PHONE = '+79161234567';
let centre, gateway;

beforeEach(async () => {
  centre = await startSmsCentre();
  gateway = new SmppGateway(centre.account, 'CarMarket');
});
afterEach(async () => {
  await gateway.close();
  centre.close();
});

describe('SMS over SMPP', () => {
  it('sends Cyrillic as UCS-2 and returns the message id', async () => {
    expect(await gateway.send(PHONE, 'Код 012345, ё')).toBe('m1');
    expect(centre.parts).toMatchObject([
      { data_coding: 8, source_addr: 'CarMarket', dest_addr_ton: 1 },
    ]);
    expect(centre.takeText(PHONE)).toBe('Код 012345, ё');
  });

  it('cuts a long text into numbered parts of at most 140 bytes, keeping characters whole', async () => {
    const text = `${'ж'.repeat(66)}🚗${'щ'.repeat(80)}`;
    expect(await gateway.send(PHONE, text)).toBe('m1,m2,m3');
    const parts = centre.parts.map(part => part.short_message);
    expect(parts.map(({ udh }) => [...udh[0].subarray(-2)])).toEqual([
      [3, 1],
      [3, 2],
      [3, 3],
    ]);
    expect(parts.map(({ message }) => message.length)).toEqual([66, 67, 15]);
    expect(centre.takeText(PHONE)).toBe(text);
  });

  it('waits and sends again when throttled', async () => {
    centre.statuses = [smpp.ESME_RTHROTTLED, smpp.ESME_RMSGQFUL];
    await gateway.send(PHONE, 'Раз');
    expect(centre.takeText(PHONE)).toBe('Раз');
  });

  it('fails the send in flight when the link drops, and binds again for the next', async () => {
    centre.statuses = ['hang up'];
    await expect(gateway.send(PHONE, 'Раз')).rejects.toThrow('closed');
    await Promise.all([gateway.send(PHONE, 'Два'), gateway.send(PHONE, 'Три')]);
    expect(centre.takeText(PHONE)).toBe('ДваТри');
    expect(centre.binds).toBe(2);
  });

  it('fails when the centre refuses the message or the password', async () => {
    centre.statuses = [smpp.ESME_RINVDSTADR];
    await expect(gateway.send(PHONE, 'Раз')).rejects.toThrow('refused a message');
    const stranger = new SmppGateway({ ...centre.account, password: 'guess' }, 'CarMarket');
    await expect(stranger.send(PHONE, 'Раз')).rejects.toThrow('refused the bind');
  });

  it.each(['+74951234567', '+77011234567', '+447911123456'])('sends nothing to %s', async phone => {
    await expect(gateway.send(phone, 'Раз')).rejects.toMatchObject({ code: 'invalid_input' });
    expect(centre.binds).toBe(0);
  });
});
