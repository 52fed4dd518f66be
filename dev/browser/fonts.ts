const FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

export type FontBytes = ReadonlyMap<string, Uint8Array>;

/** Installs each font under its file's name, as the phones do, and keeps its bytes for offline PDFs. */
export async function installFonts(): Promise<FontBytes> {
  const fonts = Object.entries(FONT_URLS).map(async ([path, url]) => {
    const family = path.replace(/^.*\/|\.ttf$/g, '');
    const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
    document.fonts.add(await new FontFace(family, bytes).load());
    return [family, bytes] as const;
  });
  return new Map(await Promise.all(fonts));
}
