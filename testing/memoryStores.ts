import { createHash } from "node:crypto";
import type { FileStore, KeyValueStore } from "@/core/ports";

/** Counts the operations of the stores that share it, and cuts one off as a kill or a fault would. */
export class Faults {
	operations = 0;
	/** This operation and all later ones fail: the process is dead. */
	killAt = Infinity;
	/** Only this operation fails. */
	failAt = Infinity;

	/** True when the operation about to run is cut off. */
	strikes() {
		const operation = this.operations++;
		return operation >= this.killAt || operation === this.failAt;
	}

	check() {
		if (this.strikes()) throw new Error("No space left on device");
	}

	get dead() {
		return this.operations > this.killAt;
	}

	heal() {
		this.killAt = this.failAt = Infinity;
	}
}

export function memoryKeyValues(faults = new Faults(), values = new Map<string, string>()) {
	const store: KeyValueStore = {
		get: async (key) => (faults.check(), values.get(key) ?? null),
		async set(key, value) {
			faults.check();
			const { room, size } = double;
			if (room < Infinity && size() - (values.get(key)?.length ?? 0) + value.length > room)
				throw new Error("No space left on device");
			values.set(key, value);
		},
		remove: async (key) => void (faults.check(), values.delete(key)),
		keys: async () => (faults.check(), [...values.keys()]),
	};
	const size = () => [...values.values()].reduce((sum, { length }) => sum + length, 0);
	const double = Object.assign(store, { values, size, room: Infinity });
	return double;
}

export function memoryFiles(faults = new Faults(), contents = new Map<string, Uint8Array>()) {
	const existing = (path: string) => {
		faults.check();
		const bytes = contents.get(path);
		if (!bytes) throw new Error(`No such file: ${path}`);
		return bytes;
	};
	const below = (folder: string) => {
		const prefix = folder === "" ? "" : `${folder}/`;
		return [...contents.keys()]
			.filter((p) => p.startsWith(prefix))
			.map((p) => p.slice(prefix.length));
	};
	const store: FileStore = {
		async write(path, bytes) {
			const wasDead = faults.dead;
			if (!faults.strikes() && !double.isFull)
				return void contents.set(path, new Uint8Array(bytes));
			if (!wasDead) contents.set(path, new Uint8Array(bytes.subarray(0, bytes.length >> 1)));
			throw new Error("No space left on device");
		},
		read: async (path) => existing(path).slice(),
		readText: async (path) => Buffer.from(existing(path)).toString(),
		readRange: async (path, offset, length) => existing(path).slice(offset, offset + length),
		list: async (folder) => (
			faults.check(),
			[...new Set(below(folder).map((p) => p.split("/")[0]))]
		),
		async remove(path) {
			faults.check();
			for (const rest of below(path)) contents.delete(`${path}/${rest}`);
			contents.delete(path);
		},
	};
	const double = Object.assign(store, { contents, isFull: false });
	return double;
}

export const sha256 = async (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");
