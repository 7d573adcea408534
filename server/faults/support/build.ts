import { execFileSync } from 'node:child_process';

/** These tests run the built program, so it must be no older than the source. */
export function setup(): void {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts', 'server'], { stdio: 'inherit' });
}
