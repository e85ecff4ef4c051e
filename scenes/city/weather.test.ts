import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeather } from './weather';

const SAMPLE_TIMES_SECONDS = Array.from({ length: 600 }, (_, index) => index / 10);

test('the deck rolls', () => {
  assert.ok(SAMPLE_TIMES_SECONDS.some((time) => getWeather(time, false).roll > 0.05));
});

test('lightning strikes', () => {
  assert.ok(SAMPLE_TIMES_SECONDS.some((time) => getWeather(time, false).flash === 1));
});

test('reduced motion has no roll, pitch or lightning', () => {
  const samples = SAMPLE_TIMES_SECONDS.map((time) => getWeather(time, true));

  assert.ok(samples.every(({ roll, pitch, flash }) => roll === 0 && pitch === 0 && flash === 0));
});
