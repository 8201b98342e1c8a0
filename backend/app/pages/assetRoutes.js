// The pages load nothing from another host.
import { readFile } from 'node:fs/promises';

const CACHE_CONTROL = 'public, max-age=3600';

const ASSETS = [
  { name: 'styles.css', type: 'text/css; charset=utf-8', specifier: './styles.css' },
  {
    name: 'poppins-700.woff2',
    type: 'font/woff2',
    specifier: '@fontsource/poppins/files/poppins-latin-700-normal.woff2',
  },
  {
    name: 'inter-400.woff2',
    type: 'font/woff2',
    specifier: '@fontsource/inter/files/inter-latin-400-normal.woff2',
  },
  {
    name: 'inter-600.woff2',
    type: 'font/woff2',
    specifier: '@fontsource/inter/files/inter-latin-600-normal.woff2',
  },
];

export async function assetRoutes(server) {
  for (const { name, type, specifier } of ASSETS) {
    const content = await readFile(new URL(import.meta.resolve(specifier)));
    server.get(`/assets/${name}`, (request, reply) =>
      reply.type(type).header('cache-control', CACHE_CONTROL).send(content),
    );
  }
}
