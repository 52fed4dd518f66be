import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const FOLDER = 'docs/screenshots';

export const pathOf = (name: string): string => `${FOLDER}/${name}.png`;

export async function savePicture(name: string, picture: Buffer): Promise<void> {
  await mkdir(FOLDER, { recursive: true });
  await sharp(picture).png({ palette: true, dither: 0, compressionLevel: 9 }).toFile(pathOf(name));
}
