/** The backend's image routes. Each request carries one photo, because expo/fetch buffers the whole body. */
export function createReaderApi({ http, photos }) {
  return {
    fetchReader: ({ signal }) => http.sendRequest('GET', '/reader', { signal }),

    async extractOrders({ photoName, currency, locale, referenceDate, signal }) {
      const formData = new FormData();
      formData.append('currency', currency);
      formData.append('locale', locale);
      formData.append('reference_date', referenceDate);
      formData.append('images', await photos.readPhotoAsBlob(photoName));
      return http.sendRequest('POST', '/extract', { formData, signal });
    },

    async suggestMeals({ photoName, signal }) {
      const formData = new FormData();
      formData.append('image', await photos.readPhotoAsBlob(photoName));
      return http.sendRequest('POST', '/meals', { formData, signal });
    },
  };
}
