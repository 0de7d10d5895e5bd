import AsyncStorage from '@react-native-async-storage/async-storage';

export type UserStorage = ReturnType<typeof openUserStorage>;

/** One user's corner of the phone's storage, which holds their cache and their edit queue. */
export function openUserStorage(userId: string) {
  const prefix = `user/${userId}/`;
  let isOpen = true;

  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
    async setItem(key: string, value: string) {
      if (isOpen) await AsyncStorage.setItem(prefix + key, value);
    },
    isOpen: () => isOpen,
    /** Ignores later writes, so that one still on its way can't bring back what was removed. */
    close() {
      isOpen = false;
    },
    async wipe() {
      const keys = await AsyncStorage.getAllKeys();
      await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
    },
  };
}
