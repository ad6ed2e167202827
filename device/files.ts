import { isRunningInExpoGo } from "expo";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { OpenFiles } from "@/core/openFiles";
import type { FileStore } from "@/core/ports";
import { explainFullStorage, STORAGE_FULL } from "./fullStorage";

export function writeWhole(file: File, bytes: Uint8Array): void {
	try {
		file.write(bytes);
	} catch (error) {
		explainFullStorage(error as Error);
	}
	// Android can write less than it was given, and say nothing.
	if (file.size !== bytes.length) throw new Error(STORAGE_FULL);
}

function storeAt(root: Directory): FileStore {
	const handles = new OpenFiles(
		(path) => new File(root, path).open(FileMode.ReadOnly),
		(handle) => handle.close(),
	);
	return {
		async write(path, bytes) {
			handles.closeUnder(path);
			const file = new File(root, path);
			file.create({ intermediates: true, overwrite: true });
			writeWhole(file, bytes);
		},
		read: async (path) => new File(root, path).bytes(),
		readText: async (path) => new File(root, path).text(),
		async readRange(path, offset, length) {
			const handle = handles.get(path);
			try {
				handle.offset = offset;
				return handle.readBytes(length);
			} catch (error) {
				// The fault may lie with the handle, so the next read opens the file anew.
				handles.closeUnder(path);
				throw error;
			}
		},
		async list(path) {
			const folder = new Directory(root, path);
			return folder.exists ? folder.list().map((entry) => entry.name) : [];
		},
		async remove(path) {
			handles.closeUnder(path);
			const folder = new Directory(root, path);
			const entry = folder.exists ? folder : new File(root, path);
			if (entry.exists) entry.delete();
		},
	};
}

/** On iOS a computer can see all of these. */
export const documents = storeAt(Paths.document);

/**
 * Never seen from a computer: the catalogue has cost prices. `plugins/withPrivateCatalogue.js` names
 * this folder too. Expo Go lets an app write only in the folders that it is given.
 */
export const privateFiles = storeAt(
	Platform.OS === "ios" && !isRunningInExpoGo()
		? new Directory(Paths.document.parentDirectory, "Library", "Application Support", "private")
		: new Directory(Paths.document, "private"),
);
