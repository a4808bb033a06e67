// Started as a thread to run PDFium, which WebAssembly confines, and as a process to run pdf.js.
import { parentPort, workerData } from 'node:worker_threads';
import type { ThreadSetup } from './messages';
import { servePdfium } from './pdfium/serve';
import { servePdfjs } from './pdfjs/serve';

if (parentPort) void servePdfium(parentPort, workerData as ThreadSetup);
else servePdfjs();
