import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// Every test file of a worker shares Node's own class.
const { append } = FormData.prototype;
afterAll(() => void (FormData.prototype.append = append));

/** Makes Node's forms take `{ uri, name, type }` for a file, as a phone's network layer does. */
export const sendFilesByUri = (): void => {
  FormData.prototype.append = function (field, value, ...rest) {
    if (!value?.uri) return append.call(this, field, value, ...rest);
    const blob = new Blob([readFileSync(fileURLToPath(value.uri))], { type: value.type });
    return append.call(this, field, blob, encodeURIComponent(value.name));
  };
};
