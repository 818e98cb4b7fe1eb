import { setTimeout as sleep } from 'node:timers/promises';
import { ERROR_CODES } from '@pitsplit/shared';
import { ApiError } from '@pitsplit/shared/server';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

export const SWITCHES_PATH = '/switches';

const MAX_DELAY_MS = 120_000;

const switchesSchema = z.strictObject({
  delayMs: z.int().min(0).max(MAX_DELAY_MS),
  isOffline: z.boolean(),
  refusalCode: z.enum(ERROR_CODES).nullable(),
  refusalScope: z.enum(['writes', 'all']),
});

export type Switches = z.output<typeof switchesSchema>;

/** Closes the connection without a reply, which a client sees as a network failure. */
export function dropConnection(reply: FastifyReply): void {
  reply.hijack();
  reply.request.raw.socket.destroy();
}

/** Serves `SWITCHES_PATH`, and applies the switches to every other request. */
export function registerSwitches(app: FastifyInstance, onOffline: () => void): Readonly<Switches> {
  const switches: Switches = {
    delayMs: 0,
    isOffline: false,
    refusalCode: null,
    refusalScope: 'writes',
  };

  app.get(SWITCHES_PATH, () => switches);
  app.patch(SWITCHES_PATH, ({ body }) => {
    Object.assign(switches, switchesSchema.partial().parse(body));
    if (switches.isOffline) onOffline();
    return switches;
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.routeOptions.url === SWITCHES_PATH) return;
    if (switches.isOffline) return dropConnection(reply);
    if (switches.delayMs > 0) await sleep(switches.delayMs);
    if (switches.refusalCode && (switches.refusalScope === 'all' || request.method !== 'GET')) {
      throw new ApiError(switches.refusalCode, 'Refused by the refusalCode switch');
    }
  });

  return switches;
}
