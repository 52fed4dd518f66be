import type { z } from 'zod';
import {
  accountSchema,
  extractedRecipeSchema,
  numberReplySchema,
  pullReplySchema,
  pushReplySchema,
  signInReplySchema,
  tokensSchema,
} from '../shared/sync/replies';
import type { Api } from './api';
import { Credentials } from './credentials';
import type { Files } from './files';
import { expectImage, expectNoContent, refuse, withinSeconds } from './httpAnswer';
import type { TokenVault } from './storage';

interface Route {
  method: 'GET' | 'HEAD' | 'POST' | 'DELETE';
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
  findPhoto: { method: 'HEAD', path: '/media', seconds: 30 },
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
    json(ROUTES.refresh, { body: { refreshToken } }, tokensSchema),
  );

  function call<Result>(
    route: Route,
    { body, tail = '' }: Call,
    read: (response: Response) => Result | Promise<Result>,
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

  const json = <Reply>(route: Route, request: Call, reply: z.ZodType<Reply>): Promise<Reply> =>
    call(route, request, async response => reply.parse(JSON.parse(await response.text())));

  const command = (route: Route, request: Call): Promise<void> =>
    call(route, request, expectNoContent);

  return {
    account: {
      requestCode: email => command(ROUTES.code, { body: { email } }),
      async verifyCode(email, code) {
        const reply = await json(ROUTES.verify, { body: { email, code } }, signInReplySchema);
        await credentials.begin(reply);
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
      submitReceipt: receipt => json(ROUTES.subscription, { body: { receipt } }, accountSchema),
      deleteAccount: () => command(ROUTES.deleteAccount, {}),
    },
    sync: {
      push: body => json(ROUTES.push, { body }, pushReplySchema),
      pull: ({ since, epoch }) =>
        json(
          ROUTES.pull,
          {
            tail: `?since=${since}${epoch ? `&epoch=${encodeURIComponent(epoch)}` : ''}`,
          },
          pullReplySchema,
        ),
      takeNumber: body => json(ROUTES.number, { body }, numberReplySchema),
    },
    media: {
      upload: (id, fileName) =>
        withinSeconds(ROUTES.upload.seconds, () =>
          credentials.sign(async headers => {
            const url = baseUrl + ROUTES.upload.path;
            const { status, body } = await files.upload({ url, headers, fields: { id }, fileName });
            if (status !== 201 || !body.includes(id)) refuse(status, body);
          }),
        ),
      isStored: id =>
        call(ROUTES.findPhoto, { tail: `/${id}` }, expectImage).then(
          () => true,
          () => false,
        ),
      download: id =>
        call(ROUTES.download, { tail: `/${id}` }, async response => {
          expectImage(response);
          return new Uint8Array(await response.arrayBuffer());
        }),
    },
    recipeReader: { read: text => json(ROUTES.recipe, { body: { text } }, extractedRecipeSchema) },
  };
}
