import path from 'node:path';

/** Builds the preview and serves it on a free loopback port. Returns the function that stops the server. */
export default async function servePreview() {
  // Only React's development build reports mistakes such as duplicate keys.
  const mode = process.env.PREVIEW_MODE ?? 'development';
  process.env.NODE_ENV = mode;

  const { build, preview } = await import('vite');
  const config = {
    configFile: path.resolve(__dirname, '../../../dev/vite.config.mts'),
    mode,
    logLevel: 'error',
  };
  await build({ ...config, build: { minify: mode === 'production' } });

  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return () => server.close();
}
