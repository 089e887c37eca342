import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { ok, outcome } from '../support/client';
import { useServer } from '../support/server';

const server = useServer();
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'red' } });

describe('an uploaded photo', () => {
  it('is turned upright, shrunk and stripped of its location', async () => {
    const client = await server.signIn();
    const sideways = await picture(3000, 1500)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '55/1 45/1 0/1' } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    const { url } = await ok(client.post('/photos', sideways, { 'content-type': 'image/jpeg' }));

    const full = await sharp(await ok(client.get(url))).metadata();
    expect(full).toMatchObject({ width: 1024, height: 2048 });
    expect(full.exif).toBeUndefined();
    expect((await sharp(await ok(client.get(`${url}?size=thumb`))).metadata()).height).toBe(720);
  });

  it('is for its owner and staff, unless staff made it public', async () => {
    const [owner, stranger, staff] = [
      await server.signIn(),
      await server.signIn(),
      await server.signInStaff(),
    ];
    const png = await picture(10, 10).png().toBuffer();
    const statusesOf = ({ url }) =>
      Promise.all(
        [owner, staff, stranger, server.guest].map(async client => (await client.get(url)).status),
      );

    expect(await statusesOf(await ok(owner.post('/photos', png)))).toEqual([200, 200, 404, 404]);
    expect(await statusesOf(await ok(staff.post('/photos?visibility=public', png)))).toEqual([
      200, 200, 200, 200,
    ]);
    expect(await outcome(owner.post('/photos?visibility=public', png))).toBe('403 forbidden');
  });

  it('is refused, with the cause, when it is anything else', async () => {
    const client = await server.signIn();
    const upload = bytes => outcome(client.post('/photos', bytes));
    const jpeg = await picture(800, 800).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

    for (const file of [Buffer.alloc(0), 'text', svg, jpeg.subarray(0, jpeg.length / 2)]) {
      expect(await upload(file)).toBe('422 not_a_photo');
    }
    expect(await upload(await picture(8000, 6400).jpeg().toBuffer())).toBe(
      '413 photo_too_many_pixels',
    );
    expect(await upload(Buffer.alloc(15 * 1024 * 1024 + 1))).toBe('413 too_large');
  });
});
