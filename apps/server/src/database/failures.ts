/** A NUL or half a surrogate pair in text or JSON, and values outside a column's range. */
const UNSTORABLE = /^22(001|003|007|008|021|P02|P05)$/;
/** Network errors, and PostgreSQL's classes for connections, exhausted resources and shutdown. */
const UNAVAILABLE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|08...|53...|57P0.)$/;
/** pg gives no code to a connection that ends or times out. */
const CONNECTION_LOST = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;

/** PostgreSQL's SQLSTATE, or the system's error name. */
export function errorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function isUnstorableValue(error: Error): boolean {
  return UNSTORABLE.test(errorCode(error));
}

export function isUnavailable(error: Error): boolean {
  return UNAVAILABLE.test(errorCode(error)) || CONNECTION_LOST.test(error.message);
}
