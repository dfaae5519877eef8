import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres';

export default async function setUp(project: TestProject) {
  const cluster = await startPostgres();
  project.provide('backend', { kind: 'postgres', url: cluster.url });
  return cluster.stop;
}
