import { randomUUID } from 'node:crypto';
import type { TestServer } from './harness';

type Method = 'get' | 'post' | 'delete';

const OPEN_TO_ALL = /^\/(auth\/|b\/|health$)/;

/** From the router itself, so that a new route is covered without being listed. */
export const routesOf = ({ app }: TestServer) =>
  app
    .getHttpAdapter()
    .getInstance()
    .router.stack.flatMap(({ route }) =>
      route?.stack.length === 1
        ? [
            {
              method: route.stack[0]!.method as Method,
              path: route.path.replace(/:\w+/g, randomUUID()),
            },
          ]
        : [],
    );

export const privateRoutesOf = (server: TestServer) =>
  routesOf(server).filter(({ path }) => !OPEN_TO_ALL.test(path));
