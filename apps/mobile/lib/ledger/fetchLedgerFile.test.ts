import { getErrorCode } from '@/lib/api/apiError';
import { FakeResponse, installFakeApi } from '@/test/fakeApi';
import { openTestAccount } from '@/test/openTestAccount';
import { fetchLedgerFile } from './fetchLedgerFile';

/** `body` is text, as on the wire, so that axios decides whether to parse it. */
async function fetchWithReply(status: number, body: string, contentType: string) {
  installFakeApi({ 'GET /export': new FakeResponse(status, body, contentType) });
  return fetchLedgerFile((await openTestAccount()).client);
}

it('returns the CSV as text', async () => {
  const { content } = await fetchWithReply(200, 'Date,Amount\r\n', 'text/csv');
  expect(content).toBe('\ufeffDate,Amount\r\n');
});

it('rejects with the code of an API error', async () => {
  const body = JSON.stringify({ code: 'rate_limited', message: 'Too many requests' });
  const code = await fetchWithReply(429, body, 'application/json').catch(getErrorCode);
  expect(code).toBe('rate_limited');
});
