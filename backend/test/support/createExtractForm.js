const DEFAULT_FIELDS = { currency: 'USD', locale: 'en-US', reference_date: '2027-01-08' };

/** Builds the body of POST /extract. A field that is set to undefined is left out. */
export function createExtractForm(images, fields) {
  const form = new FormData();
  for (const image of images) form.append('images', new Blob([image]), 'screenshot.jpg');
  for (const [name, value] of Object.entries({ ...DEFAULT_FIELDS, ...fields })) {
    if (value !== undefined) form.append(name, value);
  }
  return form;
}
