// Runs every suite, also after one has failed, so that one run shows all that is wrong.
import { ensureChromium } from './chromium';
import { npm } from './tools';

const SUITES = {
  'Rules and server': ['exec', '--no', '--', 'vitest', 'run'],
  'App components': ['test', '--workspace=mobile-app'],
  Browser: ['exec', '--no', '--', 'playwright', 'test'],
};

const env = { CHROMIUM_PATH: await ensureChromium() };
const results = Object.entries(SUITES).map(([name, args]) => {
  console.log(`\n== ${name}`);
  const started = performance.now();
  return { name, hasPassed: npm(args, env), seconds: Math.round((performance.now() - started) / 1000) };
});

console.log();
for (const { name, hasPassed, seconds } of results) {
  console.log(`${name}: ${hasPassed ? 'passed' : 'FAILED'} in ${seconds} s`);
}
process.exitCode = results.every(({ hasPassed }) => hasPassed) ? 0 : 1;
