import type { FileStore } from "@/core/ports";
import { BrowserRanges, bytesOf } from "./browserRanges";
import { explainFullStorage } from "./fullStorage";

function unlessMissing<T>(fallback: T): (error: DOMException) => T {
	return (error) => {
		if (error.name === "NotFoundError") return fallback;
		throw error;
	};
}

/** The origin-private file system: expo-file-system has no web side. */
function storeAt(root: string): FileStore {
	// Each step of a path is a trip to the browser's process, so folders are remembered.
	const folders = new Map<string, FileSystemDirectoryHandle>();

	async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
		const key = names.join("/");
		if (!folders.has(key)) {
			const parent =
				names.length === 0
					? await navigator.storage.getDirectory()
					: await folderAt(names.slice(0, -1), create);
			folders.set(key, await parent.getDirectoryHandle(names.at(-1) ?? root, { create }));
		}
		return folders.get(key)!;
	}

	async function locate(
		path: string,
		create = false,
	): Promise<[FileSystemDirectoryHandle, string]> {
		const names = path.split("/");
		return [await folderAt(names.slice(0, -1), create), names.at(-1)!];
	}

	async function open(path: string): Promise<File> {
		const [folder, name] = await locate(path);
		return (await folder.getFileHandle(name)).getFile();
	}

	const ranges = new BrowserRanges(open);

	async function write(path: string, bytes: Uint8Array): Promise<void> {
		ranges.closeUnder(path);
		const [folder, name] = await locate(path, true);
		const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
		await stream.write(bytes as Uint8Array<ArrayBuffer>);
		await stream.close();
	}

	return {
		write: (path, bytes) => write(path, bytes).catch(explainFullStorage),
		read: async (path) => bytesOf(await open(path)),
		readText: async (path) => (await open(path)).text(),
		readRange: (path, offset, length) => ranges.read(path, offset, length),
		async list(path) {
			const folder = await folderAt(path.split("/")).catch(unlessMissing(null));
			const names: string[] = [];
			for await (const name of folder?.keys() ?? []) names.push(name);
			return names;
		},
		async remove(path) {
			ranges.closeUnder(path);
			await locate(path)
				.then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
				.catch(unlessMissing(undefined));
			for (const key of folders.keys()) {
				if (`${key}/`.startsWith(`${path}/`)) folders.delete(key);
			}
		},
	};
}

export const documents = storeAt("documents");
export const privateFiles = storeAt("private");
