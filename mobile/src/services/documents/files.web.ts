import { csvNameOf, toCsv, type CsvRows } from './csv';

export const readTextFile = async (uri: string): Promise<string> => (await fetch(uri)).text();

export const saveCsv = async (title: string, rows: CsvRows): Promise<void> => {
  const link = document.createElement('a');
  link.download = csvNameOf(title);
  link.href = URL.createObjectURL(new Blob([toCsv(rows)], { type: 'text/csv' }));
  link.click();
  URL.revokeObjectURL(link.href);
};

/** On the web, expo-print can only print the app's own page. */
export const printHtml = (html: string): Promise<void> =>
  new Promise(resolve => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => {
      frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
