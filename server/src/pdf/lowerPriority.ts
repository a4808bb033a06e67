import { constants, getPriority, setPriority } from 'node:os';

/** Lets requests go first. A server that already runs at a lower priority may not raise it. */
export function lowerPriority(pid = 0): void {
  setPriority(pid, Math.max(getPriority(pid), constants.priority.PRIORITY_BELOW_NORMAL));
}
