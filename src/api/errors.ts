import { isAxiosError } from 'axios';

import { strings } from '../i18n/en';

interface ErrorBody {
  code?: string;
  fields?: Record<string, string>;
}

function getErrorBody(error: unknown): ErrorBody | undefined {
  return isAxiosError<ErrorBody>(error) ? error.response?.data : undefined;
}

/** Returns the stable `code` of an API error response. */
export function getErrorCode(error: unknown): string | undefined {
  return getErrorBody(error)?.code;
}

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the names of the fields that a 422 response refused. */
export function getInvalidFields(error: unknown): string[] {
  return Object.keys(getErrorBody(error)?.fields ?? {});
}

/** Whether the request got no response: the device is offline, or the server is unreachable or slow. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns text for the member. `messagesByCode` holds the text for the codes that the caller expects. */
export function getErrorMessage(
  error: unknown,
  messagesByCode: Record<string, string> = {},
): string {
  if (isNetworkError(error)) return strings.common.needsConnection;
  const message = messagesByCode[getErrorCode(error) ?? ''];
  if (message) return message;
  return getErrorStatus(error) === 429
    ? strings.errors.tooManyRequests
    : strings.common.genericError;
}
