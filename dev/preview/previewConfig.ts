import type {InlineConfig} from 'vite';

// Libraries bring their own web builds. Nothing of the app's is swapped.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export const previewConfig = (
  serverUrl: string,
  mode: 'development' | 'production',
): InlineConfig => ({
  root: __dirname,
  configFile: false,
  logLevel: 'warn',
  mode,
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    STAND_IN_SERVER_URL: JSON.stringify(serverUrl),
  },
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {rolldownOptions: {moduleTypes}},
});
