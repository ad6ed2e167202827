import { setTimeout as sleep } from "node:timers/promises";
import { isDeepStrictEqual } from "node:util";
import { LRUCache } from "lru-cache";
import { RefusedError } from "@/contract/refusal";
import type { Database } from "@/server/database/database";
import { refuse } from "@/server/errors";
import type { Log } from "@/server/log";
import type { Choices } from "./choices";
import { chunksOf, type ImportFile, spool } from "./file";
import { PART_BYTES, readParts, writeParts } from "./parts";
import type { Plan } from "./plan";
import { changeImport, createImport, type ImportRecord, QUEUED, refuseOutOfDate } from "./records";
import { type Job, runImport } from "./run";

/** Most files are done by then, and their page never shows a progress bar. */
const PATIENCE_MS = 1500;
const PLAN_MS = 10 * 60_000;

/** The imports that an administrator previews and confirms. They go on behind their page. */
export class AttendedImports {
	private readonly running = new Set<Promise<unknown>>();
	/** The last preview's, by its import and run, so that Publish needn't read the file again. */
	private readonly plans = new LRUCache<string, Plan>({ max: 1, ttl: PLAN_MS, ttlAutopurge: true });

	constructor(
		private readonly database: Database,
		private readonly log: Log,
	) {}

	/** It closes the file, and gives the import's id. */
	async begin(file: ImportFile, request: Parameters<typeof createImport>[2]): Promise<number> {
		const close = (): Promise<void> => file.handle.close();
		const record = await createImport(this.database, file, request).catch((error) =>
			close().then(() => Promise.reject(error)),
		);
		const key = { importId: record.id, kind: "file" } as const;
		const open = (): Promise<ImportFile> =>
			writeParts(this.database, key, chunksOf(file, PART_BYTES)).then(() => file);
		await this.start(record, { open }, close);
		return record.id;
	}

	previewAgain(record: ImportRecord, choices: Choices): Promise<void> {
		return this.restart({ ...record, choices });
	}

	/** It publishes only what the record's preview has shown. */
	confirm(record: ImportRecord, author: string): Promise<void> {
		return this.restart({ ...record, author }, ({ counts }) => {
			if (!isDeepStrictEqual(counts, record.outcome.preview?.counts))
				refuse(
					409,
					"The catalogue has changed since the preview. This is what the file would do now",
				);
		});
	}

	async stop(): Promise<void> {
		await Promise.all(this.running);
	}

	private async restart(record: ImportRecord, approve?: Job["approve"]): Promise<void> {
		const { id, fileName, fileSize, author, choices } = record;
		const next = {
			run: record.run + 1,
			state: "working",
			progress: QUEUED,
			author,
			choices,
		} as const;
		if (record.state !== "waiting" || !(await changeImport(this.database, record, next)))
			refuseOutOfDate();
		const open = async (): Promise<ImportFile> => {
			const file = await spool(fileName, readParts(this.database, { importId: id, kind: "file" }));
			if (file.size === fileSize) return file;
			await file.handle.close();
			refuse(400, "The server no longer has all of this file. Upload it again");
		};
		const earlierPlan = approve && this.plans.get(`${id} ${record.run}`);
		this.plans.delete(`${id} ${record.run}`);
		await this.start({ ...record, ...next }, { open, approve, earlierPlan });
	}

	private async start(record: ImportRecord, job: Job, atEnd?: () => Promise<void>): Promise<void> {
		const keepPlan = (plan: Plan): unknown =>
			job.approve || this.plans.set(`${record.id} ${record.run}`, plan);
		const run: Promise<unknown> = runImport(this.database, record, {
			...job,
			keepPlan,
			isAttended: true,
		})
			.finally(atEnd)
			.catch((err) => err instanceof RefusedError || this.log.error({ err }, "An import failed"))
			.finally(() => this.running.delete(run));
		this.running.add(run);
		await Promise.race([run, sleep(PATIENCE_MS, null, { ref: false })]);
	}
}
