import type { FakePhone } from '../fakes/create-fake-phone';
import { downloadBrowserFile, pickBrowserFile } from './browser-files';

/** Gives the fakes of Android's own screens a browser equivalent, for a person using the preview. */
export function connectBrowser({ appActivity, contacts, documents, fileOpener }: FakePhone): void {
  const { pickDocument, saveDocument, shareFile } = documents;

  documents.pickDocument = async (contentTypes) => {
    const file = await pickBrowserFile(contentTypes);
    if (file !== null) {
      documents.setNextDocument(file);
    }
    return pickDocument(contentTypes);
  };
  documents.saveDocument = async (file) => {
    const result = await saveDocument(file);
    documents.savedDocuments.slice(-1).forEach(downloadBrowserFile);
    return result;
  };
  documents.shareFile = async (uri, contentType) => {
    await shareFile(uri, contentType);
    documents.sharedDocuments.slice(-1).forEach(downloadBrowserFile);
  };

  fileOpener.openFile = async ({ uri, contentType }) => {
    await documents.shareFile(uri, contentType);
    return 'opened';
  };
  contacts.openContactEditor = async (address) => {
    const name = window.prompt(`Name of the new contact for ${address}`);
    if (name) {
      contacts.addContact({ name, address });
      appActivity.setActive(true);
    }
  };
}
