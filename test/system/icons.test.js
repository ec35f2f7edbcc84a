import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

test('the app ships the icons that it names, and no others', () => {
  const named = execFileSync(process.execPath, ['dev/tools/pick-icons.js'], { encoding: 'utf8' });
  assert.ok(readFileSync('src/assets/icons.json', 'utf8') === named, 'Run: npm run icons');
});
