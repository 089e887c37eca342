import { randomInt } from 'node:crypto';

import iconv from 'iconv-lite';

const UCS2 = 0x08;
const HAS_HEADER = 0x40;
const SINGLE_LENGTH = 70;
// 67 units fit beside the header. A surrogate pair is never cut in two.
const PART = /.{1,66}[^\uD800-\uDBFF]|./gs;

const encode = (text: string) => iconv.encode(text, 'utf16-be');

/** The `submit_sm` fields of each part of a text, in UCS-2, with concatenation headers if it is long. */
export function toParts(text: string) {
  if (text.length <= SINGLE_LENGTH) return [{ data_coding: UCS2, short_message: encode(text) }];
  const parts = text.match(PART) ?? [];
  const reference = randomInt(256);
  return parts.map((part, index) => ({
    data_coding: UCS2,
    esm_class: HAS_HEADER,
    short_message: Buffer.concat([
      Buffer.of(5, 0, 3, reference, parts.length, index + 1),
      encode(part),
    ]),
  }));
}
