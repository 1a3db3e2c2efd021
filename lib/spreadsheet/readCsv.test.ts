import { listEncodingSamples } from './encoding';
import { MAX_CSV_ROWS, MAX_FILE_BYTES } from './limits';
import { readSpreadsheet } from './readSpreadsheet';

async function readRows(content, encoding = 'utf-8', onProgress?) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const isKnownHeader = (text) => ['Name', 'Price'].includes(text.trim());
  const [sheet] = await readSpreadsheet(bytes, { encoding, isKnownHeader, onProgress });
  return sheet.rows;
}

async function readCells(content, encoding?) {
  return (await readRows(content, encoding)).map(({ cells }) => cells);
}

function decodeHex(hex) {
  return Uint8Array.from(Buffer.from(hex, 'hex'));
}

describe('delimiters and quotes', () => {
  test.each([';', '\t', '|'])(
    '%j is found despite a title and decimal commas',
    async (delimiter) => {
      const text = 'Prices, March, final\nName;Price\nBalm;1,50\nSoap;2,50'.replaceAll(
        ';',
        delimiter,
      );
      expect((await readCells(text)).at(-1)).toEqual(['Soap', '2,50']);
    },
  );

  test('without a known header, the delimiter that gives equal rows wins', async () => {
    expect((await readCells('a;b;c\nx;1,5;2\ny;3;4'))[1]).toEqual(['x', '1,5', '2']);
  });

  test('spaces around a quoted field are ignored', async () => {
    expect((await readCells('Name, Price\n"Balm, ""rose""" , "1,5"'))[1]).toEqual([
      'Balm, "rose"',
      '1,5',
    ]);
  });

  test('row numbers count empty rows under mixed line endings', async () => {
    const rows = await readRows('Name,Price\r\n\n,\rBalm,1');
    expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 4]);
  });

  test('an unclosed quote refuses the file and names its row', async () => {
    await expect(readRows('Name,Price\nSoap,1\n"Balm,1\nOil,2')).rejects.toMatchObject({
      problem: { code: 'unbalancedQuote', rowNumber: 3 },
    });
  });

  test('quoted line breaks survive chunk boundaries, and progress is reported', async () => {
    const onProgress = jest.fn();
    const rows = await readRows(
      `Name,Price\n${'"Lip\n""balm""","1,5"\n'.repeat(60_000)}`,
      'utf-8',
      onProgress,
    );
    expect(rows).toHaveLength(60_001);
    expect(new Set(rows.slice(1).map(({ cells }) => cells.join('|')))).toEqual(
      new Set(['Lip\n"balm"|1,5']),
    );
    expect(onProgress.mock.calls.length).toBeGreaterThan(2);
  });
});

describe('encodings', () => {
  const files = [
    ['gb18030', 'bfcdbba70a31', '客户'],
    ['big5', 'abc8a4e10a31', '客戶'],
    ['shift_jis', '8cda8b710a31', '顧客'],
    ['windows-1252', '805a6feb0a31', '€Zoë'],
    ['utf-16', 'fffea25b37620a003100', '客户'],
    ['utf-16be', 'feff5ba26237000a0031', '客户'],
  ];

  test.each(files)('%s is read when chosen', async (encoding, hex, expected) => {
    expect(await readCells(decodeHex(hex), encoding)).toEqual([[expected], ['1']]);
  });

  test.each(files)('%s is refused as UTF-8', async (_encoding, hex) => {
    await expect(readRows(decodeHex(hex))).rejects.toMatchObject({
      problem: { code: 'invalidEncoding', encoding: 'utf-8' },
    });
  });

  test.each(files)('%s is offered with a sample', (encoding, hex, text) => {
    expect(listEncodingSamples(decodeHex(hex))).toContainEqual({ encoding, text });
  });

  test('a character that spans two decoded chunks is intact', async () => {
    const name = '客'.repeat(100_000);
    expect((await readCells(`Name\n${name}`))[1][0] === name).toBe(true);
  });

  test('UTF-16 without a byte order mark does not pass as UTF-8', async () => {
    await expect(
      readRows(Uint8Array.from(Buffer.from('Name\nLin', 'utf16le'))),
    ).rejects.toMatchObject({
      problem: { code: 'invalidEncoding' },
    });
  });
});

describe('refusals', () => {
  test.each([
    ['emptyFile', ''],
    ['emptyFile', ' \n,,\n'],
    ['legacyWorkbook', decodeHex('d0cf11e0a1b11ae1')],
  ])('%s', async (code, content) => {
    await expect(readRows(content)).rejects.toMatchObject({ problem: { code } });
  });

  test('a file above the size limit is refused', async () => {
    const error = await readRows(new Uint8Array(MAX_FILE_BYTES + 1)).catch((reason) => reason);
    expect(error.problem).toEqual({ code: 'fileTooLarge', limit: 50 });
  });

  test('the row limit excludes the header', async () => {
    const text = `Name\n${'a\n'.repeat(MAX_CSV_ROWS)}`;
    expect((await readRows(text)).length).toBe(MAX_CSV_ROWS + 1);
    await expect(readRows(`${text}a`)).rejects.toMatchObject({ problem: { code: 'tooManyRows' } });
  });
});
