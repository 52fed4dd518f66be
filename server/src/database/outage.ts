import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

/** Socket failures, and PostgreSQL's classes for connections, deadlocks, resources and shutdowns. */
const OUTAGE_CODE =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08|40|53|55000|57P)/;
/** The driver gives its own failures no code. */
const OUTAGE_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** The database could not be reached, so the same request may work later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  return (
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError ||
    ('code' in error && OUTAGE_CODE.test(String(error.code))) ||
    ('message' in error && OUTAGE_MESSAGE.test(String(error.message)))
  );
}
