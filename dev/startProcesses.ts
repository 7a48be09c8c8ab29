import concurrently from 'concurrently';

// Expo reads Ctrl+C itself and exits with status 0, which stops the server. A server that cannot
// reach PostgreSQL exits with a failure status, which leaves the app running.
const { result } = concurrently(
  [
    { name: 'app', command: 'expo start', cwd: __dirname, env: { EXPO_NO_REDIRECT_PAGE: '1' } },
    { name: 'server', command: 'poetry -C server run python -m dev' },
  ],
  { raw: true, killOthersOn: ['success'], successCondition: 'command-app' },
);

result.catch(() => {
  process.exitCode = 1;
});
