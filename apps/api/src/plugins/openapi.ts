import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import { apiErrorSchema, components } from '../schemas/common';

// fastify-type-provider-zod's own transform emits each component twice, with and without an
// "Input" suffix, so Trip and TripInput would collide. This one keeps the registered names.

const SECURITY_SCHEMES = { bearerAuth: { type: 'http', scheme: 'bearer' } } as const;

const getComponentUri = (id: string) => `#/components/schemas/${id}`;

/** A reference for a registered component, and an inline JSON Schema for any other zod schema. */
function toJsonSchema(schema: unknown): unknown {
  if (!(schema instanceof z.ZodType)) return schema;
  const id = components.get(schema)?.id;
  if (id !== undefined) return { $ref: getComponentUri(id) };
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
  return jsonSchema;
}

const ERROR_RESPONSE = {
  description: 'A refusal or a failure',
  content: { 'application/json': { schema: toJsonSchema(apiErrorSchema) } },
};

function mapValues(record: object, convert: (value: unknown) => unknown) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));
}

function toOperation({ response, ...request }: FastifySchema): FastifySchema {
  const responses = Object.assign({ default: ERROR_RESPONSE }, response);
  return { ...mapValues(request, toJsonSchema), response: mapValues(responses, toJsonSchema) };
}

function buildComponentSchemas(): Record<string, object> {
  const { schemas } = z.toJSONSchema(components, { io: 'input', uri: getComponentUri });
  return Object.fromEntries(
    Object.entries(schemas).map(([id, { $id: _id, $schema: _dialect, ...schema }]) => [id, schema]),
  );
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'PitSplit API', version: '1.0.0' },
      components: { securitySchemes: SECURITY_SCHEMES },
      security: [{ bearerAuth: [] }],
    },
    transform: ({ schema, url }) => ({ schema: toOperation(schema), url }),
    transformObject: (document) => ({
      ...('openapiObject' in document && document.openapiObject),
      components: { securitySchemes: SECURITY_SCHEMES, schemas: buildComponentSchemas() },
    }),
  });
}
