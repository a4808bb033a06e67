import type { FileSource, IncomingFile } from '../db/fileStore';

export interface PreparedPhoto {
  source: FileSource;
  format: 'jpeg' | 'png';
}

export interface Webcam {
  stream: MediaStream;
  close(): void;
}

/** The pickers give no files when the user cancels, and reject with `PermissionDenied`. */
export interface Photos {
  /** Gives the camera app's photo or, on a computer, which has no such app, its running webcam. */
  openCamera(): Promise<IncomingFile[] | Webcam>;
  chooseFromLibrary(): Promise<IncomingFile[]>;
  /** Draws the image anew: upright, within the size limit, and with none of its metadata. */
  prepare(file: IncomingFile): Promise<PreparedPhoto>;
  /** Removes a temporary copy, if it is still there. */
  discard(source: FileSource): void;
}
