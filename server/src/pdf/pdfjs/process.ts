import { fork } from 'node:child_process';
import { BoundExceeded, type Bounds } from '../bounds';
import { lowerPriority } from '../lowerPriority';
import { PDFJS_BROKEN, type PdfjsReport, type PdfjsRequest, type PdfSource } from '../messages';
import { WORKER_URL } from '../workerUrl';

/** Runs pdf.js in a process of its own, which is ended if it stalls, `signal` aborts or `take` throws. */
export async function runPdfjs(
  { fd, sizeBytes }: PdfSource,
  pages: number[] | null,
  { pageMs, pdfjsBytes }: Bounds,
  signal: AbortSignal,
  take: (report: PdfjsReport) => void,
): Promise<void> {
  const child = fork(WORKER_URL, {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'ignore', 'ipc', fd],
    signal,
    killSignal: 'SIGKILL',
  });
  let stall: NodeJS.Timeout | undefined;
  try {
    await new Promise<void>((resolve, reject) => {
      stall = setTimeout(() => reject(new BoundExceeded('pdf.js took too long over a page')), pageMs);
      child.on('error', reject);
      child.on('close', (exitCode, killedBy) => {
        if (exitCode === 0) return resolve();
        const isServersFault = exitCode === PDFJS_BROKEN || killedBy === 'SIGINT' || killedBy === 'SIGTERM';
        reject(new (isServersFault ? Error : BoundExceeded)(`pdf.js ended with ${killedBy ?? exitCode}`));
      });
      child.on('message', (report: PdfjsReport) => {
        stall?.refresh();
        try {
          take(report);
        } catch (error) {
          child.emit('error', error);
        }
      });
      if (child.pid) lowerPriority(child.pid);
      child.send({ pages, sizeBytes, maxBytes: pdfjsBytes } satisfies PdfjsRequest);
    });
  } finally {
    clearTimeout(stall);
    child.kill('SIGKILL');
  }
}
