import { crc32, deflateSync } from 'node:zlib';

import sharp from 'sharp';

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 60],
  blue: [30, 60, 220],
  yellow: [240, 220, 40],
  white: [255, 255, 255],
  black: [0, 0, 0],
};

/** The corners of an upright card, in reading order. */
export const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

/** A picture of four coloured quarters, which shows any turn, flip or crop. */
export const card = (width = 600, height = 400) =>
  sharp(Buffer.from(UPRIGHT.flatMap(name => COLOURS[name])), {
    raw: { width: 2, height: 2, channels: 3 },
  }).resize(width, height, { fit: 'fill', kernel: 'nearest' });

export const cardJpeg = (width?: number, height?: number) => card(width, height).jpeg().toBuffer();

// What undoes each EXIF orientation. sharp mirrors before it turns.
const STORED_AS = {
  1: [false, 0],
  2: [true, 0],
  3: [false, 180],
  4: [true, 180],
  5: [true, 270],
  6: [false, 270],
  7: [true, 90],
  8: [false, 90],
};

/** A card as a camera held another way stores it, with a position in its EXIF. */
export const cameraJpeg = async (orientation = 1, width?: number, height?: number) => {
  const [mirrored, degrees] = STORED_AS[orientation];
  return sharp(await cardJpeg(width, height))
    .flop(mirrored)
    .rotate(degrees)
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Pocket Camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '25/1 2/1 1/1' },
    })
    .jpeg()
    .toBuffer();
};

/** `card(96, 64)` through libheif's `heif-enc -q 40`, since no package of ours encodes HEVC. */
export const CARD_HEIC = Buffer.from(
  'AAAAHGZ0eXBoZWljAAAAAG1pZjFoZWljbWlhZgAAAUJtZXRhAAAAAAAAACFoZGxyAAAAAAAAAABwaWN0AAAAAAAAAAAAAAAAAAAAAA5waXRtAAAAAAABAAAAImlsb2MAAAAAREAAAQABAAAAAAFmAAEAAAAAAAAAZAAAACNpaW5mAAAAAAABAAAAFWluZmUCAAAAAAEAAGh2YzEAAAAAwmlwcnAAAACkaXBjbwAAAHhodmNDAQNwAAAAAAAAAAAAHvAA/P34+AAADwMgAAEAGEABDAH//wNwAAADAJAAAAMAAAMAHroCQCEAAQArQgEBA3AAAAMAkAAAAwAAAwAeoDCBBZbqSSmubgQEDAgAAAMACAAAAwAIQCIAAQAHRAHBcrAiQAAAABRpc3BlAAAAAAAAAGAAAABAAAAAEHBpeGkAAAAAAwgICAAAABZpcG1hAAAAAAAAAAEAAQOBAoMAAABsbWRhdAAAAGAoAa9Y+Q6SX//xnr//YlJD5rzDo3Fu6FHbk/5pBQGTycS+S+PLgELNh/9hg4+qNi/1Ve6V1CA0nNGsxLv5DH970/fzjKf259e9fSk0CWJc8ynHycgP1to/lfS1ongJ8yQ=',
  'base64'
);

/** A valid black PNG of any size, a few kilobytes long. */
export const vastPng = (width: number, height: number) => {
  const chunk = (type: string, data: Buffer) => {
    const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
    framed.writeUInt32BE(data.length);
    framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
    return framed;
  };
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width);
  header.writeUInt32BE(height, 4);
  header[8] = 1;
  return Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', header),
    chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
    chunk('IEND', Buffer.alloc(0)),
  ]);
};

export const SVG = Buffer.from(
  '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"><circle r="40"/></svg>'
);

/** The name of the nearest colour, a quarter of the way in from each corner. */
export const cornersOf = async (picture: Buffer) => {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  const colourAt = (x: number, y: number) => {
    const at =
      (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
    const distance = name => Math.hypot(...COLOURS[name].map((level, i) => level - data[at + i]));
    return Object.keys(COLOURS).sort((a, b) => distance(a) - distance(b))[0];
  };
  return [colourAt(0.25, 0.25), colourAt(0.75, 0.25), colourAt(0.25, 0.75), colourAt(0.75, 0.75)];
};
