import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { runOnHermes } from '../../bench/hermes/runOnHermes';
import { COMPUTATION_NAMES, runComputation } from './computations';

const hermesResults = new Map();

before(async () => {
  for await (const [name, result] of runOnHermes('computations', [path.join(__dirname, 'sendResults.ts')])) {
    hermesResults.set(name, result);
  }
});

for (const name of COMPUTATION_NAMES) {
  test(`${name} gives the same result on Hermes as on Node`, () => {
    assert.equal(hermesResults.get(name), runComputation(name));
  });
}
