import * as fc from 'fast-check';

import { scenarioArbitrary } from './scenario';
import { Simulation } from './simulation';

// One test runs the scenario of one seed. To split a long run among processes, give each its own
// SIMULATION_SEED. To replay a seed and shrink its scenario, also set SIMULATION_RUN_COUNT=1.
const firstSeed = Number(process.env.SIMULATION_SEED ?? 1);
const runCount = Number(process.env.SIMULATION_RUN_COUNT ?? 200);
const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);

const SHRINK_TIMEOUT_MS = 600_000;

test.each(seeds)(
  'keeps every invariant in the scenario of seed %i',
  async (seed) => {
    const property = fc.property(scenarioArbitrary, (scenario) => new Simulation(scenario).run());

    await fc.assert(property, { seed, numRuns: 1, endOnFailure: runCount > 1 });
  },
  SHRINK_TIMEOUT_MS,
);
