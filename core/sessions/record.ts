import { z } from "zod";
import { CAPTURE_TYPE_IDS } from "@/contract/settings";
import { EXPORT_STATUSES, type Origin, type Session } from "./session";

/** Stands in a record's place until the lines are gone too, so that they are not rebuilt. */
export const DELETED = "deleted";

export const originSchema = z.object({
	typeId: z.enum(CAPTURE_TYPE_IDS),
	filePrefix: z.string(),
	companyId: z.string(),
	companyName: z.string(),
	deviceId: z.string(),
	userId: z.string(),
	startedAt: z.number(),
	reference: z.string().optional(),
}) satisfies z.ZodType<Origin>;

const fileSchema = z.object({
	name: z.string(),
	stampedAt: z.number(),
	size: z.number(),
	checksum: z.string(),
	status: z.enum(EXPORT_STATUSES),
	attempts: z.number(),
	lastError: z.string().nullable(),
	retryAt: z.number().nullable(),
	copyError: z.string().optional(),
	sharedAs: z.string().optional(),
});

const leftOverSchema = z.object({
	counts: z.object({ uncounted: z.number(), unapplied: z.number() }),
	entries: z.array(
		z.object({
			kind: z.enum(["uncounted", "unapplied"]),
			id: z.number(),
			title: z.string(),
			why: z.string(),
			typed: z.string(),
		}),
	),
});

const baseSchema = originSchema.extend({ id: z.string(), isRebuilt: z.boolean().optional() });

const recordSchema = z.discriminatedUnion("state", [
	baseSchema.extend({ state: z.enum(["open", "closed"]) }),
	baseSchema.extend({
		state: z.enum(["queued", "sent"]),
		totals: z.object({ lines: z.number(), pieces: z.number(), kilograms: z.number() }),
		leftOver: leftOverSchema.optional(),
		file: fileSchema,
	}),
]);

export function readSession(value: unknown, format: number): Session {
	const record = recordSchema.parse(value);
	// Format 1 stored "closed", which now follows from the device's company.
	if (!("file" in record)) return { ...record, state: "open" };
	// It kept no note of the chosen folder, from which a computer may have taken the file since.
	const wasShared = format === 1 && record.state === "sent";
	return wasShared ? { ...record, file: { ...record.file, sharedAs: record.file.name } } : record;
}

export function readRecord(value: unknown, format: number): Session | typeof DELETED {
	return value === DELETED ? DELETED : readSession(value, format);
}
