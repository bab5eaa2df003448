// Libraries bring their own web builds. Nothing of the app's is swapped.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

type PreviewOptions = {serverUrl: string; port?: number};

/** Serves the app to a browser on this computer, through react-native-web. */
export const startPreview = async ({serverUrl, port}: PreviewOptions) => {
  const {createServer} = await import('vite');
  const vite = await createServer({
    root: __dirname,
    configFile: false,
    logLevel: 'warn',
    server: {host: '127.0.0.1', port},
    define: {
      __DEV__: 'true',
      global: 'globalThis',
      STAND_IN_SERVER_URL: JSON.stringify(serverUrl),
    },
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes: {'.js': 'jsx'},
      },
    },
  });
  await vite.listen();
  return {url: vite.resolvedUrls?.local[0] ?? '', stop: () => vite.close()};
};
