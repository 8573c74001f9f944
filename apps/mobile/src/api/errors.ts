import { t } from '../i18n';
import { toast } from '../ui';

/** Failures that the app names itself. Any other code is the server's. */
export type OwnErrorCode = 'offline' | 'timeout' | 'unreachable' | 'bad_response' | 'signed_out';

type Answer = {
  /** Absent when the backend's own answer never arrived. */
  status?: number;
  requestId?: string;
  details?: Record<string, unknown>;
  retryAfterSec?: number;
};

/** Every failed call. Its message is fit to show; screens branch on its code. */
export class ClientError extends Error {
  readonly code: string;
  readonly status?: number;
  readonly requestId?: string;
  readonly details?: Record<string, unknown>;
  readonly retryAfterSec?: number;

  constructor(code: string, message: string, answer: Answer = {}) {
    super(message);
    this.name = 'ClientError';
    this.code = code;
    this.status = answer.status;
    this.requestId = answer.requestId;
    this.details = answer.details;
    this.retryAfterSec = answer.retryAfterSec;
  }
}

export function ownError(code: OwnErrorCode, requestId?: string): ClientError {
  return new ClientError(code, t(`common.errors.${code}`), { requestId });
}

export function errorCode(error: unknown): string | null {
  return error instanceof ClientError ? error.code : null;
}

export function errorMessage(error: unknown): string {
  return error instanceof ClientError ? error.message : t('common.errors.unexpected');
}

/** The backend was not reached, so it may or may not have acted. */
function isConnectionError(error: unknown): boolean {
  const code = errorCode(error);
  return code === 'offline' || code === 'timeout' || code === 'unreachable';
}

/** The same request may well work later. */
export function isTemporaryError(error: unknown): boolean {
  return isConnectionError(error) || (error instanceof ClientError && (error.status ?? 0) >= 500);
}

export function toastError(error: unknown): void {
  if (errorCode(error) !== 'signed_out') toast.error(errorMessage(error));
}
