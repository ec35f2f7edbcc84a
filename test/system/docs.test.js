import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

test('the API reference is the one that the schemas generate', () => {
  const generated = execFileSync(process.execPath, ['dev/tools/api-reference.js'], {
    encoding: 'utf8',
  });
  assert.ok(readFileSync('docs/api.md', 'utf8') === generated, 'Run: npm run docs:api');
});
