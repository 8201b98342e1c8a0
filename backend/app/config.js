import { z } from 'zod';

const REQUIRED_IN_PRODUCTION = ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'];
const REQUIRED_FOR_VISION = ['VISION_API_URL', 'VISION_MODEL', 'VISION_PROVIDER_NAME'];

const countSchema = z.coerce.number('must be a positive integer').int().positive();

const proxySchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const proxyListSchema = z
  .string()
  .refine(
    (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
    'must be true, false, or a comma-separated list of IP addresses and CIDR ranges',
  );

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must contain an email address').optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be an integer from 0 to 65535').int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z
    .union([z.stringbool({ truthy: ['true'], falsy: ['false'] }), proxyListSchema])
    .default(false),
  IMAGE_RATE_LIMIT: countSchema.default(150),
  VISION_API_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }).optional(),
  VISION_MODEL: z.string().optional(),
  VISION_API_KEY: z.string().optional(),
  VISION_PROVIDER_NAME: z.string().optional(),
  VISION_DAILY_LIMIT: countSchema.default(1000),
});

function requireVariables(environment, names) {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`Missing environment variables: ${missingNames.join(', ')}`);
}

// The message omits the values, because the URLs contain passwords.
function parseVariables(environment) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!error) return data;
  const descriptions = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
  throw new Error(`Invalid environment variables: ${descriptions.join('; ')}`);
}

function buildVisionConfig(variables) {
  if (!variables.VISION_API_URL) return null;
  requireVariables(variables, REQUIRED_FOR_VISION);
  return {
    apiUrl: variables.VISION_API_URL,
    model: variables.VISION_MODEL,
    apiKey: variables.VISION_API_KEY ?? null,
    providerName: variables.VISION_PROVIDER_NAME,
    dailyLimit: variables.VISION_DAILY_LIMIT,
  };
}

/** Reads the settings, or throws an error that names each invalid variable. An empty variable is unset. */
export function readConfig(environment) {
  const variables = parseVariables(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    imageRateLimit: variables.IMAGE_RATE_LIMIT,
    vision: buildVisionConfig(variables),
  };
}

export function readProductionConfig(environment) {
  requireVariables(environment, REQUIRED_IN_PRODUCTION);
  return readConfig(environment);
}
