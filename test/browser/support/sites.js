// A build, from a static server. Source maps list what its bundles hold.
const built = (script, folder, port) => ({
  folder,
  origin: `http://localhost:${port}`,
  server: {
    command: `npm run -s ${script} && npx sirv ${folder} --single --quiet --maxage 3600 --port ${port}`,
    port,
  },
});

export const PRODUCTION_BUILD = built('build -- --source-maps external', 'dist/web', 8791);

// The same code with the stand-ins handed in. Most tests use it.
export const STAND_IN_BUILD = built('build:dev', 'dev/dist', 8790);

export const DEV_SERVER = {
  origin: 'http://localhost:8792',
  server: { command: 'npm run -s dev -- --port 8792', wait: { stdout: /http:\/\/localhost:8792/ } },
};

export const RELEASES_PORT = 8793;
export const FEED_PORT = 8794;
export const SENTRY_PORT = 8795;

// Two production builds, which the release tests serve in turn.
export const RELEASES = {
  plain: { folder: 'dist/plain', settings: {} },
  connected: {
    folder: 'dist/connected',
    settings: {
      EXPO_PUBLIC_HOLIDAY_FEED_URL: `http://localhost:${FEED_PORT}`,
      EXPO_PUBLIC_SENTRY_DSN: `http://key@localhost:${SENTRY_PORT}/1`,
    },
  },
};
