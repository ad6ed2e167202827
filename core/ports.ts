/**
 * A folder of files, addressed by relative paths with `/`. A write is neither atomic nor synced:
 * a kill or a full disk leaves any prefix of the bytes. There is no rename.
 */
export interface FileStore {
	/** Creates missing folders, and replaces a file of that name. */
	write(path: string, bytes: Uint8Array): Promise<void>;
	/** Rejects when the file is missing. */
	read(path: string): Promise<Uint8Array>;
	/** As `read`, decoded as UTF-8 by the platform: the phone's own TextDecoder is slow JavaScript. */
	readText(path: string): Promise<string>;
	/** Gives fewer bytes when the file ends early, and rejects when it is missing. */
	readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
	/** The names of the files and folders directly inside; none when the folder is missing. */
	list(folder: string): Promise<string[]>;
	/** Removes a file, or a folder with its contents. A missing path is no error. */
	remove(path: string): Promise<void>;
}

/** Small texts by key. One `set` is atomic; two are not. */
export interface KeyValueStore {
	get(key: string): Promise<string | null>;
	set(key: string, value: string): Promise<void>;
	remove(key: string): Promise<void>;
	keys(): Promise<readonly string[]>;
}

/** Milliseconds since 1970. */
export type Clock = () => number;

/** The SHA-256 of the bytes, in lower-case hex. */
export type Sha256 = (bytes: Uint8Array) => Promise<string>;

/** Resolves once the platform has had a turn to handle input and paint. */
export type Pause = () => Promise<void>;

/** Resolves after `ms`, or as soon as the signal is aborted. */
export type Sleep = (ms: number, signal?: AbortSignal) => Promise<void>;
