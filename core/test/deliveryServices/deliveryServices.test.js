import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DELIVERY_SERVICES, MAX_DOMAIN_COUNT, parseDomain } from '../../deliveryServices/index.js';

const DOMAIN_CASES = [
  ['dominos.com', 'dominos.com'],
  ['  Dominos.com ', 'dominos.com'],
  ['www.just-eat.co.uk', 'just-eat.co.uk'],
  ['HTTPS://www.ubereats.com/gb/store?id=1#menu', 'ubereats.com'],
  ['order.pizzahut.com:443', 'order.pizzahut.com'],
  ['wolt.com.', 'wolt.com'],
  ['', null],
  ['dominos', null],
  ['pizza hut.com', null],
  ['sam@example.com', null],
  ['wolt..com', null],
  ['12.50', null],
];

for (const [text, expectedDomain] of DOMAIN_CASES) {
  test(`parseDomain returns ${expectedDomain} for "${text}"`, () => {
    assert.equal(parseDomain(text), expectedDomain);
  });
}

test('parseDomain returns null for a domain longer than 253 characters', () => {
  assert.equal(parseDomain(`${'a'.repeat(250)}.com`), null);
});

const serviceDomains = DELIVERY_SERVICES.flatMap((service) => service.domains);

test('DELIVERY_SERVICES lists domains in the form that parseDomain returns', () => {
  assert.deepEqual(serviceDomains.map(parseDomain), serviceDomains);
});

test('DELIVERY_SERVICES lists fewer domains than MAX_DOMAIN_COUNT', () => {
  assert.ok(serviceDomains.length < MAX_DOMAIN_COUNT);
});
