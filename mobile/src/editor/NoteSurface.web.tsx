import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { NoteSurfaceProps } from './NoteSurface.types';

/** Mounts the note page in this document. TipTap is loaded only when a note is first opened. */
export function NoteSurface({ connect, onEvent, onLoadFailed }: NoteSurfaceProps): ReactElement {
  const parent = useRef<HTMLDivElement>(null);
  const emit = useEffectEvent(onEvent);
  const fail = useEffectEvent(onLoadFailed);

  useEffect(() => {
    let isMounted = true;
    let unmount: (() => void) | undefined;
    import('./page/mountNotePage').then(
      ({ mountNotePage }) => {
        if (!isMounted || !parent.current) return;
        // The page reports from inside its own transactions, so answers wait until those have ended.
        const page = mountNotePage(parent.current, (event) => queueMicrotask(() => emit(event)));
        const disconnect = connect(page.run);
        unmount = () => {
          disconnect();
          page.destroy();
        };
        page.start();
      },
      () => fail(),
    );
    return () => {
      isMounted = false;
      unmount?.();
    };
  }, [connect]);

  return <div ref={parent} style={{ position: 'relative', flex: 1 }} />;
}
