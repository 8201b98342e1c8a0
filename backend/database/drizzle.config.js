import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './database/schema.js',
  out: './database/migrations',
  casing: 'snake_case',
  migrations: { prefix: 'timestamp' },
});
