import AsyncStorage from "@react-native-async-storage/async-storage";

// AsyncStorage's batch functions reject an empty list, hence the length checks.
export const storage = {
    /** Resolves to `{ [key]: value }`, with null for a missing key. */
    get: async (keys) =>
        keys.length > 0 ? Object.fromEntries(await AsyncStorage.multiGet(keys)) : {},

    /** Writes `{ [key]: string }` in one transaction. */
    set: async (valuesByKey) => {
        const entries = Object.entries(valuesByKey);
        if (entries.length > 0) await AsyncStorage.multiSet(entries);
    },

    remove: async (keys) => {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },

    getKeys: () => AsyncStorage.getAllKeys()
};
