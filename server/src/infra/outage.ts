const NETWORK = /^E(CONNREFUSED|CONNRESET|TIMEDOUT|PIPE|NOTFOUND|AI_AGAIN|HOSTUNREACH|NETUNREACH)$/;
const SQLITE = /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/;
/** Connection, rollback, resources, shutdown or timeout, I/O; then a standby, and a held lock. */
const POSTGRES = /^((08|40|53|57|58)\w{3}|25006|55P03)$/;
/** The driver and our pool give these no code. */
const POSTGRES_DRIVER =
  /^(Connection terminated|timeout exceeded|timeout expired|Query read timeout|Client .* is not queryable|PostgreSQL did not answer)/;

/** Whether the database is down, full or busy, so that the same request may well succeed later. */
export const isOutage = (error: unknown): boolean => {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return (
    [NETWORK, SQLITE, POSTGRES].some(codes => codes.test(code)) ||
    POSTGRES_DRIVER.test(error.message)
  );
};
