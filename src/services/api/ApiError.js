export class ApiError extends Error {
  /**
   * `code` is the server's error code, or 'network_error' when the API did not answer; `status` is
   * then null.
   */
  constructor({ code, status = null, detail, fields = null }) {
    super(`API request failed with status=${status} code=${code}: ${detail}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

const REJECTION_STATUSES = [400, 403, 404, 409, 410, 413];

/** Returns whether the server refused the request's content, so an immediate retry would fail. */
export function isRejection(error) {
  return error instanceof ApiError && REJECTION_STATUSES.includes(error.status);
}
