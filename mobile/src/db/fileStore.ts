/** A file that the user picked, dropped, photographed or recorded: a URI on phones, a Blob in browsers. */
export type FileSource = string | Blob;

export interface IncomingFile {
  name: string;
  source: FileSource;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(doneBytes: number, totalBytes: number): void;
}

export interface TransferReply {
  status: number;
  /** The reply's text. Empty after a successful download, whose bytes go to the store. */
  body: string;
}

/** The bytes of one account's attachments and recordings on this device, each under its record's id. */
export interface FileStore {
  /** Measures a file without storing it, and reads its first bytes. */
  inspect(source: FileSource, headBytes: number): Promise<{ sizeBytes: number; head: Uint8Array }>;
  /** Takes the file into the store whole, or not at all. */
  adopt(id: string, source: FileSource): Promise<void>;
  copy(fromId: string, toId: string): Promise<void>;
  /** The stored file, in the form that this platform's viewers and players take. */
  open(id: string): Promise<FileSource>;
  dataUri(id: string, mimeType: string): Promise<string>;
  remove(id: string): Promise<void>;
  list(): Promise<string[]>;
  /** Removes every file, temporary ones included. */
  clear(): Promise<void>;
  /** Streams a multipart body: `fields`, then the file as `file`. Rejects only when no reply came. */
  upload(id: string, fields: Record<string, string>, request: TransferRequest): Promise<TransferReply>;
  /** Streams into the store, whole or not at all, and keeps nothing unless the status is 200. */
  download(id: string, request: TransferRequest): Promise<TransferReply>;
}
