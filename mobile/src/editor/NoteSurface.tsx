import { BridgeExtension, CoreBridge, RichText, useEditorBridge } from '@10play/tentap-editor';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { notePageHtml } from './generated/notePage';
import type { NoteSurfaceProps } from './NoteSurface.types';
import { BRIDGE_CHANNEL, type PageCommand, type PageEvent, type SendCommand } from './protocol';

interface NoteMessage {
  type: string;
  payload: PageCommand | PageEvent;
}

interface NoteBridge {
  sendToNote: SendCommand;
}

const BRIDGES = [
  // tentap's own view calls the core bridge, whose messages the page ignores.
  CoreBridge,
  new BridgeExtension<unknown, NoteBridge, NoteMessage>({
    forceName: BRIDGE_CHANNEL,
    extendEditorInstance: (post) => ({ sendToNote: (payload) => post({ type: BRIDGE_CHANNEL, payload }) }),
  }),
];
const THEME = { webview: { backgroundColor: 'transparent' } };

/** Runs the note page in tentap's web view. */
export function NoteSurface({ connect, onEvent, onLoadFailed }: NoteSurfaceProps): ReactElement {
  const editor = useEditorBridge({ customSource: notePageHtml, bridgeExtensions: BRIDGES, theme: THEME });
  const send = useEffectEvent((command: PageCommand) =>
    (editor as typeof editor & NoteBridge).sendToNote(command),
  );
  useEffect(() => connect((command) => send(command)), [connect]);

  // The system may end a web view's process. A new view starts again, and is given the text so far.
  const [generation, setGeneration] = useState(0);
  const restart = (): void => setGeneration((count) => count + 1);

  return (
    <RichText
      key={generation}
      testID="note-web-view"
      editor={editor}
      onMessage={({ nativeEvent }) =>
        onEvent((JSON.parse(nativeEvent.data) as NoteMessage).payload as PageEvent)
      }
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      onError={onLoadFailed}
      // The page applies the system's text size itself.
      textZoom={100}
    />
  );
}
