import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBase64(): Promise<string>;
};

export type CsvFile = { fileName: string; content: string };

export type Files = {
  /** Opens the system's file picker. Resolves to `null` when it is dismissed. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet with `file`, and resolves when the sheet closes. */
  shareCsv(file: CsvFile): Promise<void>;
};

export function createFiles(): Files {
  return {
    async pickFile() {
      // No type filter: Android providers label CSV files with many different MIME types.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return { name: asset.name, sizeBytes: file.size, readBase64: () => file.base64() };
    },

    async shareCsv({ fileName, content }) {
      // The receiving app may read the file after the sheet closes, so it is left in the cache.
      const file = new File(Paths.cache, fileName);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
        dialogTitle: fileName,
      });
    },
  };
}
