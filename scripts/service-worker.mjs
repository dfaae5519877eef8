// Adds the service worker to a web build. It holds the build's own files, and never an API answer.
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const [folder] = process.argv.slice(2);
const { warnings } = await generateSW({
  globDirectory: folder,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
  swDest: join(folder, 'service-worker.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
  // A first visit works offline at once. A later version waits, so that no open form is lost.
  clientsClaim: true,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(auth|sync|health|docs|labels|monitor|reports)([/?]|$)/],
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
