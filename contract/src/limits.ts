const MINUTE_MS = 60_000;

export const SESSION_LIFETIME_MS = 12 * 60 * MINUTE_MS;
export const SESSION_IDLE_TIMEOUT_MS = 30 * MINUTE_MS;

/** A sale that the gateway has not resolved this long after its creation fails and is refunded. */
export const SALE_TIMEOUT_MS = 10 * MINUTE_MS;
/** How long a confirmed or timed-out sale makes an identical one a possible duplicate. */
export const DUPLICATE_WINDOW_MS = 15 * MINUTE_MS;
export const MAX_WAIT_SECONDS = 25;

export const ASSISTANT_MESSAGE_MAX_LENGTH = 1000;
export const ASSISTANT_DAILY_QUOTA = 30;
export const ASSISTANT_TIMEOUT_MS = 20_000;

export const DEFAULT_PAGE_SIZE = 30;
export const MAX_PAGE_SIZE = 100;
export const MAX_REPORT_DAYS = 366;
