import type { FileSource } from '../db/fileStore';
import type { PartJoiner } from '../db/recordingDrafts';

export interface CaptureListener {
  /** Phones only: the recorder is about to write to this file. */
  onPartOpened(path: string): Promise<void>;
  /** The next stretch of audio, which may begin by repeating that many parts. Calls never overlap. */
  onPart(part: FileSource, repeated?: number): Promise<void>;
  /** A call or the background has taken the microphone. The listener should pause. */
  onInterrupted(): void;
  /** Recording cannot go on. The listener should stop. */
  onFailed(error: unknown): void;
}

/** The microphone, from the start of one recording to its stop. Call one method at a time. */
export interface Capture {
  /** Leaves out paused time. */
  elapsedMs(): number;
  /** The input's loudness, in dB below full scale. */
  loudnessDb(): number;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Resolves once the last part has been handed over. */
  stop(): Promise<void>;
}

export interface Recorder extends PartJoiner {
  /** Asks for the microphone, starts recording, and keeps the screen awake. */
  startCapture(listener: CaptureListener): Promise<Capture>;
}
