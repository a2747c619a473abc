import { type AxiosError, isAxiosError, isCancel } from 'axios';

import type { ApiFailure, CrashReporter } from '@/adapters/types/crashReporter';

import { axiosInstance } from './axiosInstance';
import type { ErrorResponse } from './generated/api.schemas';
import { tokenStore } from './tokens';

type RequestError = AxiosError<Partial<ErrorResponse> | undefined>;

const LITERAL_SEGMENT_PATTERN = /^[a-z-]*$/;

function getRoutePattern(url: string): string {
  return url
    .split('/')
    .map((segment) => (LITERAL_SEGMENT_PATTERN.test(segment) ? segment : ':id'))
    .join('/');
}

function describeFailure({ config, response, code }: RequestError): ApiFailure {
  return {
    method: config?.method?.toUpperCase() ?? '',
    route: getRoutePattern(config?.url ?? ''),
    status: response?.status,
    code: response?.data?.code ?? code,
    requestId: response?.headers['x-request-id'],
  };
}

/** A 401 precedes each token refresh, and the connectivity monitor polls `/health` while offline. */
function isExpectedFailure({ config, response }: RequestError): boolean {
  return response?.status === 401 || config?.url === '/health';
}

/** Reports unhandled errors and failed API calls under the signed-in user's id. */
export function initializeCrashReporting(crashReporter: CrashReporter): void {
  crashReporter.startReporting();
  tokenStore.subscribe(({ claims }) => crashReporter.setUserId(claims?.sub));
  axiosInstance.interceptors.response.use(undefined, (error: unknown) => {
    if (isCancel(error)) throw error;
    if (isAxiosError(error) && !isExpectedFailure(error)) {
      crashReporter.reportApiFailure(describeFailure(error));
    }
    throw error;
  });
}
