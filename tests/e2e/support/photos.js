import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { SAMPLES_MANIFEST_PATH } from '../../../training/paths';

const SAMPLES_DIRECTORY = path.dirname(SAMPLES_MANIFEST_PATH);

export const hasSamples = fs.existsSync(SAMPLES_DIRECTORY);

/** Returns a JPEG of a drawn maize leaf with long tan lesions. */
export function drawLeafPhoto() {
  return sharp(path.join(__dirname, 'leaf.svg')).jpeg({ quality: 85 }).toBuffer();
}

/** Returns the sample JPEG `name` (such as `maize_rust`), or the drawn leaf without the samples. */
export async function loadPhoto(name) {
  return hasSamples
    ? fs.readFileSync(path.join(SAMPLES_DIRECTORY, `${name}.jpg`))
    : drawLeafPhoto();
}
