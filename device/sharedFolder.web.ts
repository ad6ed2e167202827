import type { OutgoingFile } from "./sharedFolder";

export const computerAccess = "download";

export async function chooseFolder(): Promise<null> {
	return null;
}

export async function handOver({ name, bytes }: OutgoingFile): Promise<void> {
	const href = URL.createObjectURL(
		new Blob([bytes as Uint8Array<ArrayBuffer>], { type: "text/csv" }),
	);
	Object.assign(document.createElement("a"), { href, download: name }).click();
	URL.revokeObjectURL(href);
}
