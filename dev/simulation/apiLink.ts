import pLimit from 'p-limit';
import { z } from 'zod';
import type { Model } from './model';
import type { Report } from './report';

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

const errorBodySchema = z.object({ code: z.string() });

const EXPECTED_REFUSAL_CODES = [
  'former_friend_debt_increase',
  'id_conflict',
  'newer_settlement',
  'not_found',
  'overpayment',
  'participant_not_friend',
  'stale_edit',
  'trip_date_out_of_range',
  'trip_deleted',
];

function parseErrorCode({ body }: Reply): string {
  return errorBodySchema.parse(JSON.parse(body)).code;
}

async function fetchReply({ url, method, headers, body }: ApiRequest): Promise<Reply> {
  const response = await fetch(url, { method, headers, body });
  const contentType = response.headers.get('content-type') ?? '';
  return { status: response.status, contentType, body: await response.text() };
}

/**
 * The fault-free last hop to the real API. Writes and ledger reads pass one at a time, so that the
 * model knows their order. Each ledger gains a `snapshotIndex`, which the app caches with it.
 */
export function createApiLink(model: Model, report: Report): ApiLink {
  const runExclusively = pLimit(1);

  async function deliverWrite(request: ApiRequest, writeId: string): Promise<Reply> {
    const reply = await fetchReply(request);
    if (reply.status < 300) {
      if (model.getWrite(writeId).appliedIndex !== null) report.incrementCount('server.replay');
      model.applyWrite(writeId);
    } else {
      report.incrementCount(`refusal.${parseErrorCode(reply)}`);
    }
    return reply;
  }

  async function readLedger(request: ApiRequest): Promise<Reply> {
    const reply = await fetchReply(request);
    const snapshotIndex = model.takeSnapshot(request.userId);
    const ledger = JSON.parse(reply.body) as object;
    return { ...reply, body: JSON.stringify({ ...ledger, snapshotIndex }) };
  }

  function routeRequest(request: ApiRequest): Promise<Reply> {
    if (request.writeId) return runExclusively(deliverWrite, request, request.writeId);
    const isLedgerRead = new URL(request.url).pathname === '/ledger';
    return isLedgerRead ? runExclusively(readLedger, request) : fetchReply(request);
  }

  return async (request) => {
    report.incrementCount('server.request');
    const reply = await routeRequest(request).catch((error: unknown) => {
      report.addViolation(`${request.method} ${request.url}: ${String(error)}`);
      throw error;
    });
    if (reply.status >= 300 && !EXPECTED_REFUSAL_CODES.includes(parseErrorCode(reply))) {
      report.addViolation(`${request.method} ${request.url}: ${reply.status} ${reply.body}`);
    }
    return reply;
  };
}
