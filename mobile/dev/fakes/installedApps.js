/** The apps on the simulated phone, sorted by name. */
export const INSTALLED_APPS = [
  { packageName: 'com.android.chrome', name: 'Chrome', iconUri: null },
  { packageName: 'com.dominospizza', name: "Domino's", iconUri: null },
  { packageName: 'com.dd.doordash', name: 'DoorDash', iconUri: null },
  { packageName: 'com.grubhub.android', name: 'Grubhub', iconUri: null },
  { packageName: 'com.google.android.apps.maps', name: 'Maps', iconUri: null },
  { packageName: 'com.spotify.music', name: 'Spotify', iconUri: null },
  { packageName: 'com.ubercab.eats', name: 'Uber Eats', iconUri: null },
];

/** The fake picker's token is the comma-separated list of the picked package names. */
export function toPickedApps(packageNames) {
  if (packageNames.length === 0) return null;
  return {
    token: packageNames.join(','),
    app_count: packageNames.length,
    category_count: 0,
    website_count: 0,
  };
}

export function toPackageNames(pickedApps) {
  return pickedApps ? pickedApps.token.split(',') : [];
}
