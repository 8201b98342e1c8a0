import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readProductionConfig } from '../../app/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://doughkeep:secret@localhost/doughkeep',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Doughkeep <codes@example.com>',
};

const VISION_VARIABLES = {
  VISION_API_URL: 'http://localhost:8000/v1',
  VISION_MODEL: 'example-model',
  VISION_PROVIDER_NAME: 'Example AI',
};

function readConfigWith(variables) {
  return readProductionConfig({ ...ENVIRONMENT, ...variables });
}

test('readProductionConfig applies the defaults to unset and empty variables', () => {
  assert.deepEqual(readConfigWith({ PORT: '', VISION_API_URL: '' }), {
    databaseUrl: 'postgres://doughkeep:secret@localhost/doughkeep',
    smtpUrl: 'smtp://localhost:2525',
    mailFrom: 'Doughkeep <codes@example.com>',
    host: '0.0.0.0',
    port: 3000,
    trustProxy: false,
    imageRateLimit: 150,
    vision: null,
  });
});

test('readProductionConfig names every missing variable', () => {
  assert.throws(() => readProductionConfig({ SMTP_URL: '' }), {
    message: 'Missing environment variables: DATABASE_URL, SMTP_URL, MAIL_FROM',
  });
});

test('readProductionConfig reads the vision endpoint', () => {
  const config = readConfigWith({ ...VISION_VARIABLES, VISION_API_KEY: 'key', VISION_DAILY_LIMIT: '20' });

  assert.deepEqual(config.vision, {
    apiUrl: 'http://localhost:8000/v1',
    model: 'example-model',
    apiKey: 'key',
    providerName: 'Example AI',
    dailyLimit: 20,
  });
});

test('VISION_API_URL requires the provider name for the consent text', () => {
  assert.throws(() => readConfigWith({ ...VISION_VARIABLES, VISION_PROVIDER_NAME: '' }), {
    message: 'Missing environment variables: VISION_PROVIDER_NAME',
  });
});

for (const [value, expectedTrustProxy] of [
  ['true', true],
  ['false', false],
  ['10.0.0.0/8, ::1', '10.0.0.0/8, ::1'],
]) {
  test(`readProductionConfig accepts TRUST_PROXY=${value}`, () => {
    assert.equal(readConfigWith({ TRUST_PROXY: value }).trustProxy, expectedTrustProxy);
  });
}

for (const [name, value, expectedRule] of [
  ['DATABASE_URL', 'mysql://doughkeep:secret@localhost', 'must be a postgres:// URL'],
  ['SMTP_URL', 'localhost:2525', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Doughkeep', 'must contain an email address'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  ['IMAGE_RATE_LIMIT', '0', 'must be a positive integer'],
  ['VISION_DAILY_LIMIT', 'many', 'must be a positive integer'],
  ['TRUST_PROXY', '1', 'must be true, false, or a comma-separated list of IP addresses and CIDR ranges'],
]) {
  test(`readProductionConfig rejects an invalid ${name} without printing its value`, () => {
    assert.throws(() => readConfigWith({ [name]: value }), {
      message: `Invalid environment variables: ${name} ${expectedRule}`,
    });
  });
}
