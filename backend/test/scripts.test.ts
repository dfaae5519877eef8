import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

const OLD_NODE = `data:text/javascript,Object.defineProperty(process.versions,'node',{value:'20.9.0'})`;

test.each(['start', 'test', 'phone'])('the %s script refuses an old Node in one line', (name) => {
  const args = ['--import', OLD_NODE, `scripts/${name}.mjs`];
  expect(spawnSync(process.execPath, args, { encoding: 'utf8' })).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This needs Node 20.19 or later, and this is Node 20.9.0.\n',
  });
});
