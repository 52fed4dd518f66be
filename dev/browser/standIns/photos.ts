import { LOGO_PIXELS, PHOTO_PIXELS } from '../../../services/photos';
import type { PhotoPick, PhotoPicker } from '../../../services/photos';
import { phoneState } from '../phoneState';

interface Fit {
  pixels: number;
  square: boolean;
}

function chooseFiles(multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/jpeg,image/png', multiple, hidden: true });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function toJpeg(file: File, { pixels, square }: Fit): Promise<Uint8Array> {
  const image = await createImageBitmap(file);
  const scale = square
    ? pixels / Math.min(image.width, image.height)
    : Math.min(1, pixels / Math.max(image.width, image.height));
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));
  const canvas = square ? new OffscreenCanvas(pixels, pixels) : new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser cannot draw on a canvas');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await jpeg.arrayBuffer());
}

async function pick(most: number, fit: Fit): Promise<PhotoPick> {
  if (phoneState().photosDenied) return { outcome: 'denied' };
  const files = (await chooseFiles(most > 1)).slice(0, most);
  if (files.length === 0) return { outcome: 'cancelled' };
  return { outcome: 'picked', photos: await Promise.all(files.map(file => toJpeg(file, fit))) };
}

export const photos: PhotoPicker = {
  isDenied: () => Promise.resolve(phoneState().photosDenied),
  pickLogo: ({ crop }) => pick(1, { pixels: LOGO_PIXELS, square: crop }),
  pickPhotos: most => pick(most, { pixels: PHOTO_PIXELS, square: false }),
};
