import { useEffect, useState } from 'react';
import { useDevice } from '../stores/provider.js';

export function useConnected() {
  const { network } = useDevice();
  const [connected, setConnected] = useState(false);
  useEffect(() => network.subscribe(setConnected), [network]);
  return connected;
}
