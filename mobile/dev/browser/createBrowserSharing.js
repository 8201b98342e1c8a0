import { setStringAsync } from 'expo-clipboard';
import { captureRef } from 'react-native-view-shot';
import { showToast } from '@/components/ToastHost';

function downloadFile(fileName, uri) {
  Object.assign(document.createElement('a'), { download: fileName, href: uri }).click();
}

/** Stands in for the share sheet: text is copied, and files are downloaded. */
export function createBrowserSharing() {
  return {
    copyText: (text) => setStringAsync(text),
    async shareText(text) {
      await setStringAsync(text);
      showToast('Copied. A phone opens the share sheet here.');
    },
    async shareCsv({ fileName, text }) {
      downloadFile(fileName, URL.createObjectURL(new Blob([text], { type: 'text/csv' })));
    },
    async shareView({ fileName, viewRef }) {
      downloadFile(fileName, await captureRef(viewRef, { format: 'png', result: 'data-uri' }));
    },
  };
}
