import { serverUrlItem, tokenItem } from '../storage';
import { useStorageItem } from './use-storage-item';
import { PairedView } from './views/paired-view';
import { PairingView } from './views/pairing-view';

export function Popup() {
  const token = useStorageItem(tokenItem);
  const serverUrl = useStorageItem(serverUrlItem);
  if (token === undefined || serverUrl === undefined) return null;
  return token ? <PairedView serverUrl={serverUrl} /> : <PairingView savedServerUrl={serverUrl} />;
}
