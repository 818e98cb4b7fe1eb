import { exportLedger } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { toLocalTime } from '@/lib/dates';

const BYTE_ORDER_MARK = '\ufeff';
/** Years of history take longer to download than the default timeout allows. */
const EXPORT_TIMEOUT_MS = 60_000;

/** Downloads the CSV of the whole ledger, or of the ledger with `userId`. */
export async function fetchLedgerFile(client: Client, userId?: string) {
  const { data } = await exportLedger({
    client,
    query: { userId },
    timeout: EXPORT_TIMEOUT_MS,
    // The generated 'text' leaves a JSON error body unparsed. Without it, axios keeps CSV as text.
    responseType: undefined,
  });
  return {
    fileName: `pitsplit-${toLocalTime().format('YYYY-MM-DD')}.csv`,
    mimeType: 'text/csv',
    // Decoding the response may strip the mark, without which Excel misreads accents.
    content: data.startsWith(BYTE_ORDER_MARK) ? data : `${BYTE_ORDER_MARK}${data}`,
  };
}
