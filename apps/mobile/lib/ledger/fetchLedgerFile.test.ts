import { setRegionalFormat } from '@pitsplit/shared';
import { getErrorCode } from '@/lib/api/apiError';
import { FakeResponse, installFakeApi } from '@/test/fakeApi';
import { openTestAccount } from '@/test/openTestAccount';
import { setSystemTimeZone } from '@/test/setSystemTimeZone';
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

it.each([
  [undefined, 'ledger'],
  [{ groupId: 'group', name: 'Alps 2027 🏔️' }, 'alps-2027'],
  [{ userId: 'user', name: '../Zoë #42' }, 'zoë-42'],
  [{ userId: 'user', name: '李明' }, '李明'],
])('names the file of %j after its subject and the date', async (subject, expected) => {
  installFakeApi({ 'GET /export': new FakeResponse(200, '', 'text/csv') });
  const { fileName } = await fetchLedgerFile((await openTestAccount()).client, subject);
  expect(fileName).toMatch(new RegExp(`^pitsplit-${expected}-\\d{4}-\\d\\d-\\d\\d\\.csv$`));
});

it("asks for the region's decimal mark and the phone's time zone", async () => {
  setRegionalFormat({ regionCode: 'DE', languageTags: ['de-DE'] });
  jest.useFakeTimers({ advanceTimers: true });
  setSystemTimeZone('Europe/Berlin');
  installFakeApi({
    'GET /export': ({ query }) =>
      new FakeResponse(200, `${query.decimalMark} ${query.timeZone}`, 'text/csv'),
  });
  const { content } = await fetchLedgerFile((await openTestAccount()).client);
  expect(content).toBe('\ufeff, Europe/Berlin');
});
