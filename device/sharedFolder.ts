import { Directory, type File } from "expo-file-system";
import { Platform } from "react-native";
import { writeWhole } from "./files";

/** How a computer gets at the copies: Android hides an app's own folders, so they go to a chosen one too. */
export const computerAccess: "fileSharing" | "chosenFolder" | "download" =
	Platform.OS === "ios" ? "fileSharing" : "chosenFolder";

export interface OutgoingFile {
	name: string;
	bytes: Uint8Array;
}

export interface Destination {
	chosenFolder: string;
	subfolder: string;
	/** The name under which the folder may hold this file already. */
	formerName?: string;
}

/** With a type of its own, Android would add an ending to the name. */
const ANY_TYPE = "application/octet-stream";

const subfolders = new Map<string, Directory>();

/** The address of a folder to which the app keeps access, or null if the person backs out. */
export async function chooseFolder(): Promise<string | null> {
	try {
		return (await Directory.pickDirectoryAsync()).uri;
	} catch (error) {
		if (/cancel/i.test(String(error))) return null;
		throw error;
	}
}

/** A chosen folder's entries have addresses that end in their escaped path. */
function nameOf({ uri }: Directory | File): string | undefined {
	return decodeURIComponent(uri).replace(/\/$/, "").split(/[/:]/).pop();
}

/** It holds the thread for a query per entry. */
function entryNamed(folder: Directory, name: string): Directory | File | undefined {
	return folder.list().find((entry) => nameOf(entry) === name);
}

function subfolderOf({ chosenFolder, subfolder }: Destination): Directory {
	const key = `${chosenFolder} ${subfolder}`;
	if (!subfolders.get(key)?.exists) {
		const root = new Directory(chosenFolder);
		if (!root.exists) throw new Error("The folder is gone. Choose it again in Settings");
		const found = entryNamed(root, subfolder) as Directory | undefined;
		subfolders.set(key, found ?? root.createDirectory(subfolder));
	}
	return subfolders.get(key)!;
}

/** A name that is taken comes back numbered, and only then is the folder listed. */
function replaceFile(folder: Directory, name: string): File {
	const file = folder.createFile(name, ANY_TYPE);
	const earlier = nameOf(file) === name ? undefined : entryNamed(folder, name);
	if (!earlier) return file;
	file.delete();
	earlier.delete();
	return folder.createFile(name, ANY_TYPE);
}

/** A browser needs no destination. */
export async function handOver({ name, bytes }: OutgoingFile, to?: Destination): Promise<void> {
	if (!to) return;
	const folder = subfolderOf(to);
	if (to.formerName) entryNamed(folder, to.formerName)?.delete();
	const file = replaceFile(folder, name);
	try {
		writeWhole(file, bytes);
	} catch (error) {
		// Half a file would pass for a short count.
		file.delete();
		throw error;
	}
}
