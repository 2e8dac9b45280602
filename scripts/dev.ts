// Starts the server's and the app's dev entry points. Arguments go to the server.
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

const apiPort = process.env.API_PORT ?? '8080';
const appPort = process.env.APP_PORT ?? '8081';

function findNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const external = addresses.find(
    (address) => address?.family === 'IPv4' && !address.internal
  );
  return external?.address ?? 'localhost';
}

console.log(`
Bimmel
  Preview     http://localhost:${appPort}
  Phone       open the development build and enter http://${findNetworkAddress()}:${appPort}
  API         http://localhost:${apiPort}
  Mail inbox  http://localhost:${apiPort}/dev/inbox
Ctrl-C stops both.
`);

const { result } = concurrently(
  [
    {
      name: 'server',
      command: `go -C server run ./dev -listen :${apiPort} {@}`,
      prefixColor: 'green',
    },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${appPort}`,
      prefixColor: 'yellow',
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: apiPort },
    },
  ],
  {
    additionalArguments: process.argv.slice(2),
    killOthersOn: ['success', 'failure'],
  }
);

result.catch(() => {
  process.exitCode = 1;
});
