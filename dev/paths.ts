/** Where the browser finds the rest of the dev stack, all on the page's own origin. */
export const API_PATH = '/api';
export const INBOX_PATH = '/inbox';
