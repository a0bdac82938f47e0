import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

/** Strings by key. `get` gives null for a missing key. One `set` is atomic, and no more than that is. */
export const storage = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};

const SECRET_KEY = 'sign-in';
// The location task reads it while the screen is locked, and no backup may carry it to another phone.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The one string that the keychain holds: the sign-in. */
export const secret = {
  get: () => SecureStore.getItemAsync(SECRET_KEY, KEYCHAIN),
  set: (value) => SecureStore.setItemAsync(SECRET_KEY, value, KEYCHAIN),
  remove: () => SecureStore.deleteItemAsync(SECRET_KEY, KEYCHAIN),
};
