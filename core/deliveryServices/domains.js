/** The iOS web content filter accepts at most 50 domains. Android has the same limit for consistency. */
export const MAX_DOMAIN_COUNT = 50;

const MAX_DOMAIN_LENGTH = 253;
const SCHEME_PATTERN = /^https?:\/\//;
const DOMAIN_PATTERN = /^([a-z0-9][a-z0-9-]*\.)+[a-z][a-z0-9-]+$/;

/** Reduces a typed or pasted address to its domain, without "www."; null when `text` names no domain. */
export function parseDomain(text) {
  const [host] = text
    .trim()
    .toLowerCase()
    .replace(SCHEME_PATTERN, '')
    .split(/[/?#:]/, 1);
  const domain = host.replace(/^www\./, '').replace(/\.$/, '');
  return domain.length <= MAX_DOMAIN_LENGTH && DOMAIN_PATTERN.test(domain) ? domain : null;
}
