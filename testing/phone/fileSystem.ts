import { isRunningInExpoGo } from "expo";

const DOCUMENTS = isRunningInExpoGo()
	? "file:///app/Documents/ExponentExperienceData/store-inventory"
	: "file:///app/Documents";

/** expo-file-system as its Kotlin and Swift sources behave, on a disk in memory. */
export const disk = {
	files: new Map<string, Uint8Array>(),
	folders: new Set<string>(),
	/** As on Android, a write then stops short and says nothing. */
	isFull: false,
	openHandles: 0,
	/** Raising it breaks every handle that is open. */
	mounts: 0,
	/** What the folder picker gives; null when the person backs out. */
	picked: null as string | null,
	/** A picked folder costs a query for each entry that it lists. */
	listedEntries: 0,
	reset() {
		disk.files.clear();
		disk.folders = new Set(["file:///app", "file:///app/Documents", "file:///app/Library"]);
		makeFolders(DOCUMENTS);
		disk.isFull = false;
		disk.picked = null;
	},
};

const isPicked = (uri: string) => uri.startsWith("content:");
const separator = (uri: string) => (isPicked(uri) ? "%2F" : "/");
const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf(separator(uri)));

function makeFolders(uri: string) {
	if (!disk.folders.has(uri)) makeFolders(parentOf(uri));
	disk.folders.add(uri);
}

class Entry {
	readonly path: string;

	constructor(...parts: (string | Entry)[]) {
		this.path = parts
			.map((part) => (typeof part === "string" ? part : part.path))
			.join("/")
			.replace(/\/$/, "");
	}

	get name() {
		return this.path.split("/").pop()!;
	}

	get parentDirectory() {
		return new Directory(parentOf(this.path));
	}

	protected mustExist<T>(found: T | undefined | false): T {
		if (!found) throw new Error(`${this.path} does not exist`);
		return found;
	}
}

export class File extends Entry {
	get uri() {
		return this.path;
	}

	get exists() {
		return disk.files.has(this.path);
	}

	get size() {
		return disk.files.get(this.path)?.length ?? 0;
	}

	create({ intermediates = false, overwrite = false } = {}) {
		if (isRunningInExpoGo() && !this.path.startsWith(`${DOCUMENTS}/`))
			throw new Error(`Missing permission for uri: ${this.path}`);
		if (this.exists && !overwrite) throw new Error("File already exists");
		if (intermediates) makeFolders(parentOf(this.path));
		this.write(new Uint8Array());
	}

	write(bytes: Uint8Array) {
		this.mustExist(disk.folders.has(parentOf(this.path)));
		disk.files.set(
			this.path,
			new Uint8Array(disk.isFull ? bytes.subarray(0, bytes.length >> 1) : bytes),
		);
	}

	async bytes() {
		return this.mustExist(disk.files.get(this.path)).slice();
	}

	/** Android hands text over as modified UTF-8, in which a NUL is two bytes that nothing else reads. */
	async text() {
		return Buffer.from(await this.bytes())
			.toString()
			.replaceAll("\0", "\ufffd\ufffd");
	}

	/** A handle keeps reading the file that it opened, even once another has taken its name. */
	open() {
		const bytes = this.mustExist(disk.files.get(this.path));
		if (disk.openHandles === 256) throw new Error("Too many open files");
		disk.openHandles++;
		const { mounts } = disk;
		return {
			offset: 0,
			readBytes(length: number) {
				if (mounts !== disk.mounts) throw new Error("Bad file descriptor");
				return bytes.slice(this.offset, (this.offset += length));
			},
			close: () => disk.openHandles--,
		};
	}

	delete() {
		this.mustExist(disk.files.delete(this.path));
	}
}

export class Directory extends Entry {
	static async pickDirectoryAsync() {
		if (!disk.picked) throw new Error("The file picker was cancelled by the user");
		disk.folders.add(disk.picked);
		return new Directory(disk.picked);
	}

	get uri() {
		return `${this.path}/`;
	}

	get exists() {
		return disk.folders.has(this.path);
	}

	list() {
		this.mustExist(this.exists);
		const inside = (uris: Iterable<string>) =>
			[...uris].filter((uri) => parentOf(uri) === this.path);
		const entries = [
			...inside(disk.folders).map((uri) => new Directory(uri)),
			...inside(disk.files.keys()).map((uri) => new File(uri)),
		];
		if (isPicked(this.path)) disk.listedEntries += entries.length;
		return entries;
	}

	createDirectory(name: string) {
		const uri = this.freeUri(name);
		disk.folders.add(uri);
		return new Directory(uri);
	}

	createFile(name: string, type: string) {
		const file = new File(this.freeUri(type === "application/octet-stream" ? name : `${name}.txt`));
		file.create();
		return file;
	}

	delete() {
		for (const entry of this.list()) entry.delete();
		disk.folders.delete(this.path);
	}

	/** A picked folder never overwrites: it numbers a name that is taken. */
	private freeUri(name: string): string {
		const uri = this.path + separator(this.path) + name;
		return disk.files.has(uri) || disk.folders.has(uri) ? this.freeUri(`${name} (1)`) : uri;
	}
}

export const Paths = { document: new Directory(DOCUMENTS) };
export const FileMode = { ReadOnly: "r" };
