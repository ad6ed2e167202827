import { create } from "zustand";
import { logFailureOf } from "@/core/failures";
import { ReservedStore } from "@/core/reservedStore";
import { askForLastingStorage, keyValues } from "@/device/keyValues";

const logNoRoom = logFailureOf("Keeping room for sending");

interface StorageState {
	/** Some changes are only in memory, since storage has refused them. */
	hasBacklog: boolean;
	/** A browser that has not promised to keep the app's data may clear it when it needs room. */
	mayBeCleared: boolean;
}

export const useStorage = create<StorageState>(() => ({ hasBacklog: false, mayBeCleared: false }));

export let storage: ReservedStore;

/** Rejects if the store as a whole is out of reach, so that no value is then taken for damaged. */
export async function openStorage(): Promise<void> {
	storage = new ReservedStore(keyValues, (hasBacklog) => useStorage.setState({ hasBacklog }));
	await storage.keys();
}

export function secureStorage(): void {
	storage.makeReserve().catch(logNoRoom);
	askForLastingStorage().then(
		(isLasting) => useStorage.setState({ mayBeCleared: !isLasting }),
		logFailureOf("Asking for lasting storage"),
	);
}

export function catchUpStorage(): void {
	storage.catchUp().catch(logNoRoom);
}
