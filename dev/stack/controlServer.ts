import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Command } from '../controls';
import { withClient } from '../database';
import { prepareDemo } from '../demo/prepareDemo';
import type { Backend } from './backend';
import { LOOPBACK } from './ports';

async function carryOut(command: Command, backend: Backend): Promise<void> {
  if (command.name === 'prepareDemo') return prepareDemo(backend);
  const { email, plan } = command;
  await withClient(backend.databaseUrl, client =>
    client.query(
      'UPDATE accounts SET subscription_status = $2, trial_ends_at = $3 WHERE email = $1',
      [email, plan.subscriptionStatus, plan.trialEndsAt],
    ),
  );
}

export async function startControlServer(backend: Backend): Promise<Server> {
  let queue: Promise<unknown> = Promise.resolve();
  const server = createServer((request, response) => {
    // Another site's page cannot send a PUT here without asking first, and is never told yes.
    if (request.method !== 'PUT') return void response.writeHead(405).end();
    queue = queue
      .then(async () => carryOut((await json(request)) as Command, backend))
      .then(
        () => response.writeHead(204).end(),
        (error: unknown) => response.writeHead(500).end(String(error)),
      );
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  return server;
}
