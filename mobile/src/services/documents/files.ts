import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { dropScratchFile } from '@/services/scratchFiles';

import { forExcel } from './forExcel';

/** Reads a picked file once: the picker's copy of it is deleted. */
export const readTextFile = async (uri: string): Promise<string> =>
  new TextDecoder().decode(await new File(uri).bytes().finally(() => dropScratchFile(uri)));

/** Offers the file to other apps, such as Files or Mail. A browser downloads it. */
export const saveCsvFile = async (fileName: string, csv: string): Promise<void> => {
  const file = new File(Paths.cache, fileName);
  // The other app may read it long after the sheet has closed, so it is left for the next sweep.
  file.write(forExcel(csv));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
};

export const printHtml = (body: string, css: string): Promise<void> => {
  const html = `<!doctype html><meta charset="utf-8"><style>${css}</style>${body}`;
  return printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a closed print dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
};
