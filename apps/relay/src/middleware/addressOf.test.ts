import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addressOf } from './addressOf';

it.each([
  ['192.0.2.7', '::ffff:192.0.2.7'],
  ['192.0.2.7', '192.0.2.7:51234'],
  ['2001:db8:0:100::1', '2001:DB8:0:1ff:a:b:c:d'],
  ['2001:db8::1', '[2001:db8::1]:443'],
])('counts %s and %s as one network', (one, other) => {
  expect(addressOf({ ip: one })).toBe(addressOf({ ip: other }));
});

it.each([
  ['192.0.2.7', '192.0.2.8'],
  ['::ffff:192.0.2.7', '::ffff:192.0.2.8'],
  ['2001:db8:0:100::1', '2001:db8:0:200::1'],
])('tells %s from %s', (one, other) => {
  expect(addressOf({ ip: one })).not.toBe(addressOf({ ip: other }));
});

it('lets no made-up address name a counter of its own', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.ipV4Extended(), fc.ipV6()), (ip) =>
      /^(unknown|[\d.]{7,27})$/.test(addressOf({ ip })),
    ),
    { seed: 1 },
  );
});
