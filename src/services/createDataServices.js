import { io } from 'socket.io-client';
import { createApi } from './api/createApi';
import { clock } from './clock';
import { createSessionSocket } from './socket';
import { createCredentials } from './storage/credentials';
import { createJournals } from './storage/journals';

/** Builds the services that store and sync data. They import no native module. */
export function createDataServices({ apiUrl, storage, secureStore }) {
  const credentials = createCredentials(secureStore);
  const getToken = () => credentials.getCredentials().token;
  return {
    api: createApi({ baseUrl: apiUrl, getToken }),
    clock,
    credentials,
    journals: createJournals(storage),
    socket: createSessionSocket({ url: apiUrl, getToken, createSocket: io }),
    storage,
  };
}
