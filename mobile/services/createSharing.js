import { setStringAsync } from 'expo-clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createSharedFile } from './cacheFiles';

export function createSharing() {
  return {
    copyText: (text) => setStringAsync(text),

    shareText: (message) => Share.share({ message }),

    async shareCsv({ fileName, text }) {
      const file = createSharedFile(fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },

    /** Shares a PNG of the view behind `viewRef`, which must set `collapsable={false}`. */
    async shareView({ fileName, viewRef }) {
      const file = createSharedFile(fileName);
      file.write(await captureRef(viewRef, { format: 'png', result: 'base64' }), { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
  };
}
