import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { scripts } from '../package.json';

const dockerfile = readFileSync(new URL('../Dockerfile', import.meta.url), 'utf8');
const [executable, ...commandArguments] = JSON.parse(dockerfile.match(/^CMD (.+)$/m)[1]);

test("the image's command refuses to start without TRUST_PROXY", () => {
  const { status, stderr } = spawnSync(executable, commandArguments, {
    env: { PATH: process.env.PATH },
    encoding: 'utf8',
  });
  expect(status).not.toBe(0);
  expect(stderr).toContain('TRUST_PROXY');
});

test('the image starts the server as `npm start` does', () => {
  expect(commandArguments.at(-1)).toContain(`exec ${scripts.start}`);
});
