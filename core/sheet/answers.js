// For the questions that a spreadsheet may raise. These load with the app, unlike its readers.
import { weekIn } from '../table/text/days.js';

/** What a list still needs before it can be read, given the roles of its columns. */
export function missingRoles(roles) {
  const has = (...any) => any.some((role) => roles.includes(role));
  return [
    !has('title') && 'title',
    // Such as "Mon 9:00–10:00" or "月3".
    !has('day', 'date', 'time') && 'day',
    !has('start', 'time', 'period') && 'start',
  ].filter(Boolean);
}

/** Several sheets as one. A sheet that is called "Week A" gives its lessons that week. */
export function joinSheets(sheets) {
  const rows = sheets.flatMap(({ name, rows: own }, index) =>
    own.map((row) => ({
      ...row,
      week: row.week ?? weekIn(name),
      choice: row.choice === null ? null : row.choice * sheets.length + index,
    })),
  );
  const warnings = [...new Set(sheets.flatMap((sheet) => sheet.warnings))];
  const question = sheets.find((sheet) => sheet.question)?.question;
  return {
    rows,
    warnings,
    question,
    periods: sheets[0].periods,
    columns: [],
    cells: [],
    parts: sheets,
  };
}
