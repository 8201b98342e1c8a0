import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foldText, formatCount, formatList } from '../../text/index.js';

test('foldText removes case and accents', () => {
  assert.equal(foldText('Café MÜLLER'), 'cafe muller');
});

test('formatCount uses the singular for 1', () => {
  assert.equal(formatCount(1, 'order'), '1 order');
});

test('formatCount groups thousands', () => {
  assert.equal(formatCount(1709, 'order'), '1,709 orders');
});

test('formatList joins the last phrase with "and"', () => {
  assert.equal(formatList(['eggs', 'rice', 'onion']), 'eggs, rice and onion');
});
