import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../services';

export const network: Network = {
  watch(listener) {
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    void getNetworkStateAsync().then(report);
    const subscription = addNetworkStateListener(report);
    return () => subscription.remove();
  },
};
