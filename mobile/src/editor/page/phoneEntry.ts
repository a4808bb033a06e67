import { BRIDGE_CHANNEL, type PageCommand } from '../protocol';
import { mountNotePage } from './mountNotePage';

/** What tentap's `sendAction` posts. */
interface BridgeMessage {
  id?: string;
  payload: { type: string; payload: PageCommand };
}

const bridge = window as { ReactNativeWebView?: { postMessage(message: string): void } };
const START_POLL_MS = 10;

function start(): void {
  // Android may add the bridge to the window only after the page's own script has run.
  const app = bridge.ReactNativeWebView;
  if (!app) return void setTimeout(start, START_POLL_MS);

  const page = mountNotePage(document.body, (event) =>
    app.postMessage(JSON.stringify({ type: BRIDGE_CHANNEL, payload: event })),
  );
  let lastId: string | undefined;
  function receive(event: Event): void {
    const { id, payload: action } = JSON.parse((event as MessageEvent<string>).data) as BridgeMessage;
    // Android can deliver a message twice, so tentap gives each an id there.
    if (action.type !== BRIDGE_CHANNEL || (id && id === lastId)) return;
    lastId = id;
    page.run(action.payload);
  }
  // iOS posts to the window, and Android to the document.
  window.addEventListener('message', receive);
  document.addEventListener('message', receive);
  page.start();
}

start();
