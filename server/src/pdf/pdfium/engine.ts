import { init, type Functions, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type { ThreadSetup } from '../messages';

type RawCalls = Record<keyof Functions | 'malloc' | 'free', (...args: number[]) => number>;

/** The parts of Emscripten's runtime that are used here. Its views are replaced whenever memory grows. */
interface Runtime {
  wasmExports: RawCalls;
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  HEAPF32: Float32Array;
  HEAPF64: Float64Array;
  addFunction(callback: (...args: number[]) => number, signature: string): number;
  removeFunction(pointer: number): void;
}

export interface Engine {
  /** PDFium's C functions, without the package's wrappers, which cost more than most of these calls. */
  call: RawCalls;
  runtime: Runtime;
  /** 64 bytes for results that come back through a pointer. */
  scratch: number;
}

export async function startEngine({ module, maxHeapBytes }: ThreadSetup): Promise<Engine> {
  const wrapped: WrappedPdfiumModule = await init({
    print: () => {},
    printErr: () => {},
    instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => void) {
      const growHeap = imports.env!.emscripten_resize_heap as (bytes: number) => boolean;
      imports.env!.emscripten_resize_heap = (bytes: number) => {
        // Were it merely refused, PDFium could go on with part of a stream and give part of a page.
        if (bytes >>> 0 > maxHeapBytes) throw new RangeError('PDFium is out of memory');
        return growHeap(bytes);
      };
      void WebAssembly.instantiate(module, imports).then(receive);
      return {};
    },
  });
  wrapped.PDFiumExt_Init();
  const runtime = wrapped.pdfium as unknown as Runtime;
  // A copy has fast properties, which the exports object lacks.
  const call = { ...runtime.wasmExports };
  return { call, runtime, scratch: call.malloc(64) };
}

/** Reads a string from a call that fills a buffer with UTF-16 and returns the bytes that it needs. */
export function readString(
  { call, runtime }: Engine,
  fill: (buffer: number, bytes: number) => number,
): string {
  const bytes = fill(0, 0);
  if (bytes <= 2) return '';
  const buffer = call.malloc(bytes);
  fill(buffer, bytes);
  const text = Buffer.from(runtime.HEAPU8.buffer, buffer, bytes - 2).toString('utf16le');
  call.free(buffer);
  return text;
}
