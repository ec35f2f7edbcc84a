export * from './changes.js';
export { UNIT_COLUMNS, chooseColumn } from './columns.js';
export * from './fees.js';
export * from './generate.js';
export * from './import.js';
export * from './label.js';
export * from './preview-schema.js';
export { rowKey } from './rows.js';
export * from './table.js';
