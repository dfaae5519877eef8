// Answers a request from the server's own table of endpoints.
import { answerTo, refusalAnswer, type Answer } from '@csc/backend/routes/answer';
import { ENDPOINTS } from '@csc/backend/routes/endpoints';
import type { Services } from '@csc/backend/services/services';
import { Refusal } from '@csc/domain';

export function serve(services: Services, url: URL, init: RequestInit): Promise<Answer> | Answer {
  const headers = new Headers(init.headers);
  for (const endpoint of ENDPOINTS) {
    const pattern = new RegExp(`^${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]*)')}$`);
    const match = pattern.exec(url.pathname);
    if (!match || endpoint.method !== (init.method ?? 'GET').toUpperCase()) continue;
    return answerTo(endpoint, {
      services,
      params: { ...Object.fromEntries(url.searchParams), ...match.groups },
      authorization: headers.get('authorization') ?? undefined,
      contentEncoding: headers.get('content-encoding') ?? undefined,
      // Text, bytes or an ArrayBuffer.
      body: init.body ? Buffer.from(init.body as string) : undefined,
      address: 'local',
    });
  }
  return refusalAnswer(new Refusal('not_found'));
}
