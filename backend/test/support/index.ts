// For any suite or benchmark: nothing here needs Vitest.
export { createDatabase, startPostgres } from './postgres';
export { startServer, TEST_PASSWORD } from './server';
