export interface ViewerCommands {
  find: () => void;
  askForPage: () => void;
  turnPage: (by: 1 | -1) => void;
  stepMatch: (by: 1 | -1) => void;
  zoomIn: () => void;
  zoomOut: () => void;
  fit: () => void;
  /** Closes the find bar, or else the viewer. */
  dismiss: () => void;
}
