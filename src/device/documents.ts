import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { contentFilesModule } from '../../modules/sharing/content-files-module';
import { BINARY_CONTENT_TYPE } from '../domain/mms/content-types';
import type { Documents } from '../services/documents';

export const documents: Documents = {
  pickDocument: async (contentTypes) => {
    const { assets } = await getDocumentAsync({ type: contentTypes, copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    return {
      uri: asset.uri,
      contentType: asset.mimeType ?? BINARY_CONTENT_TYPE,
      fileName: asset.name,
      sizeBytes: asset.size ?? new File(asset.uri).size,
    };
  },
  saveDocument: async ({ uri, contentType, fileName }) => {
    const documentUri = await contentFilesModule.createDocument(fileName, contentType);
    if (documentUri === null) {
      return 'cancelled';
    }
    await contentFilesModule.copyContent(uri, documentUri);
    return 'saved';
  },
  shareFile: (uri, contentType) => shareAsync(uri, { mimeType: contentType }),
};
