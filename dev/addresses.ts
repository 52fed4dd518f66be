export const DEFAULT_APP_PORT = 8400;
export const DEFAULT_SERVER_PORT = DEFAULT_APP_PORT + 1;

/** Where the browser finds the rest of the dev stack, all on the page's own origin. */
export const API_PATH = '/api';
export const INBOX_PATH = '/inbox';
export const CONTROLS_PATH = '/controls';
