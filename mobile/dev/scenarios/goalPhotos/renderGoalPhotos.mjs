/** Renders the SVG files of this directory into goalPhotos.json, as base64 JPEGs. Run it with Node. */
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';

const photos = {};
for (const name of ['headphones', 'tokyo']) {
  const jpeg = await sharp(join(import.meta.dirname, `${name}.svg`))
    .jpeg({ mozjpeg: true })
    .toBuffer();
  photos[name] = jpeg.toString('base64');
}
await writeFile(join(import.meta.dirname, 'goalPhotos.json'), `${JSON.stringify(photos, null, 2)}\n`);
