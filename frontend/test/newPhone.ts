import { launch, pass, server, signIn } from './app';

/** Signs in at a site whose feed is long, and stalls after a first page with no records. */
export async function startAsNewPhone(beforeLookUp = async () => {}) {
  globalThis.fetch = async (url, init) => {
    if (url.includes('/sync/look-up')) await beforeLookUp();
    if (/since=[^&]/.test(url)) await new Promise(() => {});
    const answer = await server.fetch(url, init);
    if (!url.includes('/sync/changes')) return answer;
    await new Promise((resolve) => setTimeout(resolve, 10));
    const page = await answer.json();
    const rest = { subjects: [], samples: [], shipments: [], hasMore: true, remaining: 1e6 };
    return Response.json(
      { ...page, ...rest, auditEntries: page.auditEntries.slice(0, 1) },
      { headers: answer.headers },
    );
  };
  launch();
  await signIn();
  await pass(500);
}
