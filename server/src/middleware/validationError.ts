import type { z } from 'zod';

import { isErrorCode, type Language, translateError } from '../locales/index.js';
import type { ErrorResponse } from '../schemas/common.js';

const MAX_REPORTED_ISSUE_COUNT = 50;

/** A request that does not match its route's schemas. */
export class ValidationError extends Error {
  constructor(readonly issues: z.core.$ZodIssue[]) {
    super(`The request has issueCount=${issues.length}`);
  }
}

function translateIssue(language: Language, issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type' && issue.input === undefined) {
    return translateError(language, 'value_required');
  }
  if (isErrorCode(issue.message)) return translateError(language, issue.message);
  if (issue.code === 'too_small') {
    const limit = Number(issue.minimum);
    if (issue.origin === 'string') {
      return translateError(language, limit === 1 ? 'value_required' : 'text_too_short', { limit });
    }
    return translateError(
      language,
      issue.origin === 'array' ? 'list_too_short' : 'number_too_small',
      { limit },
    );
  }
  if (issue.code === 'too_big') {
    const limit = Number(issue.maximum);
    if (issue.origin === 'string') return translateError(language, 'text_too_long', { limit });
    return translateError(
      language,
      issue.origin === 'array' ? 'list_too_long' : 'number_too_large',
      { limit },
    );
  }
  return translateError(language, 'value_invalid');
}

export function formatValidationError(language: Language, error: ValidationError): ErrorResponse {
  const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
  const fieldErrors = new Map<string, string>();
  for (const issue of issues) {
    const path = issue.path.join('.');
    if (!fieldErrors.has(path)) fieldErrors.set(path, translateIssue(language, issue));
  }
  return {
    code: 'validation_failed',
    message: translateError(language, 'validation_failed'),
    detail: issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('; '),
    fieldErrors: Object.fromEntries(fieldErrors),
  };
}
