import type { EmitEvent, SendCommand } from './protocol';

export interface NoteSurfaceProps {
  /** Must not change while the surface is mounted. */
  connect: (send: SendCommand) => () => void;
  onEvent: EmitEvent;
  onLoadFailed: () => void;
}
