import { postsApi } from '@outdoor/contract/feed';

import { cardJpeg } from './pictures';

/** In the bundled list of places. */
export const TAINAN = { lat: 22.99083, lng: 120.21333 };

/** A running course with its teacher, a pupil, and that pupil's parent. */
export const familyClass = async (school, options = {}) => {
  const outing = await school.outing(options);
  return { ...outing, parent: await school.parentOf(outing.pupil, outing.teacher, 'Mr Chen') };
};

/** Sends one file as multipart, and returns the reply's status beside its fields. */
export const sendFile = async (person, path, bytes, name = 'upload') => {
  const body = new FormData();
  body.append('file', new Blob([bytes]), name);
  const reply = await person.fetch(path, { method: 'POST', body });
  return { status: reply.status, ...(await reply.json()) };
};

export const postPhoto = async (person, courseId, details = {}) => {
  const { url } = await sendFile(person, '/media', await cardJpeg());
  const body = { type: 'photo', mediaUrl: url, ...details };
  return person.call(postsApi.create, { params: { id: courseId }, body });
};

/** A PDF with one line of text on each page. */
export const pdfOf = (lines: string[]): Buffer => {
  const pageIds = lines.map((_line, index) => `${4 + 2 * index} 0 R`).join(' ');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Kids[${pageIds}]/Count ${lines.length}/MediaBox[0 0 595 842]>>`,
    '<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>',
    ...lines.flatMap((line, index) => {
      const text = `BT /F1 36 Tf 60 740 Td (${line}) Tj ET`;
      return [
        `<</Type/Page/Parent 2 0 R/Resources<</Font<</F1 3 0 R>>>>/Contents ${5 + 2 * index} 0 R>>`,
        `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
      ];
    }),
  ];
  let pdf = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, position) => {
    index += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
    pdf += `${position + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${pdf.length}`;
  return Buffer.from(`${pdf}${index}${trailer}\n%%EOF\n`);
};
