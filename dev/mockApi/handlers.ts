import { type DefaultBodyType, http, type HttpHandler, HttpResponse, type JsonBodyType } from 'msw';

import type { ErrorResponse } from '@/api/generated/api.schemas';

export const MOCK_API_URL = 'http://127.0.0.1:3999';

type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface MockRequest<Body> {
  body: Body;
  params: Record<string, string>;
  query: URLSearchParams;
}

/** Answers a route with JSON. Name the generated types: `createHandler<Group, CreateGroupInput>`. */
export function createHandler<Result, Body = undefined>(
  method: HttpMethod,
  path: string,
  getResult: (request: MockRequest<Body>) => Result | Promise<Result>,
): HttpHandler {
  return http[method]<Record<string, string>, DefaultBodyType>(
    `${MOCK_API_URL}${path}`,
    async ({ request, params }) => {
      const isJson = request.headers.get('Content-Type') === 'application/json';
      const body = (isJson ? await request.json() : undefined) as Body;
      const result = await getResult({ body, params, query: new URL(request.url).searchParams });
      return result === undefined
        ? new HttpResponse(null, { status: 204 })
        : HttpResponse.json(result as JsonBodyType);
    },
  );
}

export function createErrorHandler(
  method: HttpMethod,
  path: string,
  status: number,
  error: Omit<ErrorResponse, 'detail'>,
): HttpHandler {
  return http[method](`${MOCK_API_URL}${path}`, () =>
    HttpResponse.json<ErrorResponse>({ ...error, detail: 'Returned by the mock API' }, { status }),
  );
}

/** Makes the whole server unreachable. */
export function createNetworkErrorHandler(): HttpHandler {
  return http.all(`${MOCK_API_URL}/*`, () => HttpResponse.error());
}
