// What every subcommand that serves HTTP shares.
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, Option, type Command } from 'commander';
import type { FastifyInstance } from 'fastify';

const buildOf = (folder: string): string =>
  fileURLToPath(new URL(`../../../${folder}/dist`, import.meta.url));

export const BUILDS = { webRoot: buildOf('frontend'), monitorRoot: buildOf('monitor') };

export interface ListenOptions {
  readonly host: string;
  readonly port: number;
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text.trim()) && Number(text) <= 65535) return Number(text);
  throw new InvalidArgumentError('A port is a number from 0 to 65535.');
}

export function withListenOptions(command: Command): Command {
  const host = new Option('--host <address>', 'the address to listen on').env('HOST');
  const port = new Option('--port <number>', 'the port, or 0 for any free one').env('PORT');
  return command
    .addOption(host.default('127.0.0.1'))
    .addOption(port.default(8080).argParser(parsePort));
}

/** Gives the address to open. On a signal, requests under way finish before the app closes. */
export async function listen(app: FastifyInstance, { host, port }: ListenOptions): Promise<string> {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (Object(error).code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${port} is taken. Stop what is using it, or set PORT to another.`);
  }
  let closing: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => (closing ??= app.close()));
  }
  const shown = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  const actual = (app.server.address() as AddressInfo).port;
  return `http://${shown.includes(':') ? `[${shown}]` : shown}:${actual}`;
}
