/** The apps and websites that a lock covers. iOS fills `picked_apps`, and Android `package_names`. */
import { z } from 'zod';
import { DELIVERY_SERVICES, MAX_DOMAIN_COUNT, parseDomain } from '../deliveryServices/index.js';
import { formatCount, formatList } from '../text/index.js';

export const DELIVERY_PACKAGE_NAMES = DELIVERY_SERVICES.flatMap((service) => service.packageNames);

const DELIVERY_DOMAINS = DELIVERY_SERVICES.flatMap((service) => service.domains);

export const DOMAIN_LIMIT_MESSAGE = `You can block up to ${MAX_DOMAIN_COUNT} websites. Uncheck a few first.`;

export const selectionSchema = z.object({
  picked_apps: z
    .object({ token: z.string(), app_count: z.int(), category_count: z.int(), website_count: z.int() })
    .nullable(),
  package_names: z.array(z.string()),
  domains: z.array(z.string()),
});

export const EMPTY_SELECTION = { picked_apps: null, package_names: [], domains: [] };

/** Selects every known delivery service. The system picker accepts no suggested apps. */
export function buildSuggestedSelection(selectionStyle) {
  return {
    picked_apps: null,
    package_names: selectionStyle === 'appList' ? DELIVERY_PACKAGE_NAMES : [],
    domains: DELIVERY_DOMAINS,
  };
}

/** Combines two selections. Beyond MAX_DOMAIN_COUNT, the domains of `first` take precedence. */
export function mergeSelections(first, second, mergePickedApps) {
  const pickedApps = [first.picked_apps, second.picked_apps].filter(Boolean);
  return {
    picked_apps: pickedApps.length === 2 ? mergePickedApps(...pickedApps) : (pickedApps[0] ?? null),
    package_names: [...new Set([...first.package_names, ...second.package_names])],
    domains: [...new Set([...first.domains, ...second.domains])].slice(0, MAX_DOMAIN_COUNT),
  };
}

export function countSelection({ picked_apps: pickedApps, package_names: packageNames, domains }) {
  return {
    appCount: packageNames.length + (pickedApps?.app_count ?? 0),
    categoryCount: pickedApps?.category_count ?? 0,
    websiteCount: domains.length + (pickedApps?.website_count ?? 0),
  };
}

export function isSelectionEmpty(selection) {
  return Object.values(countSelection(selection)).every((count) => count === 0);
}

export function hasSelectedApps(selection) {
  const { appCount, categoryCount } = countSelection(selection);
  return appCount + categoryCount > 0;
}

/** Formats the non-zero counts of `selection`: "3 apps and 27 websites". */
export function formatSelection(selection) {
  const { appCount, categoryCount, websiteCount } = countSelection(selection);
  const phrases = [
    appCount > 0 && formatCount(appCount, 'app'),
    categoryCount > 0 && formatCount(categoryCount, 'app category', 'app categories'),
    websiteCount > 0 && formatCount(websiteCount, 'website'),
  ];
  return formatList(phrases.filter(Boolean));
}

export function listCustomDomains(domains) {
  return domains.filter((domain) => !DELIVERY_DOMAINS.includes(domain));
}

/** A form field whose text becomes a domain that can be added to `domains`. */
export function createDomainField(domains) {
  const newDomainSchema = z
    .string('Enter a website, like pizzaplace.com.')
    .refine((domain) => !domains.includes(domain), 'That one’s already on your list.')
    .refine(() => domains.length < MAX_DOMAIN_COUNT, DOMAIN_LIMIT_MESSAGE);
  return z.string().transform(parseDomain).pipe(newDomainSchema);
}
