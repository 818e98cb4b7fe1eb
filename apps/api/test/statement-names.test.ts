import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const SOURCE_DIRECTORY = new URL('../src/', import.meta.url);

function listStatementNames(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => readFileSync(new URL(fileName, SOURCE_DIRECTORY), 'utf8'))
    .flatMap((source) => [...source.matchAll(/\.prepare\(\s*'(\w+)'/g)].map(([, name]) => name));
}

// A duplicate name fails only on a connection that has already run the other statement.
test('every prepared statement has a unique name', () => {
  const names = listStatementNames();
  expect(names).not.toHaveLength(0);
  expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
});
