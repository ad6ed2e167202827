import { z } from "zod";

export const fileNameSchema = z
	.string()
	.regex(/^[\w-][\w.-]{0,200}$/, "Expected a file name of letters, digits, _, - and .");

/** What Windows, macOS, Linux and S3 all take as a folder's name, and none reads as another place. */
const FOLDER_NAME = /^[\p{L}\p{N}_-]([\p{L}\p{M}\p{N}_. -]{0,58}[\p{L}\p{M}\p{N}_-])?$/u;

/** Below the company's own folder. Empty for that folder itself. */
export const exportPathSchema = z
	.string()
	.trim()
	.normalize()
	.max(200)
	.refine((path) => !path.startsWith("/"), {
		error: "Expected a path below the company's folder, not an absolute one",
		abort: true,
	})
	.transform((path) => path.replace(/\/$/, ""))
	.refine(
		(path) => path === "" || path.split("/").every((name) => FOLDER_NAME.test(name)),
		"Expected folder names between slashes, such as stock/incoming, with no .. or backslash",
	);

export function exportTargetOf({ id, exportPath }: { id: string; exportPath: string }): string {
	return exportPath === "" ? id : `${id}/${exportPath}`;
}
