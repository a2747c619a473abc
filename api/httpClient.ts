import { onlineManager } from '@tanstack/react-query';
import { AxiosError, type AxiosRequestConfig, isAxiosError, isCancel } from 'axios';

import { i18n } from '@/locales/i18n';

import { axiosInstance } from './axiosInstance';
import { ApiError } from './errors';
import type { ErrorResponse } from './generated/api.schemas';
import { refreshTokens } from './tokenRefresh';
import { tokenStore } from './tokens';

/** What a load balancer answers while no server instance is up. */
const GATEWAY_STATUSES = [502, 503, 504];

function createOfflineError(): ApiError {
  return new ApiError(i18n.t('common.errors.offline'), { kind: 'offline' });
}

function convertToApiError({
  code,
  response,
}: AxiosError<Partial<ErrorResponse> | undefined>): ApiError {
  if (code === AxiosError.ETIMEDOUT)
    return new ApiError(i18n.t('common.errors.timeout'), { kind: 'timeout' });
  if (!response) return createOfflineError();
  const { status, data } = response;
  if (GATEWAY_STATUSES.includes(status) && !data?.code) return createOfflineError();
  if (data?.code === 'database_unavailable') return createOfflineError();
  return new ApiError(data?.message ?? i18n.t('common.errors.unexpected'), {
    kind: 'response',
    status,
    code: data?.code,
    fieldErrors: data?.fieldErrors,
  });
}

async function sendWithCurrentToken<Data>(config: AxiosRequestConfig): Promise<Data> {
  const accessToken = tokenStore.getState().tokens?.accessToken;
  const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
  const response = await axiosInstance.request<Data>({ ...config, headers });
  return response.data;
}

/** Repeats a request once after a 401, and never under another sign-in than it was made in. */
async function sendWithRefresh<Data>(config: AxiosRequestConfig): Promise<Data> {
  const { tokens, claims } = tokenStore.getState();
  try {
    return await sendWithCurrentToken<Data>(config);
  } catch (error) {
    if (!claims || !isAxiosError(error) || error.response?.status !== 401) throw error;
    const isAlreadyRefreshed = tokenStore.getState().tokens !== tokens;
    if (!isAlreadyRefreshed) await refreshTokens();
    if (tokenStore.getState().claims?.sid !== claims.sid) throw error;
    return sendWithCurrentToken<Data>(config);
  }
}

/** Sends every call of the generated client. Failures are thrown as `ApiError`. */
export async function sendRequest<Data>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Data> {
  if (!onlineManager.isOnline()) throw createOfflineError();
  try {
    return await sendWithRefresh<Data>({ ...config, ...options });
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = convertToApiError(error);
    if (apiError.kind === 'offline') onlineManager.setOnline(false);
    throw apiError;
  }
}

/** The error type of the generated hooks. Orval passes the response's error body as a parameter. */
export type ErrorType<_Body> = ApiError;
