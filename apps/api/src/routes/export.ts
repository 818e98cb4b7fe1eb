import type { ServerResponse } from 'node:http';
import { finished, type Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { EXPORT_LIMITS, RATE_LIMITS, scaleRateLimit } from '../limits';
import { csvStreamSchema, exportQuerySchema, type ExportQuery } from '../schemas/export';
import { runExport } from '../services/export/run';

/** Unlike `request.signal`, this also aborts if the client disconnected before the handler ran. */
function createCloseSignal(response: ServerResponse): AbortSignal {
  const controller = new AbortController();
  finished(response, () => controller.abort());
  return controller.signal;
}

function getFileName({ userId, groupId }: ExportQuery): string {
  const subject = groupId ? `group-${groupId}` : userId ? `user-${userId}` : 'ledger';
  return `pitsplit-${subject}-${new Date().toISOString().slice(0, 10)}.csv`;
}

/** Resolves when the download has completed, failed or timed out. */
async function sendCsv(reply: FastifyReply, csv: Readable, fileName: string): Promise<void> {
  reply.raw.setTimeout(EXPORT_LIMITS.idleTimeoutMs, () => reply.raw.destroy());
  void reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(csv);
  // Awaiting `reply` would never resume after a disconnect.
  await new Promise((resolve) => finished(reply.raw, resolve));
}

export const exportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/export',
    {
      schema: {
        operationId: 'exportLedger',
        querystring: exportQuerySchema,
        produces: ['text/csv'],
        response: { 200: csvStreamSchema },
      },
      config: { rateLimit: scaleRateLimit(RATE_LIMITS.export, app.config.rateLimitMultiplier) },
    },
    async ({ userId, query }, reply) => {
      const signal = createCloseSignal(reply.raw);
      const request = { userId, query, signal };
      try {
        await runExport(app.db, request, (csv) => sendCsv(reply, csv, getFileName(query)));
      } catch (error) {
        // A cancellation has no client to answer, and is not a server failure.
        if (error !== signal.reason) throw error;
      }
    },
  );
};
