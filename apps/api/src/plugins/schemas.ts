import type { FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/**
 * Checks requests and replies against the routes' schemas, compiled once. The type provider's own
 * serializer calls `z.encode`, which zod always interprets.
 */
export function registerSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    const compiledSchema = z.compile(schema);
    return (reply) => JSON.stringify(compiledSchema.parse(reply));
  });
}
