import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  displayNameSchema,
  emailCodeSchema,
  emailSchema,
  groupNameSchema,
  inviteCodeSchema,
} from '../../accounts/index.js';

const SCHEMAS = { displayNameSchema, emailCodeSchema, emailSchema, groupNameSchema, inviteCodeSchema };

for (const [schemaName, description, input, expectedValue] of [
  ['emailSchema', 'mixed case and padding', ' Maya.Lee+Food@Example.COM\n', 'maya.lee+food@example.com'],
  ['emailSchema', 'invisible characters', '\u200bmaya@example.com\u00a0', 'maya@example.com'],
  ['emailSchema', 'full-width characters', 'ｍａｙａ＠example.com', 'maya@example.com'],
  ['emailSchema', 'an apostrophe', "o'brien@example.co.uk", "o'brien@example.co.uk"],
  ['emailCodeSchema', 'spaces and a leading zero', ' 012 345 ', '012345'],
  ['emailCodeSchema', 'full-width digits', '１２３４５６', '123456'],
  ['inviteCodeSchema', 'lowercase and spaces', ' k7m 2qx ', 'K7M2QX'],
  ['inviteCodeSchema', 'a dash', 'K7M–2QX', 'K7M2QX'],
  ['displayNameSchema', 'repeated whitespace', ' Maya \t\n Lee ', 'Maya Lee'],
  ['displayNameSchema', 'NUL and an unpaired surrogate', 'Ma\u0000ya\ud83c', 'Maya'],
  ['displayNameSchema', 'a direction override', '\u202eMaya', 'Maya'],
  ['displayNameSchema', 'a combining accent', 'Zoe\u0308', 'Zo\u00eb'],
  ['displayNameSchema', 'a joined emoji', '👩\u200d🍳', '👩\u200d🍳'],
  ['displayNameSchema', '40 emoji', '🍕'.repeat(40), '🍕'.repeat(40)],
  ['groupNameSchema', 'non-Latin text', '節約クラブ', '節約クラブ'],
]) {
  test(`${schemaName} accepts ${description}`, () => {
    assert.equal(SCHEMAS[schemaName].parse(input), expectedValue);
  });
}

for (const [schemaName, description, input, expectedMessage] of [
  ['emailSchema', 'blank text', ' ', 'Enter your email address.'],
  ['emailSchema', 'a missing top-level domain', 'maya@example', 'That doesn’t look like an email address.'],
  ['emailSchema', 'two addresses', 'a@example.com,b@example.com', 'That doesn’t look like an email address.'],
  ['emailSchema', '255 characters', `${'a'.repeat(243)}@example.com`, 'That email address is too long.'],
  ['emailCodeSchema', 'five digits', '12345', 'Enter the 6-digit code from the email.'],
  ['emailCodeSchema', 'a letter', '12345O', 'Enter the 6-digit code from the email.'],
  ['inviteCodeSchema', 'seven characters', 'K7M2QXA', 'An invite code has 6 letters and numbers.'],
  ['displayNameSchema', 'only invisible characters', '\u200b\u0000 ', 'Enter a name your friends will know.'],
  ['displayNameSchema', '41 characters', 'a'.repeat(41), 'Keep it to 40 characters or fewer.'],
  ['groupNameSchema', 'empty text', '', 'Give your group a name.'],
]) {
  test(`${schemaName} rejects ${description}`, () => {
    assert.equal(SCHEMAS[schemaName].safeParse(input).error.issues[0].message, expectedMessage);
  });
}

test('displayNameSchema returns its own output unchanged, so the backend stores what the form shows', () => {
  const property = fc.property(fc.string({ unit: 'binary' }), (text) => {
    const name = displayNameSchema.parse(`A${text}`);
    assert.equal(displayNameSchema.parse(name), name);
  });
  fc.assert(property, { seed: 1 });
});
