// Reads a photo on standard input and writes it upright, smaller and without its metadata, or
// writes nothing if it cannot be decoded. redraw.ts runs this once for each photo.
import sharp from 'sharp';

const LONGEST_SIDE = 1_600;

process.stdin
  .pipe(sharp({ autoOrient: true, failOn: 'error' }))
  .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
  .jpeg({ quality: 85, force: false })
  .toBuffer()
  .then(photo => process.stdout.write(photo))
  .catch(() => null);
