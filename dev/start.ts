// Runs the API server and Expo together. When either exits, the other is stopped.
import concurrently from 'concurrently';
import { lanNetworkSync } from 'lan-network';

const apiPort = process.env.PORT || '4000';
const expoPort = process.env.RCT_METRO_PORT || '8081';
const { address: lanAddress } = lanNetworkSync();
// A phone loads thumbnails and galleries from this address, so it cannot be localhost.
const publicBaseUrl = process.env.PUBLIC_BASE_URL || `http://${lanAddress}:${apiPort}`;

console.log(`Browser preview: http://localhost:${expoPort}`);
console.log(`Expo Go:         exp://${lanAddress}:${expoPort}`);

const { result } = concurrently(
  [
    {
      command: 'npm run --silent dev --prefix server',
      env: { PORT: apiPort, PUBLIC_BASE_URL: publicBaseUrl },
    },
    {
      command: `expo start dev --go --port ${expoPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // Expo prints its QR code only to a terminal, which `raw` passes through.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
);
result.catch(() => (process.exitCode = 1));
