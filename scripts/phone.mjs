// Starts the demo and Expo's development server, where a phone on this network reaches both.
import { spawn } from 'child_process';
import { networkInterfaces } from 'os';
import { join } from 'path';
import { checkNode, fail, installIfNeeded, ROOT, runDemo } from './prepare.mjs';

const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|tailscale)/i;

function lanAddress() {
  const found = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_ADAPTER.test(name))
    .flatMap(([, addresses]) => addresses)
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return found
    ? found.address
    : fail('This computer is on no network. Join one, or set LAN_ADDRESS.');
}

async function main() {
  const expoArguments = process.argv.slice(2);
  checkNode();
  installIfNeeded();
  const address = process.env.LAN_ADDRESS || lanAddress();
  const port = process.env.PORT || '8080';
  if (Number(port) === 0) fail('The phone needs a known port, so PORT cannot be 0.');
  await runDemo(['--host', '0.0.0.0', '--port', port]);
  if (process.exitCode) return;

  const apiUrl = `http://${address}:${port}`;
  console.log(`The phone will use ${apiUrl}. If it cannot reach that address, set LAN_ADDRESS.\n`);
  const cli = join(ROOT, 'node_modules/expo/bin/cli');
  const expo = spawn(process.execPath, [cli, 'start', '--dev-client', ...expoArguments], {
    cwd: join(ROOT, 'frontend'),
    env: {
      ...process.env,
      API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      EXPO_OFFLINE: '1',
    },
    stdio: 'inherit',
  });
  // Whichever of the two stops, the other follows.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expo.kill());
  expo.on('exit', (status) => {
    process.exitCode = status || 0;
    process.emit('SIGTERM');
  });
}

main();
