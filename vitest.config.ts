import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 120_000, hookTimeout: 120_000 };
const onEveryDatabase = 'backend/test/{contract,database}/**/*.test.ts';

export default defineConfig({
  test: {
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('frontend', import.meta.url)) } },
        test: {
          name: 'node',
          include: [
            '{domain,backend,stand-in}/test/**/*.test.ts',
            'frontend/data/**/*.node.test.ts',
          ],
          exclude: ['**/*.postgres.test.ts'],
          provide: { backend: { kind: 'pglite' } },
          ...patience,
        },
      },
      {
        test: {
          name: 'stand-in',
          include: ['backend/test/contract/**/*.test.ts'],
          provide: { backend: { kind: 'stand-in' } },
          ...patience,
        },
      },
      {
        test: {
          name: 'postgres',
          include: [onEveryDatabase, '{backend/test,frontend/data}/**/*.postgres.test.ts'],
          globalSetup: 'backend/test/support/postgres-setup.ts',
          ...patience,
        },
      },
    ],
  },
});
