import type { CsvFile, Files, PickedFile } from '@/services/files';

type FakeFiles = Files & {
  sharedFiles: CsvFile[];
  /** Sets the file that the picker returns. Without one, the picker is dismissed. */
  setPickedFile(name: string, content: string | Buffer): void;
};

export function createFakeFiles(): FakeFiles {
  const sharedFiles: CsvFile[] = [];
  let pickedFile: PickedFile | null = null;
  return {
    sharedFiles,
    setPickedFile(name, content) {
      const bytes = Buffer.from(content);
      pickedFile = {
        name,
        sizeBytes: bytes.length,
        readBase64: async () => bytes.toString('base64'),
      };
    },
    pickFile: async () => pickedFile,
    async shareCsv(file) {
      sharedFiles.push(file);
    },
  };
}
