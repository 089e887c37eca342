import { BODIES, type Body, type Colour, COLOURS } from '@car-marketplace/contract/catalog/values';
import type { View } from '@car-marketplace/contract/pictures/endpoints';
import { LRUCache } from 'lru-cache';
import sharp from 'sharp';

import { drawPicture } from './drawing/picture';

const PIXEL_WIDTHS = { thumb: 720, full: 1200 };
const CACHE_BYTES = 32 * 1024 * 1024;

interface Picture {
  body: Body;
  colour: Colour;
  view: View;
  size: keyof typeof PIXEL_WIDTHS;
}

function render({ body, colour, view, size }: Picture): Promise<Buffer> {
  const svg = drawPicture(body, colour, view, PIXEL_WIDTHS[size]);
  // At a lower quality the backdrop breaks into bands.
  return sharp(Buffer.from(svg)).webp({ quality: 92, smartSubsample: true, effort: 2 }).toBuffer();
}

/** Renders a picture on first use. Everyone who asks meanwhile waits for that one render. */
export function createGallery(): (picture: Picture) => Promise<Buffer> {
  const rendered = new LRUCache<string, Buffer, Picture>({
    maxSize: CACHE_BYTES,
    sizeCalculation: webp => webp.length,
    // An entry that is evicted while it renders still answers those who wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => render(context),
  });
  return picture => {
    const key = [picture.body, picture.colour, picture.view, picture.size].join('/');
    return rendered.forceFetch(key, { context: picture });
  };
}

export const gallery = createGallery();

/** One of Node's four pool threads stays free for files. */
const DRAWN_AT_ONCE = 3;

/** Renders the covers of catalog cards before anyone asks, commonest colours first, until stopped. */
export function drawCoversAhead(): () => void {
  const waiting = COLOURS.flatMap(colour => BODIES.map(body => ({ body, colour })));
  async function drawInTurn() {
    for (let car = waiting.shift(); car; car = waiting.shift()) {
      await gallery({ ...car, view: 'side', size: 'thumb' });
    }
  }
  // A cover that fails here fails again, and is reported, when it is asked for.
  void Promise.allSettled(Array.from({ length: DRAWN_AT_ONCE }, drawInTurn));
  return () => void waiting.splice(0);
}
