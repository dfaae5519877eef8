// For any suite or benchmark: nothing here needs Vitest.
export { Client, newCode, post, request, signIn } from './client';
export { createDatabase, startPostgres } from './postgres';
export { PROGRAM, startServer, TEST_PASSWORD } from './server';
