import { createAccountApi } from './createAccountApi';
import { createHttpClient } from './createHttpClient';
import { createReaderApi } from './createReaderApi';

export function createBackendApis({ backendUrl, session, photos }) {
  const http = createHttpClient({ backendUrl, session });
  return { accountApi: createAccountApi({ http }), readerApi: createReaderApi({ http, photos }) };
}
