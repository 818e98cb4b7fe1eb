import { parseArgs } from 'node:util';
import { runSimulation } from '../simulation/runSimulation';
import { runScript } from '../stack/runScript';

const MAX_PRINTED_VIOLATIONS = 10;

function parseInteger(optionName: string, text: string): number {
  if (!/^\d{1,9}$/.test(text)) {
    throw new Error(`--${optionName} must be an integer from 0 to 999999999, received "${text}"`);
  }
  return Number(text);
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      operations: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const { counts, violations } = await runSimulation({
    operationCount: parseInteger('operations', values.operations),
    seed: parseInteger('seed', values.seed),
  });

  for (const name of Object.keys(counts).sort()) console.log(`${name.padEnd(40)}${counts[name]}`);
  if (violations.length > 0) {
    throw new Error(`Violations:\n${violations.slice(0, MAX_PRINTED_VIOLATIONS).join('\n')}`);
  }
  console.log('No violations');
});
