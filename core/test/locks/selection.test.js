import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDomainField, EMPTY_SELECTION, formatSelection, mergeSelections } from '../../locks/index.js';

const FIFTY_DOMAINS = Array.from({ length: 50 }, (_, domainIndex) => `pizza${domainIndex}.example`);

test('formatSelection adds the picker’s websites to the listed domains', () => {
  const selection = {
    picked_apps: { token: 'token', app_count: 3, category_count: 1, website_count: 1 },
    package_names: [],
    domains: ['doordash.com'],
  };

  assert.equal(formatSelection(selection), '3 apps, 1 app category and 2 websites');
});

test('mergeSelections keeps the domains of the first selection at the limit of 50', () => {
  const { domains } = mergeSelections(
    { ...EMPTY_SELECTION, domains: ['doordash.com'] },
    { ...EMPTY_SELECTION, domains: FIFTY_DOMAINS },
  );

  assert.deepEqual(domains, ['doordash.com', ...FIFTY_DOMAINS.slice(0, 49)]);
});

test('createDomainField reduces a pasted address to its domain', () => {
  assert.equal(createDomainField([]).parse(' https://www.Pizza.example/menu?x=1 '), 'pizza.example');
});

for (const [title, domains, text, expectedMessage] of [
  ['text without a domain', [], 'pizza place', 'Enter a website, like pizzaplace.com.'],
  ['a listed domain', ['doordash.com'], 'www.doordash.com', 'That one’s already on your list.'],
  ['a 51st domain', FIFTY_DOMAINS, 'tacos.example', 'You can block up to 50 websites. Uncheck a few first.'],
]) {
  test(`createDomainField refuses ${title}`, () => {
    assert.equal(createDomainField(domains).safeParse(text).error.issues[0].message, expectedMessage);
  });
}
