import type { FakeDocument } from '../fakes/fake-documents';

/** Opens the browser's file chooser. Resolves to null when the user cancels. */
export async function pickBrowserFile(acceptedTypes: string[] = []): Promise<FakeDocument | null> {
  return (await pickBrowserFiles(acceptedTypes, 1))[0] ?? null;
}

export async function pickBrowserFiles(
  acceptedTypes: string[],
  maxCount: number,
): Promise<FakeDocument[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: acceptedTypes.join(','),
    multiple: maxCount > 1,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      contentType: file.type || 'application/octet-stream',
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}

export function downloadBrowserFile({ fileName, contentType, bytes }: FakeDocument): void {
  const href = URL.createObjectURL(new Blob([bytes.slice()], { type: contentType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}
