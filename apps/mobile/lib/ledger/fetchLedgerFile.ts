import { getRegionalFormat } from '@pitsplit/shared';
import { exportLedger } from '@/lib/api/generated';
import type { Client } from '@/lib/api/generated/client';
import { toLocalTime } from '@/lib/dates';
import { getSystemTimeZone } from '@/lib/timeZone';

const BYTE_ORDER_MARK = '\ufeff';
/** Years of history take longer to download than the default timeout allows. */
const EXPORT_TIMEOUT_MS = 60_000;

/** A file name has at most 255 bytes, and a character at most 4. */
const MAX_NAME_CODE_POINTS = 40;

/** A user or a group, by one of the ids. */
export interface ExportSubject {
  userId?: string;
  groupId?: string;
  name: string;
}

/** pitsplit-alps-2027-2027-01-10.csv */
function getFileName(subjectName: string): string {
  const words = Array.from(subjectName.toLowerCase())
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('')
    .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return `${['pitsplit', ...(words ?? []), toLocalTime().format('YYYY-MM-DD')].join('-')}.csv`;
}

/** Downloads the CSV of `subject`, or of the whole ledger, in the region's spreadsheet format. */
export async function fetchLedgerFile(client: Client, subject?: ExportSubject) {
  const { data } = await exportLedger({
    client,
    query: {
      userId: subject?.userId,
      groupId: subject?.groupId,
      decimalMark: getRegionalFormat().decimalMark === ',' ? ',' : '.',
      timeZone: getSystemTimeZone(),
    },
    timeout: EXPORT_TIMEOUT_MS,
    // The generated 'text' leaves a JSON error body unparsed. Without it, axios keeps CSV as text.
    responseType: undefined,
  });
  return {
    fileName: getFileName(subject?.name ?? 'ledger'),
    mimeType: 'text/csv',
    // Decoding the response may strip the mark, without which Excel misreads accents.
    content: data.startsWith(BYTE_ORDER_MARK) ? data : `${BYTE_ORDER_MARK}${data}`,
  };
}
