function decodesAscii(): boolean {
  try {
    new TextDecoder('ascii');
    return true;
  } catch {
    return false;
  }
}

/**
 * fontkit reads a font's table names with `new TextDecoder('ascii')`, but the decoder that Expo
 * gives Hermes knows only UTF-8. ASCII is part of UTF-8, so that decoder can do the job.
 */
export function supportAsciiDecoding(): void {
  if (decodesAscii()) return;
  globalThis.TextDecoder = class extends TextDecoder {
    constructor(label?: string, options?: TextDecoderOptions) {
      super(label === 'ascii' ? 'utf-8' : label, options);
    }
  };
}
