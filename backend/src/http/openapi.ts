// The API's reference page, made from the shapes and the catalogue that the server runs on.
import {
  COMMAND_NAMES,
  definitionOf,
  ERROR_BODY,
  isOnlineOnly,
  MOST_BODY_BYTES,
  OPERATION,
  Refusal,
  REFUSAL_TEXTS,
  SERVER_TIME_HEADER,
  type RefusalCode,
} from '@csc/domain';
import swagger, { type StaticDocumentSpec } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { statusOf } from '../routes/answer';
import type { Endpoint } from '../routes/endpoint';
import { ANY_OPERATION } from '../routes/sync';

/** `files` are the media types of one that answers with a file. */
type Described = Omit<Endpoint, 'handle'> & { readonly files?: readonly string[] };

const QUEUED = COMMAND_NAMES.filter((name) => !isOnlineOnly(name));

const INTRODUCTION = `Bodies are JSON of up to ${MOST_BODY_BYTES / 2 ** 20} MiB, and may be gzip.
Times are ISO 8601 with an offset, and volumes are in mL. Every answer has the server's clock, in
epoch milliseconds, in the \`${SERVER_TIME_HEADER}\` header.

An operation is credited to the token's user. With another \`userId\` it needs a \`proof\`: that
user's \`sessionId\`, a dot, and the hex HMAC-SHA-256, under that sign-in's \`proofKey\`, of five
lines: \`id\`, \`deviceId\`, \`deviceTime\`, \`clockOffsetMs\` or 0, and the compact JSON, with
sorted keys, of \`[entity, op, payload, userId]\`. An operation without a proof is dated by the
server's clock. A signature needs a \`passwordReceipt\`, or a \`passwordProof\` beside its proof.

A \`conflict\` means that the shared data stands against an operation, and \`rejected\` that it
could never be right. The schemas below list each operation's payload and each refusal code.`;

const reference = (name: string): { $ref: string } => ({ $ref: `#/components/schemas/${name}` });
const json = (schema: object): object => ({ 'application/json': { schema } });
const lineFor = (code: RefusalCode): string => `- \`${code}\`: ${REFUSAL_TEXTS[code]}`;

function schemaOf(shape: v.GenericSchema): object {
  const { $schema, ...schema } = toJsonSchema(shape, {
    // Trimming and the like have no JSON Schema.
    errorMode: 'ignore',
    overrideSchema: ({ valibotSchema }) =>
      valibotSchema === ANY_OPERATION ? { oneOf: QUEUED.map(reference) } : undefined,
  });
  return schema;
}

function operationSchemaOf(name: string, payload: v.GenericSchema): object {
  const [entity = '', op = ''] = name.split('.');
  return schemaOf(
    v.object({ ...OPERATION.entries, entity: v.literal(entity), op: v.literal(op), payload }),
  );
}

function responsesOf({ answer, refusals, needsToken, request, files }: Described): object {
  const codes: RefusalCode[] = [...refusals];
  if (needsToken) codes.push('session_ended');
  if (request) codes.push('request_malformed', 'request_too_large');
  const statusFor = (code: RefusalCode): number => statusOf(new Refusal(code));
  const failures = [...new Set(codes.map(statusFor))].map((status) => {
    const lines = codes.filter((code) => statusFor(code) === status).map(lineFor);
    return [status, { description: lines.join('\n'), content: json(reference('Error')) }];
  });
  const content = files
    ? Object.fromEntries(files.map((type) => [type, {}]))
    : answer && json(schemaOf(answer));
  return {
    [content ? 200 : 204]: { description: 'Done.', content },
    ...Object.fromEntries(failures),
  };
}

function describe(endpoint: Described): object {
  const { path, summary, description, query = {}, request, needsToken } = endpoint;
  const schema = { type: 'string' };
  return {
    tags: [path.split('/')[1]],
    summary,
    description,
    security: needsToken ? [{ token: [] }] : [],
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema,
      })),
      ...Object.entries(query).map(([name, description]) => ({
        name,
        in: 'query',
        description,
        schema,
      })),
    ],
    requestBody: request && { content: json(schemaOf(request)) },
    responses: responsesOf(endpoint),
  };
}

function documentOf(endpoints: readonly Described[]): object {
  const codes = Object.keys(REFUSAL_TEXTS) as RefusalCode[];
  const paths = endpoints.map((endpoint) => [
    endpoint.path.replace(/:(\w+)/g, '{$1}'),
    { [endpoint.method.toLowerCase()]: describe(endpoint) },
  ]);
  const operations = QUEUED.map((name) => [
    name,
    operationSchemaOf(name, definitionOf(name).shape),
  ]);
  return {
    openapi: '3.1.0',
    info: { title: 'Clinical Sample Collection', version: '1', description: INTRODUCTION },
    paths: Object.fromEntries(paths),
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: {
        ...Object.fromEntries(operations),
        Error: { ...schemaOf(ERROR_BODY), description: codes.map(lineFor).join('\n') },
      },
    },
  };
}

export async function addOpenApiPage(
  app: FastifyInstance,
  endpoints: readonly Described[],
): Promise<void> {
  const specification = { document: documentOf(endpoints) } as StaticDocumentSpec;
  await app.register(swagger, { mode: 'static', specification });
  await app.register(swaggerUi, { routePrefix: '/docs', uiConfig: { layout: 'BaseLayout' } });
}
