import type { ApiLink, ApiRequest, Reply } from './apiLink';
import type { Random } from './random';
import type { RunReport } from './runReport';

const WRITE_FAULT_PROBABILITY = 0.2;
const READ_FAULT_PROBABILITY = 0.05;
const DELAYED_DELIVERY_PROBABILITY = 0.15;
/** Above the app's limit, after which other writes are sent first. */
const REPEATED_ERROR_COUNT = 5;

const FAULT_WEIGHTS = {
  lostRequest: 3,
  lostReply: 5,
  duplicate: 2,
  delayedRequest: 3,
  delayedDuplicate: 3,
  status500: 1,
  status500AfterCommit: 1,
  repeatedStatus500: 1,
  status503: 1,
  status429: 1,
  captivePortal: 2,
  proxyErrorPage: 1,
};

function buildErrorReply(status: number, code: string): Reply {
  return { status, contentType: 'application/json', body: JSON.stringify({ code, message: code }) };
}

function buildPageReply(status: number): Reply {
  return { status, contentType: 'text/html', body: '<html><body>Sign in to Wi-Fi</body></html>' };
}

const INTERNAL_ERROR_REPLY = buildErrorReply(500, 'internal_error');

/** The network between one phone and the API. It outlives the app's restarts. */
export class FaultyNetwork {
  isOffline = false;
  hasFaults = false;
  private delayedRequests: ApiRequest[] = [];
  private readonly remainingErrorCounts = new Map<string, number>();

  constructor(
    private readonly deliverRequest: ApiLink,
    private readonly random: Random,
    private readonly runReport: RunReport,
  ) {}

  /** Resolves to null when no reply arrives. */
  async sendRequest(request: ApiRequest): Promise<Reply | null> {
    if (this.isOffline) return null;
    if (!this.hasFaults) return this.deliverRequest(request);

    const { writeId = '' } = request;
    const remainingErrorCount = this.remainingErrorCounts.get(writeId);
    if (remainingErrorCount) {
      this.remainingErrorCounts.set(writeId, remainingErrorCount - 1);
      return INTERNAL_ERROR_REPLY;
    }
    const probability = writeId ? WRITE_FAULT_PROBABILITY : READ_FAULT_PROBABILITY;
    if (!this.random.drawBoolean(probability)) return this.deliverRequest(request);

    const fault = this.random.pickKey(FAULT_WEIGHTS);
    this.runReport.incrementCount(`fault.${fault}`);
    return this.injectFault(fault, request);
  }

  /** Delivers each delayed request with `probability`. Its reply is discarded. */
  async deliverDelayedRequests(probability = DELAYED_DELIVERY_PROBABILITY): Promise<void> {
    const dueRequests = this.delayedRequests.filter(() => this.random.drawBoolean(probability));
    this.delayedRequests = this.delayedRequests.filter((request) => !dueRequests.includes(request));
    await Promise.all(dueRequests.map(this.deliverRequest));
  }

  private async injectFault(
    fault: keyof typeof FAULT_WEIGHTS,
    request: ApiRequest,
  ): Promise<Reply | null> {
    switch (fault) {
      case 'lostRequest':
        return null;
      case 'lostReply':
        await this.deliverRequest(request);
        return null;
      case 'duplicate':
        await this.deliverRequest(request);
        return this.deliverRequest(request);
      case 'delayedRequest':
        this.delayedRequests.push(request);
        return null;
      case 'delayedDuplicate':
        this.delayedRequests.push(request);
        return this.deliverRequest(request);
      case 'status500':
        return INTERNAL_ERROR_REPLY;
      case 'status500AfterCommit':
        await this.deliverRequest(request);
        return INTERNAL_ERROR_REPLY;
      case 'repeatedStatus500':
        if (request.writeId) this.remainingErrorCounts.set(request.writeId, REPEATED_ERROR_COUNT);
        return INTERNAL_ERROR_REPLY;
      case 'status503':
        return buildErrorReply(503, 'database_unavailable');
      case 'status429':
        return buildErrorReply(429, 'rate_limited');
      case 'captivePortal':
        return buildPageReply(200);
      case 'proxyErrorPage':
        return buildPageReply(this.random.pickItem([401, 403, 404, 502]));
    }
  }
}
