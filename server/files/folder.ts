import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { makeFolder, syncToDisk } from "@/server/disk";
import { codeOf } from "@/server/errors";
import type { Destination } from "./destination";

/** Each staged copy has a folder of its own, which stays behind as the proof that it was moved. */
export function folderDestination(root: string): Destination {
	// A rename is atomic only within one file system.
	const staging = path.join(root, ".staging");
	return {
		name: root,
		async stage(fileId, target, bytes) {
			const slot = `${fileId}-${randomUUID()}`;
			const folder = path.join(staging, slot);
			await makeFolder(path.dirname(path.join(root, target)));
			await makeFolder(folder);
			try {
				await fs.writeFile(path.join(folder, "part"), bytes, { flush: true });
				await syncToDisk(folder);
			} catch (error) {
				await fs.rm(folder, { recursive: true, force: true });
				throw error;
			}
			return JSON.stringify({ slot, target });
		},
		async reveal(ticket) {
			const { slot, target } = JSON.parse(ticket);
			if (!slot) return false;
			const [staged, file] = [path.join(staging, slot, "part"), path.join(root, target)];
			await makeFolder(path.dirname(file));
			try {
				await fs.rename(staged, file);
			} catch (error) {
				if (codeOf(error) !== "ENOENT" || existsSync(staged)) throw error;
				if (!existsSync(path.dirname(staged))) return false;
			}
			await syncToDisk(path.dirname(file));
			return true;
		},
		async tidy(fileId) {
			const slots = (await fs.readdir(staging)).filter((slot) => slot.startsWith(`${fileId}-`));
			for (const slot of slots)
				await fs.rm(path.join(staging, slot), { recursive: true, force: true });
		},
	};
}
