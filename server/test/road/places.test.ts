import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { BUILT_IN_CITIES } from '../../src/reference/cities';
import { ok, outcome } from '../support/client';
import { commandLine, FROM_SOURCE } from '../support/command';
import { useServer } from '../support/server';

const server = useServer();

const place = (lng, lat, properties) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});
const fileOf = (features, more?) =>
  JSON.stringify({ type: 'FeatureCollection', features, ...more });
const send = (file, query = '') => server.operator.post(`/staff/places${query}`, Buffer.from(file));
const near = async (lat, lng) =>
  (await ok(server.guest.get(`/places/restaurants?lat=${lat}&lng=${lng}`))).items;

describe('restaurants', () => {
  it('stand near every city of the demo, nearest first', async () => {
    for (const { lat, lng } of BUILT_IN_CITIES) {
      const distances = (await near(lat, lng)).map(({ distanceM }) => distanceM);
      expect(distances[4]).toBeLessThan(5000);
      expect(distances).toEqual(distances.toSorted((a, b) => a - b));
    }
  });

  it('are measured along the globe, across the date line, and up to 300 km', async () => {
    const features = [
      place(-179.5, 0, { name: 'East' }),
      place(179.5, 2, { name: 'North' }),
      place(179.5, 3, { name: 'Too far' }),
    ];
    await ok(send(fileOf(features)));
    expect(await near(0, 179.5)).toMatchObject([
      { name: 'East', distanceM: 111_195 },
      { name: 'North', distanceM: 222_390 },
    ]);
    expect(await near(1e-200, 179.5)).toHaveLength(2);
    expect(await near(-90, 0)).toEqual([]);
  });

  it('need a point', async () => {
    const { body } = await server.guest.get('/places/restaurants?lat=91');
    expect(body.error.fields).toEqual({ lat: 'too_big', lng: 'required' });
  });
});

describe('an import', () => {
  it('changes nothing the second time, and follows a mapped place that is renamed', async () => {
    const plain = place(10, 10, { name: 'Привал', kind: 'cafe', nearestParkingM: 20.4 });
    const file = name =>
      fileOf([plain, place(10, 10.1, { name, osmId: 7 })], { attribution: '© Mappers' });
    expect(await ok(send(file('Old')))).toMatchObject({ created: 2, updated: 0, unchanged: 0 });
    const stored = await near(10, 10);
    expect(stored[0]).toMatchObject({
      kind: 'cafe',
      nearestParkingM: 20,
      attribution: '© Mappers',
    });

    expect(await ok(send(file('Old')))).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
    expect(await ok(send(file('New')))).toMatchObject({ created: 0, updated: 1, unchanged: 1 });
    expect(await near(10, 10)).toEqual([stored[0], { ...stored[1], name: 'New' }]);
  });

  it("reads Overpass's names, with a byte order mark and decomposed letters", async () => {
    const tags = {
      '@id': 'node/1',
      amenity: 'fast_food',
      name: 'Ёж'.normalize('NFD'),
      'name:en': 'Hedgehog',
    };
    await ok(send(`\uFEFF${fileOf([place(20, 20, tags)], { copyright: 'ODbL' })}`));
    expect(await near(20, 20)).toMatchObject([
      { name: 'Ёж', englishName: 'Hedgehog', kind: 'fast_food', attribution: 'ODbL' },
    ]);
  });

  it('rejects each bad feature with its reason, and stores the rest', async () => {
    const good = place(30, -30, { name: 'Good' });
    const features = [
      good,
      place(30, -30, {}),
      place(30, 120, { name: 'Swapped' }),
      { ...good, geometry: { type: 'Polygon', coordinates: [] } },
      place(30, -30, { name: 'Pump', amenity: 'fuel' }),
      place(30, -30, { name: 'Nul\0' }),
      good,
      null,
    ];
    expect(await ok(send(fileOf(features)))).toMatchObject({
      created: 1,
      rejected: [
        { row: 2, reason: 'properties.name: required' },
        { row: 3, reason: 'geometry.coordinates.1: too_big' },
        { row: 4, reason: 'geometry.type: must be a Point' },
        { row: 5, reason: 'properties.amenity: must be one of restaurant, cafe, fast_food' },
        { row: 6, reason: 'properties.name: invalid' },
        { row: 7, reason: 'the same place as feature 1' },
        { row: 8 },
      ],
    });
    expect(await near(-30, 30)).toMatchObject([{ name: 'Good', kind: 'restaurant' }]);
  });

  it('stores nothing from a file that is empty, cut off or something else', async () => {
    const whole = fileOf([place(40, -40, { name: 'Lost' })]);
    for (const file of ['', whole.slice(0, -5), '[]', fileOf([]), '{"type":"Topology"}']) {
      expect(await outcome(send(file))).toBe('400 invalid_input');
    }
    expect(await near(-40, 40)).toEqual([]);
  });

  it('runs from the command line, which fails if a feature was rejected', async () => {
    const folder = await mkdtemp(join(tmpdir(), 'places-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const path = join(folder, 'places.geojson');
    await writeFile(path, fileOf([place(50, -50, { name: 'Sent' }), place(50, -50, {})]));
    const { run } = commandLine(FROM_SOURCE, {
      SERVER_URL: server.url,
      OPERATOR_TOKEN: server.operator.accessToken,
    });
    await expect(run(['import-places', path, '--attribution', '© Us'])).rejects.toMatchObject({
      stdout: '1 created, 0 updated, 0 unchanged, 1 rejected\n',
      stderr: 'Feature 2: properties.name: required\n',
    });
    expect(await near(-50, 50)).toMatchObject([{ name: 'Sent', attribution: '© Us' }]);
  });
});
