import { Directory, type File } from "expo-file-system";
import { Platform } from "react-native";

/** How a computer gets at the copies: Android hides an app's own folders, so they go to a chosen one too. */
export const computerAccess: "fileSharing" | "chosenFolder" | "download" =
	Platform.OS === "ios" ? "fileSharing" : "chosenFolder";

export interface OutgoingFile {
	folder: string;
	name: string;
	bytes: Uint8Array;
}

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
function entryNamed(folder: Directory, name: string): Directory | File | undefined {
	return folder
		.list()
		.find(({ uri }) => decodeURIComponent(uri).replace(/\/$/, "").split(/[/:]/).pop() === name);
}

export async function handOver(
	{ folder, name, bytes }: OutgoingFile,
	chosenFolder: string | null,
): Promise<void> {
	if (!chosenFolder) return;
	const root = new Directory(chosenFolder);
	const target =
		(entryNamed(root, folder) as Directory | undefined) ?? root.createDirectory(folder);
	const existing = entryNamed(target, name);
	if (existing?.size === bytes.length) return;
	existing?.delete();
	// With a type of its own, Android would add an ending to the name.
	target.createFile(name, "application/octet-stream").write(bytes);
}
