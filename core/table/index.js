export { findGrid, findTable } from './findTable.js';
export { pageToPhoto, photoToPage } from './photo.js';
export { tableToRows } from './rows.js';
export { sheetToRows } from './sheet.js';
