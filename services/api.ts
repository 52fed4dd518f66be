import type {
  Account,
  ErrorReply,
  ExtractedRecipe,
  NumberReply,
  NumberRequest,
  PullReply,
  PullRequest,
  PushReply,
  PushRequest,
  SignInReply,
} from '../shared/contract';

/** The server answered, and refused. */
export class RefusedError extends Error {
  constructor(readonly reply: ErrorReply) {
    super(reply.message);
  }
}

export const isAccountDeleted = (error: unknown): boolean =>
  error instanceof RefusedError && error.reply.code === 'account_deleted';

/** No answer came, so the request may or may not have been carried out. */
export class UnreachableError extends Error {}

/** The server refused to renew the tokens, or there are none. Nothing else signs the baker out. */
export class SignedOutError extends RefusedError {
  constructor() {
    super({ statusCode: 401, code: 'unauthorized', message: 'Sign in again to continue.' });
  }
}

/** The keychain would not open, as before the phone's first unlock. */
export class VaultLockedError extends UnreachableError {}

export interface AccountApi {
  requestCode(email: string): Promise<void>;
  /** Keeps the tokens in the vault. */
  verifyCode(email: string, code: string): Promise<SignInReply>;
  /** Empties the vault, even when the server cannot be reached. */
  signOut(): Promise<void>;
  submitReceipt(receipt: string): Promise<Account>;
  deleteAccount(): Promise<void>;
}

export interface SyncApi {
  push(request: PushRequest): Promise<PushReply>;
  pull(request: PullRequest): Promise<PullReply>;
  /** Gives up after three seconds. */
  takeNumber(request: NumberRequest): Promise<NumberReply>;
}

export interface MediaApi {
  upload(mediaId: string, fileName: string): Promise<void>;
  /** False unless the server says that it has the photo. Never rejects. */
  isStored(mediaId: string): Promise<boolean>;
  download(mediaId: string): Promise<Uint8Array>;
}

export interface RecipeReader {
  /** Gives up after twenty seconds. */
  read(text: string): Promise<ExtractedRecipe>;
}

/** Every call rejects with a RefusedError or an UnreachableError. */
export interface Api {
  account: AccountApi;
  sync: SyncApi;
  media: MediaApi;
  recipeReader: RecipeReader;
}
