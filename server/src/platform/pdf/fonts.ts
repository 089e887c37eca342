import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

/** Room for a contract's fixed wording, with the figures of the last few beside it. */
const REMEMBERED_WORDS = 3000;

export type Fonts = Record<'regular' | 'bold', PDFKit.Mixins.PDFFontSource>;

function readFont(name: string): Buffer {
  return readFileSync(createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
}

export const FONT_FILES = { regular: readFont('DejaVuSans'), bold: readFont('DejaVuSans-Bold') };

/** What pdfkit reads of a shaped word. It scales the positions in place, so it needs its own. */
class RunCopy {
  readonly glyphs: GlyphRun['glyphs'];
  readonly positions: GlyphRun['positions'];

  constructor({ glyphs, positions }: Pick<GlyphRun, 'glyphs' | 'positions'>) {
    this.glyphs = glyphs;
    this.positions = positions.map(({ xAdvance, yAdvance, xOffset, yOffset }) => ({
      xAdvance,
      yAdvance,
      xOffset,
      yOffset,
    }));
  }

  get advanceWidth(): number {
    return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
  }
}

/**
 * A font for many documents. Given a file, pdfkit parses it and shapes every word again for each
 * document.
 */
export function sharedFont(file: Buffer): PDFKit.Mixins.PDFFontSource {
  const font = create(file) as Font;
  const shape = font.layout.bind(font);
  const runs = new LRUCache<string, RunCopy>({
    max: REMEMBERED_WORDS,
    // A copy, because fontkit's own run also holds its working notes, which are four times the size.
    memoMethod: word => new RunCopy(shape(word)),
  });
  // We ask for no OpenType features, so the word alone decides its shape.
  font.layout = (word: string) => new RunCopy(runs.memo(word)) as GlyphRun;
  // pdfkit takes an open font too, which its types do not say.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}
