import { DELIVERY_PACKAGE_NAMES } from '@doughkeep/core/locks';
import { formatCount } from '@doughkeep/core/text';

/**
 * Lists the known delivery apps and those of `savedPackageNames` first. The ones that are not installed
 * share one row, so that installing one during a lock is no way around it.
 */
export function listAppRows(installedApps, savedPackageNames) {
  const leadingNames = [...new Set([...DELIVERY_PACKAGE_NAMES, ...savedPackageNames])];
  const installedRows = installedApps.map(({ packageName, name, iconUri }) => ({
    key: packageName,
    title: name,
    subtitle: DELIVERY_PACKAGE_NAMES.includes(packageName) ? 'Delivery app' : null,
    iconUri,
    packageNames: [packageName],
  }));

  const missingNames = leadingNames.filter((name) => !installedRows.some((row) => row.key === name));
  const missingRow = {
    key: 'not-installed',
    title: 'Other delivery apps',
    subtitle: `${formatCount(missingNames.length, 'more app')}, in case you install one`,
    packageNames: missingNames,
  };

  return [
    ...installedRows.filter((row) => leadingNames.includes(row.key)),
    ...(missingNames.length > 0 ? [missingRow] : []),
    ...installedRows.filter((row) => !leadingNames.includes(row.key)),
  ];
}
