import { readFile } from 'node:fs/promises';

import { cloneDeep } from 'es-toolkit';
import { set } from 'es-toolkit/compat';

import { requestAnonymously, requestAs } from '../../support/testServer.js';

export const OPENAPI_DOCUMENT = JSON.parse(
  await readFile(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

export const OPERATIONS = Object.fromEntries(
  Object.entries(OPENAPI_DOCUMENT.paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => [
      operation.operationId,
      { ...operation, path, method },
    ]),
  ),
);

/** Returns a copy of `input` with `value` at the dotted `path`. */
export function replaceField(input, path, value) {
  return set(cloneDeep(input), path, cloneDeep(value));
}

function formatParameter(value) {
  return typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);
}

function listParameterEntries(parameters) {
  return Object.entries(parameters ?? {})
    .flatMap(([name, values]) => [values].flat().map((value) => [name, formatParameter(value)]))
    .filter(([, value]) => value !== undefined);
}

/** Sends `operation` as `user`, or without a token when `user` is undefined. */
export function sendOperation({ method, path }, user, { params, query, body, file }) {
  const url = path.replaceAll(/{(\w+)}/g, (_match, name) =>
    encodeURIComponent(formatParameter(params[name])),
  );
  const agent = user ? requestAs(user) : requestAnonymously();
  const request = agent[method](`${url}?${new URLSearchParams(listParameterEntries(query))}`);
  if (!file) return request.type('json').send(JSON.stringify(body));
  for (const [name, value] of listParameterEntries(body)) request.field(name, value);
  return request.attach('file', file.content, file.name);
}
