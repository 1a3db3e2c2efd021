import workerThreads from 'node:worker_threads';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_EXPANDED_BYTES, MAX_XLSX_ROWS } from './limits';
import { readXlsx } from './readXlsx';
import { writeXlsx } from './writeXlsx';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function writeRows(rows) {
  return writeXlsx({ name: 'Data', columns: [{ header: 'Value', width: 10 }], rows });
}

async function buildWorkbook(rowsXml) {
  const parts = unzipSync(await writeRows([]));
  const xml = strFromU8(parts[SHEET_PATH]).replace(
    /<sheetData>.*<\/sheetData>/,
    `<sheetData>${rowsXml}</sheetData>`,
  );
  return zipSync({ ...parts, [SHEET_PATH]: strToU8(xml) }, { level: 1 });
}

function buildRowsXml(rowCount, content = '<v>1</v>') {
  return Array.from(
    { length: rowCount },
    (_, index) => `<row r="${index + 1}"><c r="A${index + 1}">${content}</c></row>`,
  ).join('');
}

async function readLastCell(bytes) {
  const [sheet] = await readXlsx(bytes);
  return sheet.rows.at(-1).cells[0];
}

test.each([
  '客户',
  '=1+1',
  '+86 138',
  '-5',
  '@all',
  '0013800138000',
  '9400111206206406260787',
  'a<b>&"\nc',
  '_x0041_',
])('the text %j is written as text, not as a formula', async (text) => {
  const bytes = await writeRows([[text]]);
  expect(await readLastCell(bytes)).toBe(text);
  expect(strFromU8(unzipSync(bytes)[SHEET_PATH])).not.toContain('<f>');
});

test('a date keeps its day', async () => {
  expect(await readLastCell(await writeRows([[{ date: '2026-03-08' }]]))).toBe('2026-03-08');
});

test('the largest amount keeps every digit', async () => {
  const bytes = await writeRows([[{ decimal: '9999999999.99', fractionDigits: 2 }]]);
  expect(String(await readLastCell(bytes))).toBe('9999999999.99');
});

test('binary noise in a computed cell is dropped', async () => {
  expect(
    await readLastCell(await buildWorkbook(buildRowsXml(1, '<v>72.499999999999986</v>'))),
  ).toBe(72.5);
});

test('a formula error is not read as an empty cell', async () => {
  const bytes = await buildWorkbook('<row r="1"><c r="A1" t="e"><f>B9</f><v>#REF!</v></c></row>');
  expect(await readLastCell(bytes)).toBe('#REF!');
});

test('a formula with no stored result is not read as an empty cell', async () => {
  const bytes = await buildWorkbook('<row r="1"><c r="A1"><f>1+1</f><v></v></c></row>');
  expect(await readLastCell(bytes)).toBe('#N/A');
});

test('a workbook at the row limit is read without a worker thread', async () => {
  const bytes = await buildWorkbook(buildRowsXml(MAX_XLSX_ROWS + 1));
  const createWorker = jest.spyOn(workerThreads, 'Worker');
  const [sheet] = await readXlsx(bytes);
  expect(sheet.rows.length).toBe(MAX_XLSX_ROWS + 1);
  expect(createWorker).not.toHaveBeenCalled();
});

test('progress is reported before the archive is opened', async () => {
  const onProgress = jest.fn();
  await expect(readXlsx(new Uint8Array(8), onProgress)).rejects.toThrow();
  expect(onProgress).toHaveBeenCalledWith(0);
});

test('a chart sheet does not make the workbook unreadable', async () => {
  const parts = unzipSync(await writeRows([['a']]));
  const xml = strFromU8(parts['xl/workbook.xml']).replace(
    '<sheets>',
    '<sheets><sheet name="Chart" sheetId="9" r:id="rId99"/>',
  );
  const sheets = await readXlsx(zipSync({ ...parts, 'xl/workbook.xml': strToU8(xml) }));
  expect(sheets.map(({ rows }) => rows.length)).toEqual([0, 2]);
});

test('empty formatted rows do not count towards the limit', async () => {
  expect(
    (await readXlsx(await buildWorkbook(buildRowsXml(MAX_XLSX_ROWS + 2, ''))))[0].rows,
  ).toEqual([]);
});

test.each([
  ['tooManyRows', () => buildWorkbook(buildRowsXml(MAX_XLSX_ROWS + 2))],
  ['gridTooLarge', () => buildWorkbook('<row r="90000"><c r="XFD90000"><v>1</v></c></row>')],
  ['damagedWorkbook', () => buildWorkbook('<row r="2000000000"></row>')],
  ['damagedWorkbook', async () => (await writeRows([['a']])).subarray(0, 400)],
  ['damagedWorkbook', async () => zipSync({ 'word/document.xml': strToU8('<a/>') })],
])('refuses with %s', async (code, buildBytes) => {
  await expect(readXlsx(await buildBytes())).rejects.toMatchObject({ problem: { code } });
});

test('a workbook that declares too large an expansion is refused before it is inflated', async () => {
  const bytes = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(128 * 1024) }, { level: 0 }));
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_EXPANDED_BYTES + 1, uncompressedSizeOffset);
  await expect(readXlsx(bytes)).rejects.toMatchObject({ problem: { code: 'expandedTooLarge' } });
});
