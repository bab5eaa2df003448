const {fork} = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('./sharedServer.ts'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.sharedServer = server;
  process.env.SHARED_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () =>
      reject(new Error('The test server did not start')),
    );
  });
};
