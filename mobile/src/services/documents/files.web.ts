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
export const printHtml = (body: string, css: string): Promise<void> =>
  new Promise(resolve => {
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = `<!doctype html>${body}`;
    frame.onload = () => {
      const page = frame.contentWindow as typeof window;
      // The content policy refuses a <style> in the frame, but not a sheet made by script.
      const sheet = new page.CSSStyleSheet();
      sheet.replaceSync(css);
      page.document.adoptedStyleSheets = [sheet];
      page.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
      page.print();
      resolve();
    };
    document.body.append(frame);
  });
