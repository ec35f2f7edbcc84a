import { readFile } from 'node:fs/promises';
import { RuleError, isWorkbook, readTable, readUnitList } from '@sullam/ledger';
import { readWorkbook } from './workbook.js';

process.on('message', async ({ path, options }) => {
  try {
    const bytes = await readFile(path);
    const sheets = isWorkbook(bytes) ? await readWorkbook(bytes) : readTable(bytes.toString());
    process.send({ json: JSON.stringify({ ...readUnitList(sheets, options), sheets }) });
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    process.send({ code: error.code, details: error.details });
  }
});
