export type FontFile =
  'Fraunces-Bold' | 'PlusJakartaSans-Regular' | 'PlusJakartaSans-SemiBold' | 'NotoSans-Regular';

export interface FileUpload {
  url: string;
  headers: Record<string, string>;
  fields: Record<string, string>;
  /** Sent as the multipart field `file`. */
  fileName: string;
}

/** The app's own folder. Names are relative, because iOS moves the folder on every update. */
export interface Files {
  exists(name: string): Promise<boolean>;
  /** The names that start with `prefix`. */
  list(prefix: string): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
  /** Removes the files whose names start with `prefix`, and every cached copy and image. */
  clear(prefix: string): Promise<void>;
  /** An address that an image or the PDF viewer can show. */
  uriOf(name: string): Promise<string>;
  /** Resolves with any HTTP answer, and rejects only when none came. */
  upload(request: FileUpload): Promise<{ status: number; body: string }>;
  readFont(font: FontFile): Promise<Uint8Array>;
}
