// Runs the API server and Expo together. When either exits, the other is stopped.
import concurrently from 'concurrently';
import { lanNetwork } from 'lan-network';

const apiPort = process.env.PORT || '4000';
const expoPort = process.env.RCT_METRO_PORT || '8081';

async function startProcesses() {
  // A phone loads thumbnails and galleries from this address, so it cannot be localhost.
  const { address } = await lanNetwork();
  const publicBaseUrl = process.env.PUBLIC_BASE_URL || `http://${address}:${apiPort}`;

  await concurrently(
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
  ).result;
}

// The process that failed has already printed its reason.
startProcesses().catch(() => (process.exitCode = 1));
