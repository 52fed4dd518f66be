import type { Files, FileUpload } from '../services/files';

export async function postFile(
  { url, headers, fields, fileName }: FileUpload,
  bytes: Uint8Array,
  send: (url: string, request: RequestInit) => Promise<Response> = fetch,
): ReturnType<Files['upload']> {
  const body = new FormData();
  Object.entries(fields).forEach(([field, value]) => body.append(field, value));
  body.append('file', new File([new Uint8Array(bytes)], fileName));
  const response = await send(url, { method: 'POST', headers, body });
  return { status: response.status, body: await response.text() };
}
