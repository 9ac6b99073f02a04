// The page runs in a phone's WebView or a browser's frame, apart from the app and its theme.

export const VIEWER_HTML = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>File</title>
<link rel="stylesheet" href="pdfjs/legacy/web/pdf_viewer.css">
<style>
  body { margin: 0; font: 16px/22px system-ui, sans-serif; background: #eef2f6; color: #1e293b; }
  nav { display: flex; align-items: center; min-height: 52px; padding: 0 8px 0 16px; }
  #status { flex: 1; }
  button { min-width: 44px; height: 44px; border: 0; border-radius: 12px; background: none;
    color: inherit; font: 24px system-ui, sans-serif; }
  button:active { opacity: 0.6; }
  #stage { position: absolute; inset: 52px 0 0; overflow: auto; }
  #pages { padding-bottom: 156px; }
  #pages > img { display: block; margin: auto; }
  @media (prefers-color-scheme: dark) { body { background: #0f172a; color: #f1f5f9; } }
</style>
<nav>
  <span id="status" role="status">Loading…</span>
  <button id="smaller" aria-label="Zoom out" hidden>−</button>
  <button id="larger" aria-label="Zoom in" hidden>+</button>
</nav>
<div id="stage" tabindex="0"><div id="pages" class="pdfViewer"></div></div>
<script type="module" src="viewer.js"></script>
</html>`;

export const VIEWER_SCRIPT = `
const [status, stage, pages, smaller, larger] = ['status', 'stage', 'pages', 'smaller', 'larger']
  .map(id => document.getElementById(id));
const library = path => new URL('pdfjs/' + path, location.href).href;

const showPicture = async url => {
  const picture = Object.assign(new Image(), { src: url, alt: 'The picture' });
  await picture.decode();
  pages.append(picture);
  status.textContent = '';
  return zoom => (picture.style.width = zoom * 100 + '%');
};

const showPdf = async url => {
  const pdfjs = await import(library('legacy/build/pdf.min.mjs'));
  const { EventBus, PDFViewer } = await import(library('legacy/web/pdf_viewer.mjs'));
  pdfjs.GlobalWorkerOptions.workerSrc = library('legacy/build/pdf.worker.min.mjs');
  const pdf = await pdfjs.getDocument({
    url,
    isEvalSupported: false,
    cMapUrl: library('cmaps/'),
    standardFontDataUrl: library('standard_fonts/'),
    wasmUrl: library('wasm/'),
    iccUrl: library('iccs/'),
  }).promise;

  // With no link service and no scripting, nothing in a document can run or lead elsewhere.
  const eventBus = new EventBus();
  const viewer = new PDFViewer({
    container: stage,
    eventBus,
    annotationMode: pdfjs.AnnotationMode.ENABLE,
    enableAutoLinking: false,
  });
  viewer.linkService.externalLinkEnabled = false;
  const tellPage = () =>
    (status.textContent = 'Page ' + viewer.currentPageNumber + ' of ' + pdf.numPages);
  eventBus.on('pagechanging', tellPage);
  viewer.setDocument(pdf);
  await Promise.race([viewer.pagesPromise, new Promise(ready => eventBus.on('pagesinit', ready))]);
  tellPage();
  viewer.currentScaleValue = 'page-width';
  const fitted = viewer.currentScale;
  return zoom => (viewer.currentScale = fitted * zoom);
};

try {
  const url = new URL(location.hash.slice(1), location.origin);
  if (url.origin !== location.origin || !url.pathname.startsWith('/media/')) throw new Error();
  const zoomTo = await (url.pathname.endsWith('.pdf') ? showPdf : showPicture)(url.href);
  let zoom = 1;
  const zoomBy = factor => zoomTo((zoom = Math.min(6, Math.max(0.5, zoom * factor))));
  zoomBy(1);
  smaller.onclick = () => zoomBy(1 / 1.5);
  larger.onclick = () => zoomBy(1.5);
  smaller.hidden = larger.hidden = false;
} catch (error) {
  status.textContent = {
    PasswordException: 'This PDF needs a password. Ask the teacher for a copy without one.',
    InvalidPDFException: 'This PDF is damaged. Ask the teacher to add it again.',
  }[error.name] ?? 'This file could not be loaded. Go back and try again.';
}
`;
