import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { AppContext, RequestContext, UserContext } from '../config/context.js';
import { createRequestContext, createUserContext } from '../middleware/requestContext.js';
import { getQueryParameters, parseInput, readUploadedFile } from '../middleware/requestInput.js';
import { fileResponseSchema, type UploadedFile } from '../schemas/files.js';
import { translateErasedNames } from '../services/privacy/erasedNames.js';
import { consumeRateLimit, type RateLimit } from '../services/rateLimits.js';

/** What validates a route's requests and describes it in `openapi.json`. */
interface RouteContract<Params = unknown, Query = unknown, Body = unknown, Result = unknown> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Names the generated client's function and hook. */
  operationId: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Fields outside this schema are never sent. Without it the route answers 204. */
  response?: z.ZodType<Result>;
  status?: 200 | 201;
  /** Counted per user, or per IP address on a public route. */
  rateLimit?: RateLimit;
}

export interface Route extends RouteContract {
  authentication: 'required' | 'optional' | 'none';
  maxFileMegabytes?: number;
  serveRequest(context: AppContext, request: Request, response: Response): Promise<void>;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

function parseRequest<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body>,
  request: Request,
): RouteInput<Params, Query, Body> {
  return {
    params: parseInput(contract.params, request.params),
    query: parseInput(contract.query, contract.query && getQueryParameters(request)),
    body: parseInput(contract.body, request.body),
  };
}

function sendResult(
  { language }: RequestContext,
  contract: RouteContract,
  response: Response,
  result: unknown,
): void {
  if (!contract.response) {
    response.status(204).end();
  } else if (contract.response === fileResponseSchema) {
    const { fileName, content } = fileResponseSchema.parse(result);
    response.attachment(fileName).send(content);
  } else {
    const json = JSON.stringify(contract.response.parse(result));
    response
      .status(contract.status ?? 200)
      .type('json')
      .send(translateErasedNames(language, json));
  }
}

/** A route for signed-in users. It cannot be declared without its access policy. */
export function defineRoute<Params, Query, Body, Result>(
  definition: RouteContract<Params, Query, Body, Result> & {
    authorize(context: UserContext, input: RouteInput<Params, Query, Body>): Promise<unknown>;
    handle(context: UserContext, input: RouteInput<Params, Query, Body>): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    authentication: 'required',
    async serveRequest(appContext, request, response) {
      const context = await createUserContext(appContext, request);
      if (definition.rateLimit)
        await consumeRateLimit(context, definition.rateLimit, context.userId);
      const input = parseRequest(definition, request);
      await definition.authorize(context, input);
      sendResult(context, definition, response, await definition.handle(context, input));
    },
  };
}

/** A multipart route. The file is read only after the policy has admitted the user. */
export function defineUploadRoute<Params, Query, Body, Result>(
  definition: RouteContract<Params, Query, Body, Result> & {
    maxFileMegabytes: number;
    rateLimit: RateLimit;
    authorize(context: UserContext, input: { params: Params }): Promise<unknown>;
    handle(
      context: UserContext,
      input: RouteInput<Params, Query, Body> & { file: UploadedFile },
    ): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    authentication: 'required',
    async serveRequest(appContext, request, response) {
      const context = await createUserContext(appContext, request);
      await consumeRateLimit(context, definition.rateLimit, context.userId);
      await definition.authorize(context, {
        params: parseInput(definition.params, request.params),
      });
      const file = await readUploadedFile(request, response, definition.maxFileMegabytes);
      const input = { ...parseRequest(definition, request), file };
      sendResult(context, definition, response, await definition.handle(context, input));
    },
  };
}

/** A route that anyone may call. With `optional`, a token that is sent must be valid. */
export function definePublicRoute<Params, Query, Body, Result>(
  definition: RouteContract<Params, Query, Body, Result> & {
    authentication: 'optional' | 'none';
    handle(
      context: RequestContext,
      input: RouteInput<Params, Query, Body>,
    ): Promise<NoInfer<Result>>;
  },
): Route {
  return {
    ...definition,
    async serveRequest(appContext, request, response) {
      const readsToken = definition.authentication === 'optional' && request.headers.authorization;
      const context = readsToken
        ? await createUserContext(appContext, request)
        : createRequestContext(appContext, request);
      if (definition.rateLimit)
        await consumeRateLimit(context, definition.rateLimit, context.ipAddress);
      const input = parseRequest(definition, request);
      sendResult(context, definition, response, await definition.handle(context, input));
    },
  };
}
