import { randomInt } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { isRussianMobile } from '@car-marketplace/contract/phone';
import smpp from 'smpp';

import type { SmsGateway } from '../platform';
import { invalidField } from '../refusal';
import { SmppLink, type SmppAccount } from './link';
import { toParts } from './parts';

const BUSY = [smpp.errors.ESME_RTHROTTLED, smpp.errors.ESME_RMSGQFUL];
/** Short in all, because a user is waiting for the reply. */
const BUSY_WAITS_MS = [250, 750, 2000];

const INTERNATIONAL = { dest_addr_ton: 1, dest_addr_npi: 1 };
const ALPHANUMERIC = { source_addr_ton: 5, source_addr_npi: 0 };

/** Real SMS over SMPP 3.4. It binds at the first send, and again after the link breaks. */
export class SmppGateway implements SmsGateway {
  private link?: SmppLink;

  constructor(
    private readonly account: SmppAccount,
    private readonly senderName: string,
  ) {}

  newCode(): string {
    return String(randomInt(1_000_000)).padStart(6, '0');
  }

  async send(phone: string, text: string): Promise<string> {
    // Costly foreign numbers are how fraudsters earn from other people's sign-in forms.
    if (!isRussianMobile(phone)) {
      throw invalidField('phone', 'invalid_phone', 'Codes go to Russian mobile numbers only');
    }
    const route = {
      ...INTERNATIONAL,
      ...ALPHANUMERIC,
      source_addr: this.senderName,
      destination_addr: phone.slice(1),
    };
    const messageIds: string[] = [];
    for (const part of toParts(text)) messageIds.push(await this.submit({ ...route, ...part }));
    return messageIds.join(',');
  }

  async close(): Promise<void> {
    await this.link?.close();
  }

  private async submit(fields: object, [wait, ...laterWaits] = BUSY_WAITS_MS): Promise<string> {
    if (!this.link || this.link.isBroken) this.link = new SmppLink(this.account);
    const { link } = this;
    await link.bound;
    const { command_status: status, message_id: messageId = '' } = await link.request(
      'submit_sm',
      fields,
    );
    if (status === 0) return messageId;
    if (wait === undefined || !BUSY.includes(status)) {
      throw new Error(`The SMS centre refused a message with status ${status}`);
    }
    await delay(wait);
    return this.submit(fields, laterWaits);
  }
}
