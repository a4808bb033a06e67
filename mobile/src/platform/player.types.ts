export interface PlayerListener {
  onProgress(progress: { isPlaying: boolean; positionMs: number }): void;
  onEnded(): void;
  /** The file turned out to be damaged after it had opened. */
  onFailed(): void;
}

export interface Player {
  play(): Promise<void>;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  close(): void;
}
