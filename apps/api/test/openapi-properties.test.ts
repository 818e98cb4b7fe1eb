import { once } from 'node:events';
import { connect } from 'node:net';
import { ERROR_CODES } from '@pitsplit/shared';
import fc from 'fast-check';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { useTestApp } from './support/app';
import { dumpDatabase, queryRows } from './support/database';
import { startStubUpstream } from './support/geo-upstream';
import { COMMON_HEADER_PATHS, listEdgeValues, OPERATIONS } from './support/openapi-fields';
import { buildValidRequest, createScenario, sendRequest } from './support/openapi-requests';

const SEED = 20_250_615;
const RANDOM_RUN_COUNT = 25;

const upstream = await startStubUpstream();
const app = await useTestApp({
  TRUST_PROXY: 'true',
  VALHALLA_URL: upstream.url,
  PHOTON_URL: upstream.url,
});

beforeEach(() => {
  // One reply that is valid for both engines.
  upstream.handler.mockImplementation(({ body }) => ({
    features: [],
    trip: { legs: body?.locations.slice(1).map(() => ({ summary: { length: 1 }, shape: '??' })) },
  }));
});

const getField = (request, path) => path.reduce((parent, key) => parent?.[key], request);

function replaceField(parent, [key, ...remainingPath], value) {
  const copy = Array.isArray(parent) ? [...parent] : { ...parent };
  copy[key] = remainingPath.length > 0 ? replaceField(copy[key], remainingPath, value) : value;
  return copy;
}

/** `checkMutations` sends a valid request with fields replaced, and asserts both properties. */
async function createChecker(operation) {
  const scenario = await createScenario(app);
  let validRequest, databaseDump;

  async function renewRequest() {
    await queryRows(app, 'delete from code_attempts');
    validRequest = await buildValidRequest(operation.operationId, scenario);
    databaseDump = await dumpDatabase(app);
  }

  async function checkMutations(mutations) {
    const request = mutations.reduce(
      (result, { path, value }) => replaceField(result, path, value),
      validRequest,
    );
    const response = await sendRequest(app, operation, request);
    const description = `${JSON.stringify(mutations).slice(0, 300)} gave ${response.body.slice(0, 300)}`;
    expect(response.statusCode, description).toBeLessThan(500);
    if (response.statusCode >= 400) {
      expect(ERROR_CODES, description).toContain(response.json().code);
      // The stored refusal is the only row that a refused write may leave.
      await queryRows(app, 'delete from idempotency_keys where refusal is not null');
      expect(await dumpDatabase(app), description).toBe(databaseDump);
    }
    // An accepted write uses up its id and key, and a wrong code counts toward a limit.
    if (operation.method !== 'GET' && response.statusCode !== 400) await renewRequest();
    return response;
  }

  await renewRequest();
  const edgeMutations = operation.fields.flatMap(({ path, schema }) => {
    // Ids that exist, but that name the wrong user or the wrong kind of row.
    const otherIds =
      schema.format === 'uuid' ? [scenario.user.id, scenario.friend.id, scenario.trip.id] : [];
    return [...listEdgeValues(schema, getField(validRequest, path)), ...otherIds].map((value) => ({
      path,
      value,
    }));
  });
  return { checkMutations, edgeMutations };
}

describe.each(OPERATIONS)('$method $urlTemplate', (operation) => {
  let checkMutations, edgeMutations;
  beforeAll(async () => {
    await queryRows(app, 'truncate users, idempotency_keys cascade');
    ({ checkMutations, edgeMutations } = await createChecker(operation));
  });

  test('accepts the request that the mutations start from', async () => {
    const response = await checkMutations([]);
    expect(response.statusCode, response.body).toBeOneOf([200, 204]);
  });

  test('has no server error or partial write for any edge value of any one field', async () => {
    for (const mutation of edgeMutations) await checkMutations([mutation]);
  });

  test('has no server error or partial write for random values in several fields', async () => {
    const randomMutation = fc.record({
      path: fc.constantFrom(...operation.fields.map(({ path }) => path), ...COMMON_HEADER_PATHS),
      value: fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.double(),
        fc.nat(),
        fc.jsonValue({ maxDepth: 2 }),
      ),
    });
    const mutation = fc.oneof(fc.constantFrom(...edgeMutations), randomMutation, randomMutation);
    await fc.assert(
      fc.asyncProperty(fc.array(mutation, { minLength: 1, maxLength: 3 }), async (mutations) => {
        await checkMutations(mutations);
      }),
      { seed: SEED, numRuns: RANDOM_RUN_COUNT },
    );
  });
});

test('a NUL in a header is refused before it reaches a route', async () => {
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(
    'POST /auth/anonymous HTTP/1.1\r\nhost: localhost\r\naccept-language: a\u0000b\r\n\r\n',
  );
  const [reply] = await once(socket, 'data');
  socket.destroy();
  expect(String(reply)).toMatch(/^HTTP\/1.1 400/);
});
