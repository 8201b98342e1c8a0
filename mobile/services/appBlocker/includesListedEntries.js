/** Returns whether `selection` holds every package name and every domain of `requiredSelection`. */
export function includesListedEntries(selection, requiredSelection) {
  return (
    requiredSelection.package_names.every((packageName) => selection.package_names.includes(packageName)) &&
    requiredSelection.domains.every((domain) => selection.domains.includes(domain))
  );
}
