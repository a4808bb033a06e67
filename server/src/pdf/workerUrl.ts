const isSource = import.meta.url.endsWith('.ts');

export const WORKER_URL = new URL(isSource ? 'workerFromSource.cjs' : 'pdfWorker.js', import.meta.url);
