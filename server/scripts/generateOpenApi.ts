import { writeFile } from 'node:fs/promises';

import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import type { Route } from '../src/routes/defineRoute.js';
import { ROUTES_BY_TAG } from '../src/routes/index.js';
import { errorResponseSchema } from '../src/schemas/common.js';
import { fileResponseSchema } from '../src/schemas/files.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

const SECURITY_BY_AUTHENTICATION: Record<
  Route['authentication'],
  ZodOpenApiOperationObject['security']
> = {
  required: [{ bearerAuth: [] }],
  optional: [{ bearerAuth: [] }, {}],
  none: [],
};

const binarySchema = z.string().meta({ format: 'binary' });

function getObjectSchema(schema: z.ZodType = z.object({})): z.ZodObject {
  if (schema instanceof z.ZodObject) return schema;
  throw new Error(`Expected an object schema for parameters, received type=${schema.type}`);
}

function describeRequestBody(route: Route): ZodOpenApiRequestBodyObject | undefined {
  if (route.maxFileMegabytes) {
    const file = binarySchema.describe(`At most ${route.maxFileMegabytes} MB`);
    const schema = z.object({ ...getObjectSchema(route.body).shape, file });
    return { required: true, content: { 'multipart/form-data': { schema } } };
  }
  return route.body && { required: true, content: { 'application/json': { schema: route.body } } };
}

function describeSuccessResponse({ response, status = 200 }: Route): ZodOpenApiResponsesObject {
  if (!response) return { 204: { description: 'No content' } };
  if (response === fileResponseSchema) {
    return {
      200: {
        description: 'File',
        content: { 'application/octet-stream': { schema: binarySchema } },
      },
    };
  }
  return {
    [status]: { description: 'Success', content: { 'application/json': { schema: response } } },
  };
}

function describeOperation(tag: string, route: Route): ZodOpenApiOperationObject {
  return {
    tags: [tag],
    operationId: route.operationId,
    summary: route.summary,
    security: SECURITY_BY_AUTHENTICATION[route.authentication],
    requestParams: { path: getObjectSchema(route.params), query: getObjectSchema(route.query) },
    requestBody: describeRequestBody(route),
    responses: {
      ...describeSuccessResponse(route),
      '4XX': {
        description: 'Refused',
        content: { 'application/json': { schema: errorResponseSchema } },
      },
    },
  };
}

const paths: ZodOpenApiPathsObject = {};
for (const [tag, routes] of Object.entries(ROUTES_BY_TAG)) {
  for (const route of routes) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(tag, route) };
  }
}

const document = createDocument(
  {
    openapi: '3.1.0',
    info: { title: 'Gurtok API', version: '1.0.0' },
    components: {
      securitySchemes: { bearerAuth: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
    },
    paths,
  },
  {
    // zod repeats `format` (uuid, date) as a long regular expression.
    override: ({ jsonSchema }) => {
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
);
await writeFile(OUTPUT_URL, `${JSON.stringify(document, null, 2)}\n`);
