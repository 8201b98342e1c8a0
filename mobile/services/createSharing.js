import { setStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export function createSharing() {
  return {
    copyText: (text) => setStringAsync(text),

    shareText: (message) => Share.share({ message }),

    async shareCsv({ fileName, text }) {
      const file = new File(Paths.cache, fileName);
      file.write(text);
      await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
    },

    /** Shares a PNG of the view behind `viewRef`, which must set `collapsable={false}`. */
    async shareView({ fileName, viewRef }) {
      const file = new File(Paths.cache, fileName);
      file.write(await captureRef(viewRef, { format: 'png', result: 'base64' }), { encoding: 'base64' });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
  };
}
