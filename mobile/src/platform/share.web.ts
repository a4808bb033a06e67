import { nameOnDisk } from './fileNames';
import type { SharedFile } from './share.types';

/** The browser reads the link some time after the click, and tells nobody when. */
const LINK_KEPT_MS = 60_000;

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_KEPT_MS);
}

/** Uses the system's share sheet where the browser has one for this file, and downloads it otherwise. */
export async function shareFile(shared: SharedFile): Promise<void> {
  const content = 'text' in shared ? shared.text : shared.source;
  const file = new File([content], nameOnDisk(shared.name), { type: shared.mimeType });
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    // Besides the user cancelling, browsers refuse a large file, or one that was slow to fetch.
    if ((error as DOMException).name !== 'AbortError') download(file);
  }
}
