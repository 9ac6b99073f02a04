import { forExcel } from './forExcel';

export const readTextFile = async (uri: string): Promise<string> => (await fetch(uri)).text();

export const saveCsvFile = async (fileName: string, csv: string): Promise<void> => {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([forExcel(csv)], { type: 'text/csv' }));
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
