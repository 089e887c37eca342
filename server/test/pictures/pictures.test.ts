import { BODIES, COLOURS } from '@car-marketplace/contract/catalog/values';
import { VIEWS } from '@car-marketplace/contract/pictures/endpoints';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { pictureAddresses } from '../../src/pictures/addresses';
import { drawPicture } from '../../src/pictures/drawing/picture';
import { createGallery } from '../../src/pictures/gallery';
import { ok } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();

/** The box around everything much darker than the backdrop, as shares of the picture. */
async function darkBounds(svg) {
  const mask = await sharp(Buffer.from(svg)).removeAlpha().threshold(70).png().toBuffer();
  const { width, height } = await sharp(mask).metadata();
  const { info } = await sharp(mask).trim().toBuffer({ resolveWithObject: true });
  const [left, top] = [-info.trimOffsetLeft / width, -info.trimOffsetTop / height];
  return { left, top, right: left + info.width / width, bottom: top + info.height / height };
}

describe('drawn pictures', () => {
  it('serves a guest every view as a 3:2 WebP that may be cached for good', async () => {
    const addresses = pictureAddresses('suv', 'red');
    expect(addresses[0]).toBe('/pictures/suv/red/side.webp');

    for (const address of addresses) {
      const { headers, body } = await server.guest.get(address);
      expect(headers.get('content-type')).toBe('image/webp');
      expect(headers.get('cache-control')).toContain('immutable');
      expect(await sharp(body).metadata()).toMatchObject({
        format: 'webp',
        width: 1200,
        height: 800,
      });
    }
  });

  it('serves a smaller copy for lists', async () => {
    const thumb = await ok(server.guest.get('/pictures/van/white/side.webp?size=thumb'));
    expect(await sharp(thumb).metadata()).toMatchObject({ width: 720, height: 480 });
  });

  it.each([
    ['body', '/pictures/tank/red/side.webp'],
    ['colour', '/pictures/suv/%22%3E%3Cscript%3E/side.webp'],
    ['view', '/pictures/suv/red/top.webp'],
    ['size', '/pictures/suv/red/side.webp?size=9000'],
  ])('refuses an unknown %s by name, and that refusal is not cached', async (field, address) => {
    const { headers, body } = await server.guest.get(address);
    expect(Object.keys(body.error.fields)).toEqual([field]);
    expect(headers.get('cache-control')).toBe('no-store');
  });

  it('renders once for those who ask together or later', async () => {
    const picture = createGallery();
    const wanted = { body: 'coupe', colour: 'blue', view: 'rear', size: 'thumb' };
    const [first, second] = await Promise.all([picture(wanted), picture({ ...wanted })]);

    expect(second).toBe(first);
    expect(await picture(wanted)).toBe(first);
    expect(await picture({ ...wanted, colour: 'red' })).not.toEqual(first);
  });

  it('has a distinct, complete drawing for every body, colour and view', () => {
    const drawings = BODIES.flatMap(body =>
      COLOURS.flatMap(colour => VIEWS.map(view => drawPicture(body, colour, view, 720))),
    );
    expect(new Set(drawings).size).toBe(drawings.length);
    expect(drawings.filter(svg => /NaN|Infinity|undefined/.test(svg))).toHaveLength(0);
  });

  it.each(BODIES)(
    'keeps the whole %s inside the crops of the card and the carousel',
    async body => {
      const sideMargin = (1 - 390 / 300 / 1.5) / 2;
      const topMargin = (1 - 1.5 / (358 / 180)) / 2;

      for (const view of ['side', 'front']) {
        const { left, top, right, bottom } = await darkBounds(
          drawPicture(body, 'black', view, 240),
        );
        expect(Math.min(left, 1 - right)).toBeGreaterThan(sideMargin);
        expect(Math.min(top, 1 - bottom)).toBeGreaterThan(topMargin);
        expect(right - left).toBeGreaterThan(0.35);
      }
    },
  );
});
