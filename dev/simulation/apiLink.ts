import http from 'node:http';
import { text } from 'node:stream/consumers';
import type { Limit } from 'p-limit';
import { z } from 'zod';
import type { Model } from './model';
import type { RunReport } from './runReport';
import { ServerAuditor } from './serverAuditor';

export interface ApiRequest {
  userId: string;
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | undefined;
  /** The Idempotency-Key header. Reads have none. */
  writeId: string | undefined;
}

export interface Reply {
  status: number;
  contentType: string;
  body: string;
}

export type ApiLink = (request: ApiRequest) => Promise<Reply>;

export const SNAPSHOT_TAG_PREFIX = 'snapshot:';

const errorBodySchema = z.object({ code: z.string() });
const recordSchema = z.object({ updatedAt: z.string().optional() });
const ledgerSchema = z.looseObject({ appliedWriteIds: z.array(z.string()) });

const EXPECTED_REFUSAL_CODES = [
  'already_applied',
  'duplicate_guest_name',
  'expense_deleted',
  'former_friend_debt_increase',
  'former_member_net_change',
  'newer_settlement',
  'not_found',
  'not_group_member',
  'overpayment',
  'participant_not_friend',
  'stale_edit',
  'trip_date_out_of_range',
  'trip_deleted',
  'void_unavailable',
];

function parseErrorCode({ body }: Reply): string {
  return errorBodySchema.parse(JSON.parse(body)).code;
}

/** Zero for a reply that is not a trip or an expense. */
function parseUpdatedAtMs({ body }: Reply): number {
  const { updatedAt } = recordSchema.parse(JSON.parse(body || '{}'));
  return updatedAt ? Date.parse(updatedAt) : 0;
}

/** Uses `node:http`, which takes a fraction of the CPU time of `fetch`. */
async function fetchReply({ url, method, headers, body }: ApiRequest): Promise<Reply> {
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    http.request(url, { method, headers }, resolve).on('error', reject).end(body);
  });
  const contentType = response.headers['content-type'] ?? '';
  return { status: response.statusCode ?? 0, contentType, body: await text(response) };
}

/**
 * The fault-free last hop to the real API. Writes and ledger reads pass one at a time, so that the
 * model knows their order. Each ledger's `appliedWriteIds` gains a tag that names the model's
 * snapshot, and that the app caches with it.
 */
export function createApiLink(model: Model, runReport: RunReport, runExclusively: Limit): ApiLink {
  const auditor = new ServerAuditor(model, runReport);

  async function deliverWrite(request: ApiRequest, writeId: string): Promise<Reply> {
    const reply = await fetchReply(request);
    if (reply.status < 300) auditor.auditAcceptance(writeId, parseUpdatedAtMs(reply));
    else auditor.auditRefusal(writeId, parseErrorCode(reply));
    return reply;
  }

  async function readLedger(request: ApiRequest): Promise<Reply> {
    const reply = await fetchReply(request);
    const ledger = ledgerSchema.parse(JSON.parse(reply.body));
    ledger.appliedWriteIds.push(SNAPSHOT_TAG_PREFIX + model.takeSnapshot());
    return { ...reply, body: JSON.stringify(ledger) };
  }

  function routeRequest(request: ApiRequest): Promise<Reply> {
    if (request.writeId) return runExclusively(deliverWrite, request, request.writeId);
    const isLedgerRead = new URL(request.url).pathname === '/ledger';
    return isLedgerRead ? runExclusively(readLedger, request) : fetchReply(request);
  }

  return async (request) => {
    runReport.incrementCount('server.request');
    const reply = await routeRequest(request).catch((error: unknown) => {
      runReport.addViolation(`${request.method} ${request.url}: ${String(error)}`);
      throw error;
    });
    if (reply.status >= 300 && !EXPECTED_REFUSAL_CODES.includes(parseErrorCode(reply))) {
      runReport.addViolation(`${request.method} ${request.url}: ${reply.status} ${reply.body}`);
    }
    return reply;
  };
}
