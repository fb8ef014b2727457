import type { FakeDocument } from '../fakes/fake-documents';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export async function pickBrowserFile(acceptedTypes: string[] = []): Promise<FakeDocument | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes.join(','),
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (file === undefined) {
    return null;
  }
  return {
    fileName: file.name,
    contentType: file.type || 'application/octet-stream',
    bytes: new Uint8Array(await file.arrayBuffer()),
  };
}

export function downloadBrowserFile({ fileName, contentType, bytes }: FakeDocument): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
