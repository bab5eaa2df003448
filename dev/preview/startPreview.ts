import {previewConfig} from './previewConfig';

type PreviewOptions = {serverUrl: string; port?: number};

/** Serves the app to a browser on this computer, through react-native-web. */
export const startPreview = async ({serverUrl, port}: PreviewOptions) => {
  const {createServer} = await import('vite');
  const vite = await createServer({
    ...previewConfig(serverUrl, 'development'),
    server: {host: '127.0.0.1', port},
  });
  await vite.listen();
  return {url: vite.resolvedUrls?.local[0] ?? '', stop: () => vite.close()};
};
