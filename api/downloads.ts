import type { AxiosRequestConfig } from 'axios';

import { FILE_TRANSFER_TIMEOUT_MS } from './axiosInstance';

export type FileRequest = (options: AxiosRequestConfig) => Promise<unknown>;

/** A refusal is JSON, although the request asked for bytes. */
function parseErrorBody(
  content: ArrayBuffer,
  headers: Record<string, unknown>,
  status = 0,
): unknown {
  const isJson = String(headers['content-type']).startsWith('application/json');
  return status >= 400 && isJson ? JSON.parse(new TextDecoder().decode(content)) : content;
}

/** Calls a file operation of the generated client for its bytes, which a native `Blob` cannot give. */
export function downloadFile(requestFile: FileRequest): Promise<ArrayBuffer> {
  return requestFile({
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  }) as Promise<ArrayBuffer>;
}
