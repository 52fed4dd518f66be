/** What the billing stand-in hands out, and the only receipt that the dev server accepts. */
export const DEV_RECEIPT = 'crumbcoat-dev-receipt';
