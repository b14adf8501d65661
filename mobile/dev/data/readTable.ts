import { readFileSync, statSync } from 'node:fs';

import { type Info, parse } from 'csv-parse/sync';

const MAX_FILE_SIZE_BYTES = 100_000_000;
/** The comma comes last, because it is also a decimal separator. */
const DELIMITERS = [';', '\t', '|', ','];
/** A header may follow this many lines of titles or comments. */
const MAX_PREAMBLE_LINE_COUNT = 20;
const UNKNOWN_VALUE_PATTERN = /^(|-|na|n\/a|#n\/a|nan|null|none)$/i;
const NUMBER_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

export interface Table {
  path: string;
  delimiter: string;
  header: string[];
  rows: TableRow[];
}

interface HeaderRule {
  description: string;
  isHeader(cells: string[]): boolean;
}

/** Reads a delimited text file from its header row on, without empty rows and repeated headers. */
export function readTable(path: string, rule: HeaderRule): Table {
  const lines = readText(path).split(/\r\n|\r|\n/);
  for (const [index, line] of lines.slice(0, MAX_PREAMBLE_LINE_COUNT).entries()) {
    const delimiter = DELIMITERS.find((candidate) =>
      rule.isHeader(line.split(candidate).map((cell) => cell.replaceAll('"', '').trim())),
    );
    if (!delimiter) continue;
    const [first, ...records] = parseRows(path, lines, index, delimiter);
    const header = first?.cells ?? [];
    const rows = records.filter(({ cells }) => cells.some((cell, at) => cell !== header[at]));
    const table = { path, delimiter, header, rows };
    if (rows.length === 0) throw new Error(`${path}: no rows follow the header`);
    rows.forEach((row) => assertCellCount(table, row));
    return table;
  }
  throw new Error(`${path}: expected a UTF-8 CSV file with a header row of ${rule.description}`);
}

/** NaN unless `cell` is a plain decimal number. */
export function parseNumber({ delimiter }: Table, cell: string): number {
  // Spreadsheets that separate cells with semicolons write decimal commas.
  const text = (delimiter === ';' ? cell.replace(',', '.') : cell).replace('\u2212', '-');
  return NUMBER_PATTERN.test(text) ? Number(text) : NaN;
}

/** Null for an empty cell or an absent column. */
export function readNumber(table: Table, row: TableRow, columnIndex: number): number | null {
  const cell = row.cells[columnIndex] ?? '';
  if (UNKNOWN_VALUE_PATTERN.test(cell)) return null;
  const value = parseNumber(table, cell);
  if (Number.isFinite(value)) return value;
  const column = table.header[columnIndex];
  throw createRowError(table, row, `column ${column} is "${cell}"; expected a number like 1234.5`);
}

export function createRowError(table: Table, row: TableRow, cause: string): Error {
  return new Error(`${table.path}, line ${row.lineNumber}: ${cause}`);
}

export function readText(path: string): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${path}: no such file`);
  if (stats.size > MAX_FILE_SIZE_BYTES) {
    throw new Error(`${path}: size is ${stats.size} bytes; the maximum is ${MAX_FILE_SIZE_BYTES}`);
  }
  return new TextDecoder().decode(readFileSync(path));
}

function parseRows(
  path: string,
  lines: string[],
  startIndex: number,
  delimiter: string,
): TableRow[] {
  const rows: TableRow[] = [];
  const collectRow = (cells: string[], info: Info): null => {
    rows.push({ lineNumber: startIndex + info.lines, cells: cells.map((cell) => cell.trim()) });
    return null;
  };
  try {
    parse(lines.slice(startIndex).join('\n'), {
      delimiter,
      comment: '#',
      comment_no_infix: true,
      trim: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: collectRow,
    });
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, { cause });
  }
  return rows;
}

/** Extra cells mean that a value contains the delimiter, which shifts the columns after it. */
function assertCellCount(table: Table, row: TableRow): void {
  const columnCount = table.header.length;
  if (row.cells.slice(columnCount).every((cell) => cell === '')) return;
  throw createRowError(table, row, `${row.cells.length} cells; the header has ${columnCount}`);
}
