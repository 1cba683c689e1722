import { ZodError } from 'zod';

import type { ErrorBody } from '@/domain/fields';

import { databaseFault, type DatabaseFault } from '../database/faults';

const MOST_DETAILS = 20;

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: ErrorBody['details'] = [],
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

export function invalid(field: string, message: string): ApiError {
  return invalidFields([{ field, message }]);
}

function invalidFields(details: ErrorBody['details']): ApiError {
  return new ApiError(400, 'invalid', details.map(({ field, message }) => `${field}: ${message}`).join('; '), details);
}

export function unauthorized(message = 'Sign in to continue.'): ApiError {
  return new ApiError(401, 'unauthorized', message);
}

export function forbidden(message: string): ApiError {
  return new ApiError(403, 'forbidden', message);
}

/** `field` names the part of the request body that pointed at the missing thing. */
export function notFound(thing: string, field?: string): ApiError {
  const message = `That ${thing} does not exist, or is not shared with you.`;
  return new ApiError(404, 'not_found', message, field ? [{ field, message }] : []);
}

export function conflict(code: string, message: string): ApiError {
  return new ApiError(409, code, message);
}

export function tooLarge(limitBytes: number): ApiError {
  return new ApiError(413, 'too_large', `The request is over the limit of ${limitBytes / 2 ** 20} MB.`);
}

export function unavailable(message: string, retryAfterS = 5): ApiError {
  return new ApiError(503, 'unavailable', message, [], retryAfterS);
}

const DATABASE_ERRORS: Record<DatabaseFault, () => ApiError> = {
  duplicate: () => conflict('duplicate', 'Something with that id or value already exists.'),
  missing_reference: () =>
    conflict('changed_meanwhile', 'Something that this depends on has just changed. Reload and try again.'),
  bad_text: () => invalid('text', 'Remove the NUL character'),
  deadlock: () => unavailable('The database is busy. Try again shortly.', 1),
  unavailable: () => unavailable('The database cannot be used right now. Try again shortly.'),
};

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    return invalidFields(
      error.issues.slice(0, MOST_DETAILS).map(({ path, message }) => ({ field: path.join('.') || 'body', message })),
    );
  }
  // Express and its body parser mark the faults of a request with a status.
  const { status = 500, limit, message } = error as Error & { status?: number; limit?: number };
  if (status === 413 && limit) return tooLarge(limit);
  if (status >= 400 && status < 500) return new ApiError(status, 'invalid', `The request cannot be read: ${message}`);
  const fault = databaseFault(error);
  return fault
    ? DATABASE_ERRORS[fault]()
    : new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
}
