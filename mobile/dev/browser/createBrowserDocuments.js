import { createDocuments } from '@/services/createDocuments';

async function fetchBytes(uri) {
  const response = await fetch(uri);
  return new Uint8Array(await response.arrayBuffer());
}

/** The picker runs in a browser, but expo-file-system does not. */
export function createBrowserDocuments() {
  return createDocuments({ readBytes: fetchBytes });
}
