// What can happen to a request on its way. `deliver` hands it to the server.
import { SERVER_TIME_HEADER } from '@csc/domain';

export type Network = (
  deliver: () => Promise<Response>,
  url: string,
  init: RequestInit,
) => Promise<Response>;

const fail = () => Promise.reject(new TypeError('Network request failed'));

export const networks = {
  good: (deliver) => deliver(),
  offline: fail,
  losingAnswers: (deliver) => deliver().then(fail),
  duplicating: async (deliver) => (await Promise.all([deliver(), deliver()]))[1],
  silent: (_, __, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))),
  portal: async () => new Response('<h1>Welcome to guest Wi-Fi</h1>'),
} satisfies Record<string, Network>;

export const failingServer =
  (now: () => number): Network =>
  async () =>
    Response.json(
      { code: 'server_error', message: 'The server failed.' },
      { status: 500, headers: { [SERVER_TIME_HEADER]: String(now()) } },
    );

/** The phone gives up on each request, which reaches the server when the test calls it. */
export const delaying =
  (held: (() => Promise<Response>)[]): Network =>
  (deliver) => {
    held.push(deliver);
    return fail();
  };

export const onlyFor =
  (path: string, network: Network): Network =>
  (deliver, url, init) =>
    url.includes(path) ? network(deliver, url, init) : deliver();
