/** What differs between an installed app and a page in a browser. */
export interface Host {
  /** The server that served this page. A phone asks for one. */
  ownServerUrl: string | null;
  /** The token of the password-reset link that opened this page. */
  resetToken: string | null;
  /** Waits until no other tab has the notes open, and gives the call that lets the next one in. */
  claimStorage(onWaiting: () => void): Promise<() => void>;
  /** Keeps the app for offline use. `onReady` gets the call that switches to a newer version. */
  watchForUpdate(onReady: (apply: () => void) => void): void;
  /** Listens for a key pressed outside any field or dialog. Gives the call that stops listening. */
  onShortcut(key: string, action: () => void): () => void;
  restart(): void;
}
