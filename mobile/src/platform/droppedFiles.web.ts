import type { IncomingFile } from '../db/fileStore';

/** Hears files dropped or pasted anywhere on the page, before the note does. Gives the call that stops it. */
export function watchDroppedFiles(onFiles: (files: IncomingFile[]) => void): () => void {
  function take(event: Event, data: DataTransfer | null): void {
    // Office programs put a picture of the copied text beside the text itself.
    const isRichText = data?.types.includes('text/html') && data.getData('text/plain').trim() !== '';
    if (!data?.files.length || isRichText) return;
    event.preventDefault();
    event.stopPropagation();
    onFiles([...data.files].map((file) => ({ name: file.name, source: file })));
  }
  const stopper = new AbortController();
  const options = { capture: true, signal: stopper.signal };
  document.addEventListener('paste', (event) => take(event, event.clipboardData), options);
  document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  document.addEventListener(
    'dragover',
    (event) => event.dataTransfer?.types.includes('Files') && event.preventDefault(),
    options,
  );
  return () => stopper.abort();
}
