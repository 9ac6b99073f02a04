/** Without a byte-order mark, Excel garbles Chinese and accented names. */
export const forExcel = (csv: string): string => `\uFEFF${csv}`;
