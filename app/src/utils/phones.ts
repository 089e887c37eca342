import { displayPhone } from '@car-marketplace/contract/phone';

/** For use in a sentence: a line never breaks at its spaces or hyphens. */
export function unbrokenPhone(e164: string): string {
  return displayPhone(e164).replace(/ /g, '\u00A0').replace(/-/g, '\u2011');
}
