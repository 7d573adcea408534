import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { packagePath } from './package-path';
import { readSettings, Settings } from './settings';

const page = readFileSync(packagePath('docs', 'settings.md'), 'utf8');
const rows = [...page.matchAll(/^\| `([A-Z0-9_]+)` +\| (.*?) +\|/gm)].map(([, name, fallback]) => ({
  name,
  fallback,
}));

test('docs/settings.md lists every setting, and no other', () => {
  expect(rows.map(({ name }) => name).sort()).toEqual(Object.keys(Settings.shape).sort());
});

test('giving a setting the default that the page states changes nothing', () => {
  const defaults = readSettings({});
  const stated = rows.filter(
    ({ name, fallback }) => /^`[^`]+`$/.test(fallback) && defaults[name] !== undefined,
  );
  expect(stated.length).toBeGreaterThan(4);
  expect(
    readSettings(Object.fromEntries(stated.map(({ name, fallback }) => [name, fallback.slice(1, -1)]))),
  ).toEqual(defaults);
});
