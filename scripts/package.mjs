// npm's `prepare` step. It also runs after a plain install in the checkout, where it does nothing.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

// npm sets this only while it makes a tarball of this folder: for `pack`, or for a git URL.
const { npm_package_resolved: isPacking, ...inherited } = process.env;

if (isPacking) {
  const { status } = spawnSync(
    process.execPath,
    [fileURLToPath(new URL('bundle.mjs', import.meta.url))],
    {
      // The outer command's options are not meant for the install that the build may need.
      env: { ...inherited, npm_config_global: 'false', npm_config_dry_run: 'false' },
      // `npm pack` prints the tarball's name on standard output, and scripts read it there.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  process.exitCode = status ?? 1;
}
