// Whatever goes wrong, the answer is an `ErrorBody`.
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { Refusal, SERVER_TIME_HEADER } from '@csc/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { refusalAnswer, type Answer } from '../routes/answer';

const JSON_TYPE = 'application/json; charset=utf-8';

export function send(reply: FastifyReply, { status, json }: Answer): FastifyReply {
  return reply.code(status).header('cache-control', 'no-store').type(JSON_TYPE).send(json);
}

function unreadable(): Refusal {
  return new Refusal('request_malformed', { problem: 'its address or a header is not valid.' });
}

/** A message may quote a row or a body, so the log gets only the kind of error and its place. */
function log(error: FastifyError, { method, routeOptions }: FastifyRequest): void {
  const frames = error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  const what = `${method} ${routeOptions.url} failed: ${error.name} ${error.code ?? ''}`;
  console.error([`${new Date().toISOString()} ${what}`, ...(frames ?? [])].join('\n'));
}

export function onError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  if (error instanceof Refusal) return void send(reply, refusalAnswer(error));
  const { statusCode = 500 } = error;
  if (statusCode >= 500) log(error, request);
  send(reply, refusalAnswer(statusCode >= 500 ? new Refusal('server_error') : unreadable()));
}

/** For what is not even HTTP, or has headers past Node's limit. */
export function onClientError(error: { code: string }, socket: Socket, now: number): void {
  if (error.code === 'ECONNRESET' || !socket.writable) return void socket.destroy();
  const { status, json = '' } = refusalAnswer(unreadable());
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    `content-type: ${JSON_TYPE}`,
    `content-length: ${Buffer.byteLength(json)}`,
    `${SERVER_TIME_HEADER}: ${now}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${json}`, () => socket.destroy());
}
