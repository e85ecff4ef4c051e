import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeather } from './weather';

const TIMES = Array.from({ length: 600 }, (_, index) => index / 10);

test('the deck rolls and lightning strikes', () => {
  const samples = TIMES.map((time) => getWeather(time, false));

  assert.ok(samples.some(({ roll }) => roll > 0.05));
  assert.ok(samples.some(({ flash }) => flash === 1));
});

test('reduced motion has no roll, pitch or lightning', () => {
  const samples = TIMES.map((time) => getWeather(time, true));

  assert.ok(samples.every(({ roll, pitch, flash }) => roll === 0 && pitch === 0 && flash === 0));
});
