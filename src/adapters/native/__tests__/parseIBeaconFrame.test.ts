import fc from 'fast-check';

import { parseIBeaconFrame } from '../beacons/parseIBeaconFrame';

test.each([
  ['TAACFeLFbbXf+0jSsGDQ9acQluAAZAAAxQ==', 'e2c56db5-dffb-48d2-b060-d0f5a71096e0', 100, 0],
  ['TAACFaSVuzDFsUtEtRITcPAtdN4CDikFEA==', 'a495bb30-c5b1-4b44-b512-1370f02d74de', 526, 10501],
  ['TAACFQAFAAEAABAAgAAAgF+bATEAAmxmww==', '00050001-0000-1000-8000-00805f9b0131', 2, 27750],
])('parses the captured frame %s', (manufacturerData, uuid, major, minor) => {
  expect(parseIBeaconFrame(manufacturerData)).toEqual({ uuid, major, minor });
});

test.each([
  ['an AltBeacon', 'GAG+rC8jRFTPbUoPrfL0kRup/6YABQADvgI='],
  ['another Apple frame type', 'TAAQBUQcvQjF'],
  ['a truncated frame', '4AC+'],
  ['an iBeacon without its last byte', 'TAACFeLFbbXf+0jSsGDQ9acQluAAZAAA'],
  ['no manufacturer data', null],
])('returns null for %s', (_description, manufacturerData) => {
  expect(parseIBeaconFrame(manufacturerData)).toBeNull();
});

test('agrees with a Buffer-based parser on random bytes', () => {
  const prefixes = fc.constantFrom('', '4c00', '4c0002', '4c000215');
  const payloads = fc.uint8Array({ maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(prefixes, payloads, (prefix, payload) => {
      const frame = Buffer.concat([Buffer.from(prefix, 'hex'), payload]);
      const readHex = (start, end) => frame.toString('hex', start, end);
      const expected =
        frame.length >= 25 && readHex(0, 4) === '4c000215'
          ? {
              uuid: [
                readHex(4, 8),
                readHex(8, 10),
                readHex(10, 12),
                readHex(12, 14),
                readHex(14, 20),
              ].join('-'),
              major: frame.readUInt16BE(20),
              minor: frame.readUInt16BE(22),
            }
          : null;
      expect(parseIBeaconFrame(frame.toString('base64'))).toEqual(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
