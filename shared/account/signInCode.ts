export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?:^|\D)(\d{6})(?!\d)/;

/** The code's digits so far, whether typed, or pasted with spaces or with the words around it. */
export const readSignInCode = (entered: string): string =>
  WHOLE_CODE.exec(entered)?.[1] ?? entered.replace(/\D/g, '').slice(0, CODE_LENGTH);
