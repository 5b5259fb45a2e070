import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { createFiles, type Files } from '@/services/files';

/** A phone uses the real files. The browser preview has no file system or share sheet. */
export function createFakeFiles(): Files {
  if (Platform.OS !== 'web') return createFiles();
  return {
    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const base64 = (asset.base64 ?? '').replace(/^data:.*?base64,/, '');
      return { name: asset.name, sizeBytes: asset.size ?? 0, readBase64: async () => base64 };
    },

    async shareCsv({ fileName, content }) {
      const anchor = document.createElement('a');
      anchor.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
      anchor.download = fileName;
      anchor.click();
    },
  };
}
