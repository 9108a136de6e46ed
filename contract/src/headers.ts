/** A request with this header, of any value, does not reset the session's idle timer. */
export const BACKGROUND_REQUEST_HEADER = 'x-background';
