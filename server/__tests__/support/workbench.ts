import {createScratchDatabase} from '../../../dev/database';
import {startServerProcess} from '../../../dev/serverProcess';
import {startDatabaseRelay} from './databaseRelay';

/** Makes databases, relays and server processes, and clears them away after the file's tests. */
export const workbench = () => {
  const cleanUps = [];

  afterAll(async () => {
    for (const cleanUp of cleanUps.reverse()) {
      await cleanUp();
    }
  });

  return {
    aDatabase: async () => {
      const database = await createScratchDatabase();
      cleanUps.push(database.drop);
      return database;
    },
    aRelayTo: async database => {
      const relay = await startDatabaseRelay(database.url);
      cleanUps.push(relay.stop);
      return relay;
    },
    aServerOn: async (database, options) => {
      const server = await startServerProcess(database.url, options);
      cleanUps.push(server.stop);
      return server;
    },
  };
};
