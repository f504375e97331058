// Reads the CSV files in data/.
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

/** Returns the rows of `data/<fileName>`, keyed by its header row. */
export function readTable<Row>(fileName: string): Row[] {
  const content = readFileSync(new URL(`data/${fileName}`, import.meta.url));
  return parse<Row>(content, { columns: true, comment: '#', skip_empty_lines: true });
}

/** Splits a cell that holds a semicolon-separated list. */
export function splitList(cell: string): string[] {
  return cell === '' ? [] : cell.split(';');
}
