import { z } from "zod";

export const CHECKSUM_HEADER = "X-Checksum";
/** What an upload says of its session, since the CSV has no place for it. The reference is percent-encoded. */
export const SESSION_HEADERS = {
	id: "X-Session-Id",
	typeId: "X-Capture-Type",
	reference: "X-Reference",
	notCounted: "X-Not-Counted",
} as const;

/** The status of an upload whose name holds other bytes. */
export const NAME_TAKEN = 409;

export const exportMetaSchema = z.object({ size: z.int(), checksum: z.string() });

export type ExportMeta = z.infer<typeof exportMetaSchema>;
