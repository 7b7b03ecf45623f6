/** For a whole file. A school's list of every lesson has some 2,000 rows. */
export const SHEET_LIMITS = {
  unpackedBytes: 10 * 1024 * 1024,
  parts: 1000,
  rows: 20_000,
  cells: 50_000,
  cellLength: 1000,
};
