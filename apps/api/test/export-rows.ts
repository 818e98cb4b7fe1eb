import { parse } from 'csv-parse/sync';

export async function exportRows(user, query = '') {
  return parse(await user.getBody(`/export${query}`), { bom: true, columns: true });
}

/** As a spreadsheet's SUM, without floating-point residue. */
export function sumColumn(rows, header: string): number {
  return rows.reduce((sum, row) => sum + Math.round(Number(row[header]) * 1000), 0) / 1000;
}
