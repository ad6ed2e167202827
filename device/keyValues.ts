import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@/core/ports";

export const keyValues: KeyValueStore = {
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) =>
		AsyncStorage.setItem(key, value).catch((error: Error) => {
			throw /quota|full|space/i.test(error.message)
				? new Error("the device's storage is full")
				: error;
		}),
	remove: (key) => AsyncStorage.removeItem(key),
	keys: () => AsyncStorage.getAllKeys(),
};
