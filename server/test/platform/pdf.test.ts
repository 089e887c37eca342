import { expect, it } from 'vitest';

import { drawDocument } from '../../src/platform/pdf/draw';
import { FONT_FILES } from '../../src/platform/pdf/fonts';
import drawWithSharedFonts from '../../src/platform/pdf/pdf.worker';

const documentOf = text => ({
  title: 'Договор',
  createdAt: new Date(0),
  footer: text,
  blocks: [
    { kind: 'heading', level: 1, text },
    { kind: 'paragraph', align: 'justify', text: `${text} `.repeat(30) },
  ],
});

it('draws the same bytes with shared fonts as with fresh ones, whatever was drawn before', async () => {
  for (const text of ['АВТО Йошкар-Ола ё', 'ABTO AVATAR office 1 500 ₽', 'oﬃce 車 АВТО и\u0306']) {
    const fresh = await drawDocument(documentOf(text), FONT_FILES);
    expect(Buffer.compare(await drawWithSharedFonts(documentOf(text)), fresh)).toBe(0);
  }
});
