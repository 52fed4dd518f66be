import type { SignInReply } from '../shared/contract';
import type { Api } from './api';
import { Credentials } from './credentials';
import type { Files } from './files';
import { refuse, withinSeconds } from './httpAnswer';
import type { TokenVault } from './storage';

interface Route {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  /** How long to wait, renewing the token included. */
  seconds: number;
  isPublic?: true;
}

const ROUTES = {
  code: { method: 'POST', path: '/auth/code', seconds: 30, isPublic: true },
  verify: { method: 'POST', path: '/auth/verify', seconds: 30, isPublic: true },
  refresh: { method: 'POST', path: '/auth/refresh', seconds: 30, isPublic: true },
  signOut: { method: 'POST', path: '/auth/sign-out', seconds: 3, isPublic: true },
  subscription: { method: 'POST', path: '/me/subscription', seconds: 30 },
  deleteAccount: { method: 'DELETE', path: '/me', seconds: 60 },
  push: { method: 'POST', path: '/sync/push', seconds: 120 },
  pull: { method: 'GET', path: '/sync/pull', seconds: 120 },
  number: { method: 'POST', path: '/documents/number', seconds: 3 },
  upload: { method: 'POST', path: '/media', seconds: 180 },
  download: { method: 'GET', path: '/media', seconds: 60 },
  recipe: { method: 'POST', path: '/ai/recipe', seconds: 20 },
} satisfies Record<string, Route>;

interface Call {
  body?: object;
  /** What follows the route's path: an id or a query. */
  tail?: string;
}

interface HttpApiOptions {
  baseUrl: string;
  vault: TokenVault;
  files: Pick<Files, 'upload'>;
  fetch?: (url: string, request: RequestInit) => Promise<Response>;
}

export function createHttpApi({ baseUrl, vault, files, ...options }: HttpApiOptions): Api {
  const credentials: Credentials = new Credentials(vault, refreshToken =>
    json(ROUTES.refresh, { body: { refreshToken } }),
  );

  function call<Result>(
    route: Route,
    { body, tail = '' }: Call,
    read: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    return withinSeconds(route.seconds, signal => {
      const send = async (headers: Record<string, string>): Promise<Result> => {
        const response = await (options.fetch ?? fetch)(baseUrl + route.path + tail, {
          method: route.method,
          headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
          body: body && JSON.stringify(body),
          signal,
        });
        return response.ok ? read(response) : refuse(response.status, await response.text());
      };
      return route.isPublic ? send({}) : credentials.sign(send);
    });
  }

  const json = <Reply>(route: Route, request: Call): Promise<Reply> =>
    call(route, request, response => response.json() as Promise<Reply>);

  const command = async (route: Route, request: Call): Promise<void> => {
    await call(route, request, response => response.text());
  };

  return {
    account: {
      requestCode: email => command(ROUTES.code, { body: { email } }),
      async verifyCode(email, code) {
        const reply = await json<SignInReply>(ROUTES.verify, { body: { email, code } });
        await credentials.keep(reply);
        return reply;
      },
      async signOut() {
        const tokens = await credentials.surrender();
        if (!tokens) return;
        // Signing out must work offline too; the phone has forgotten the token either way.
        await Promise.allSettled([
          command(ROUTES.signOut, { body: { refreshToken: tokens.refreshToken } }),
        ]);
      },
      submitReceipt: receipt => json(ROUTES.subscription, { body: { receipt } }),
      deleteAccount: () => command(ROUTES.deleteAccount, {}),
    },
    sync: {
      push: body => json(ROUTES.push, { body }),
      pull: ({ since, epoch }) =>
        json(ROUTES.pull, {
          tail: `?since=${since}${epoch ? `&epoch=${encodeURIComponent(epoch)}` : ''}`,
        }),
      takeNumber: body => json(ROUTES.number, { body }),
    },
    media: {
      upload: (id, fileName) =>
        withinSeconds(ROUTES.upload.seconds, () =>
          credentials.sign(async headers => {
            const url = baseUrl + ROUTES.upload.path;
            const { status, body } = await files.upload({ url, headers, fields: { id }, fileName });
            if (status >= 300 || !body.includes(id)) refuse(status, body);
          }),
        ),
      download: id =>
        call(
          ROUTES.download,
          { tail: `/${id}` },
          async response => new Uint8Array(await response.arrayBuffer()),
        ),
    },
    recipeReader: { read: text => json(ROUTES.recipe, { body: { text } }) },
  };
}
