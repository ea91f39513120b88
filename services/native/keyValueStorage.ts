import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../keyValueStorage";

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async removeItems(keys) {
    // Android rejects an empty key list.
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
