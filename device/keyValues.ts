import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStore } from "@/core/ports";
import { explainFullStorage } from "./fullStorage";

export const keyValues: KeyValueStore = {
	get: (key) => AsyncStorage.getItem(key),
	set: (key, value) => AsyncStorage.setItem(key, value).catch(explainFullStorage),
	remove: (key) => AsyncStorage.removeItem(key),
	keys: () => AsyncStorage.getAllKeys(),
};

/** Tells whether the platform has promised not to clear the app's data, as a phone always has. */
export async function askForLastingStorage(): Promise<boolean> {
	return true;
}
