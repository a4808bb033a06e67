// Threads and child processes inherit no TypeScript loader. The built server starts pdfWorker.js instead.
module.require('tsx/cjs/api').require('./worker.ts', __filename);
