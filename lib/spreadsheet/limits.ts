const MEGABYTE = 1024 * 1024;

export const MAX_FILE_MEGABYTES = 50;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * MEGABYTE;

/** Total size of the XML parts of an .xlsx file after decompression. */
export const MAX_EXPANDED_MEGABYTES = 100;
export const MAX_EXPANDED_BYTES = MAX_EXPANDED_MEGABYTES * MEGABYTE;

/** Row limits apply to one sheet, and exclude its header row and empty rows. */
export const MAX_CSV_ROWS = 300_000;
export const MAX_XLSX_ROWS = 50_000;

/** Last used row × last used column, over all sheets: the .xlsx reader allocates that grid. */
export const MAX_XLSX_GRID_CELLS = 10_000_000;
