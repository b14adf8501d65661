import { parse } from 'csv-parse/sync';

/** Accepts the separators, line endings, empty rows and unnamed last columns that spreadsheets write. */
export function parseCsv(text: string): string[][] {
  const rows = parse(text, {
    delimiter: /[,;\t]/.exec(text)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
  });
  const columnCount = (rows[0] ?? []).findLastIndex((name) => name !== '') + 1;
  return rows.map((row) => row.slice(0, columnCount));
}
