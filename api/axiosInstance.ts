import { create } from 'axios';

import { i18n } from '@/locales/i18n';

const REQUEST_TIMEOUT_MS = 15_000;
/** `REQUEST_TIMEOUT_MS` is too short for a file on a slow mobile network. */
export const FILE_TRANSFER_TIMEOUT_MS = 60_000;

export const axiosInstance = create({
  timeout: REQUEST_TIMEOUT_MS,
  // Express reads `key=a&key=b` as an array and ignores the default `key[]=a` form.
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

axiosInstance.interceptors.request.use((config) => {
  config.headers.set('Accept-Language', i18n.language);
  return config;
});
