import { identityMessage } from '@car-marketplace/contract/identity/records';

import type { DemoPerson } from '../../src/demo/portal/people';

interface PortalChoice {
  outcome?: 'approve' | 'cancel' | 'fail';
  person?: DemoPerson;
}

export function withChoice(url: string, { outcome = 'approve', person }: PortalChoice = {}) {
  return `${url}&outcome=${outcome}${person ? `&person=${person}` : ''}`;
}

/** Follows an address to the closing page, and reads what that page would tell the app. */
export async function closingMessage(url: string) {
  const page = await (await fetch(url)).text();
  const tags = [...page.matchAll(/<meta name="identity-(\w+)" content="([^"]*)">/g)];
  return identityMessage.parse(Object.fromEntries(tags.map(([, name, value]) => [name, value])));
}

/** Does what a user does on the stand-in's page. */
export function passPortal(url: string, choice?: PortalChoice) {
  return closingMessage(withChoice(url, choice));
}

export async function proofFrom(url: string, person?: DemoPerson) {
  const message = await passPortal(url, { person });
  if (message.outcome !== 'verified') throw new Error(`The portal answered ${message.outcome}`);
  return message.proof;
}
