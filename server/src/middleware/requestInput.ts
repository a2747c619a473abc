import { promisify } from 'node:util';

import type { Request, Response } from 'express';
import multer from 'multer';
import type { z } from 'zod';

import { ValidationError } from './validationError.js';
import type { UploadedFile } from '../schemas/files.js';
import { AppError, RuleError } from '../utils/errors.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_FORM_FIELD_COUNT = 20;

/** Parses one part of a request. A part that the route declares no schema for is `undefined`. */
export function parseInput<Output>(schema: z.ZodType<Output> | undefined, input: unknown): Output {
  if (!schema) return undefined as Output;
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw new ValidationError(result.error.issues);
  return result.data;
}

/** Drops empty parameters, because `z.coerce.number()` would read `?age=` as 0. */
export function getQueryParameters(request: Request): Record<string, unknown> {
  return Object.fromEntries(Object.entries(request.query).filter(([, value]) => value !== ''));
}

/** Reads the multipart field `file` into memory, and the other fields into `request.body`. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  maxMegabytes: number,
): Promise<UploadedFile> {
  const limits = {
    fileSize: maxMegabytes * BYTES_PER_MEGABYTE,
    files: 1,
    fields: MAX_FORM_FIELD_COUNT,
    // By default, multer expands a name such as `a[999999999]` without a limit.
    fieldNestingDepth: 0,
  };
  try {
    await promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new AppError(413, 'file_too_large', `file exceeds maxMegabytes=${maxMegabytes}`, {
        values: { megabytes: maxMegabytes },
      });
    }
    throw new RuleError('malformed_request', 'The multipart body is malformed');
  }
  if (!request.file) throw new RuleError('file_required', 'The multipart field "file" is missing');
  return { fileName: request.file.originalname, content: request.file.buffer };
}
