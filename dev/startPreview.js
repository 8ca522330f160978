// Starts the browser preview. Arguments such as `--port 9000` go to `expo start`.
const { spawnSync } = require('node:child_process');

const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', __dirname, '--web', ...process.argv.slice(2)],
  { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
);
process.exitCode = status ?? 1;
