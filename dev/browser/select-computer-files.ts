import type { ExportedFile } from '../exported-file';

/** Opens the browser's file chooser. Resolves with [] on cancel. */
export async function selectComputerFiles(): Promise<ExportedFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
