import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';
import { createCollector } from '../collector/create-collector';
import { onMessage, sendMessage } from '../messaging';

declare global {
  // Lives in the extension's isolated world, so the page cannot see or set it.
  var isCollectorLoaded: boolean | undefined;
}

export default defineUnlistedScript(() => {
  if (globalThis.isCollectorLoaded) return;
  globalThis.isCollectorLoaded = true;

  const collector = createCollector((links) => {
    // Sending fails once the extension has been updated or removed.
    sendMessage('addLinks', links).catch(collector.stop);
  });
  onMessage('startCollector', ({ data }) => collector.start(data));
  onMessage('stopCollector', collector.stop);
  onMessage('setScrolling', ({ data }) => void collector.setScrolling(data));
  onMessage('getPageStatus', collector.getStatus);
});
