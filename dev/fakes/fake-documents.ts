import type { Attachment } from '../../src/domain/messages/attachment';
import type { Documents } from '../../src/services/documents';
import type { Files } from '../../src/services/files';

export type FakeDocument = { fileName: string; contentType: string; bytes: Uint8Array };

export type FakeDocuments = Documents & {
  savedDocuments: FakeDocument[];
  sharedDocuments: FakeDocument[];
  /** Sets the document that the user picks next. Without one, the user cancels the picker. */
  setNextDocument(document: FakeDocument): void;
};

export function createFakeDocuments(files: Files): FakeDocuments {
  const savedDocuments: FakeDocument[] = [];
  const sharedDocuments: FakeDocument[] = [];
  let nextDocument: FakeDocument | null = null;

  return {
    savedDocuments,
    sharedDocuments,
    setNextDocument: (document) => {
      nextDocument = document;
    },
    pickDocument: async (): Promise<Attachment | null> => {
      if (nextDocument === null) {
        return null;
      }
      const { fileName, contentType, bytes } = nextDocument;
      nextDocument = null;
      const uri = `content://documents/${files.createUniqueName()}`;
      await files.writeBytes(uri, bytes);
      return { uri, fileName, contentType, sizeBytes: bytes.length };
    },
    saveDocument: async ({ uri, fileName, contentType }) => {
      savedDocuments.push({ fileName, contentType, bytes: await files.readBytes(uri) });
      return 'saved';
    },
    shareFile: async (uri, contentType) => {
      if (!uri.startsWith('file:')) {
        throw new Error(`uri is not a file: URI: uri=${uri}`);
      }
      const fileName = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      sharedDocuments.push({ fileName, contentType, bytes: await files.readBytes(uri) });
    },
  };
}
