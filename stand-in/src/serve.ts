// Answers a request from the server's own table of endpoints.
import { answerTo, refusalAnswer, type Answer } from '@csc/backend/routes/answer';
import { ENDPOINTS } from '@csc/backend/routes/endpoints';
import { bodyTooLarge } from '@csc/backend/routes/read-body';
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
      header: (name) => headers.get(name) ?? undefined,
      async readBytes(mostBytes) {
        // Text, bytes or an ArrayBuffer.
        const bytes = Buffer.from((init.body ?? '') as string);
        if (bytes.length > mostBytes) throw bodyTooLarge(mostBytes);
        return bytes;
      },
      address: 'local',
    });
  }
  return refusalAnswer(new Refusal('not_found'));
}
