import { refund, spend, type Allowance } from './allowances';
import { isExemptFromAddressLimits } from './config';
import type { Platform } from './platform';
import { Refusal } from './refusal';

interface OutgoingSms {
  phone: string;
  text: string;
  /** The network address of whoever asked for it. */
  address: string;
  /** The purpose's own limits, on top of those by address and overall. */
  allowances?: Allowance[];
}

/**
 * Sends within the limits and returns the gateway's message id. A failed send is 503
 * `sms_unavailable` and uses up nothing. It is a network call: never make it in a transaction.
 */
export async function sendSms(platform: Platform, sms: OutgoingSms): Promise<string> {
  const { config, clock, keys, smsGateway } = platform;
  const allowances = [...(sms.allowances ?? [])];
  if (!isExemptFromAddressLimits(config, sms.address)) {
    allowances.push(
      { bucket: `sms:from:${sms.address}`, count: config.smsPerHourPerAddress, seconds: 3600 },
      { bucket: 'sms:overall', count: config.smsPerMinuteOverall, seconds: 60 },
    );
  }
  // A bucket names a phone or an address, and its count must outlive a deleted account.
  const unnamed = allowances.map(one => ({ ...one, bucket: keys.hash('sms-limit', one.bucket) }));
  const uses =
    allowances.length > 0 ? await platform.transaction(tx => spend(tx, clock.now(), unnamed)) : [];
  try {
    return await smsGateway.send(sms.phone, sms.text);
  } catch (err) {
    await refund(platform.db, uses);
    if (err instanceof Refusal) throw err;
    platform.log.error({ err }, 'An SMS was not sent');
    throw new Refusal('sms_unavailable', 'The SMS could not be sent. Try again.');
  }
}
