import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo keeps probing a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Tells `listener` whether there is a connection, now and on each change. Returns the way to stop. */
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected === true)),
  };
}
