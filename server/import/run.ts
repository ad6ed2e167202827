import pLimit from "p-limit";
import { publishCatalogue } from "@/server/catalogue/publish";
import { openCatalogue } from "@/server/catalogue/reading";
import type { Catalogue } from "@/server/catalogue/revisions";
import type { Database, Queries } from "@/server/database/database";
import type { ImportState } from "@/server/database/tables";
import { ignore, refusalOf, refuse } from "@/server/errors";
import { keepHeapTight, releaseMemory } from "@/server/memory";
import { QuestionError } from "./choices";
import type { ImportFile } from "./file";
import { dropParts, writeRejections } from "./parts";
import { type Plan, planImport, type Preview } from "./plan";
import { FileReader, layoutOf } from "./read";
import {
	changeImport,
	createImport,
	type ImportRecord,
	knownLayouts,
	type Outcome,
	QUEUED,
	rememberLayout,
} from "./records";

const BEAT_MS = 1000;
const LARGE_FILE_BYTES = 2 ** 23;
/** One large file at a time bounds the memory, and small ones need not wait for it. */
const [smallInTurn, largeInTurn] = [pLimit(1), pLimit(1)];

export interface Job {
	/** The run closes it. */
	open(): Promise<ImportFile>;
	/** With this the run publishes, unless it throws. Without, it only previews. */
	approve?(preview: Preview): void;
	/** The import waits for an administrator, whose choices are remembered. */
	isAttended?: boolean;
	onlyGuesses?: boolean;
	/** Gets a plan that is small enough to hold, for a later run to take as its `earlierPlan`. */
	keepPlan?(plan: Plan): unknown;
	earlierPlan?: Plan;
}

/** One reading of an import's file, up to its preview or its publication. */
class Run {
	readonly outcome: Outcome = {};
	progress = QUEUED;

	constructor(
		private readonly database: Database,
		private readonly record: ImportRecord,
		private readonly job: Job,
	) {}

	async perform(): Promise<void> {
		const { database, record, job } = this;
		const { id, companyId } = record;
		if (!job.approve) {
			await this.plan(await openCatalogue(database, companyId));
			return this.end(database, job.isAttended ? "waiting" : "discarded");
		}
		const publisher = {
			companyId,
			by: record.author,
			what: `Imported ${record.fileName}`,
			onShare: (share: number) => (this.progress = { step: "Publishing", share }),
			alongside: (queries: Queries, version: number) => this.notePublished(queries, version),
		};
		await publishCatalogue(database, publisher, async (base) => {
			const { change, preview } = await this.plan(base);
			job.approve!(preview);
			return change;
		});
		// The import is done, and a file that stays goes with its record.
		await dropParts(database, { importId: id, kind: "file" }).catch(ignore);
	}

	async noteFailure(error: unknown): Promise<void> {
		const { message, status } = refusalOf(error);
		if (error instanceof QuestionError) this.outcome.question = error.question;
		this.outcome.problem = message;
		const { reading, question } = this.outcome;
		const mayYetWork =
			question || reading?.columns.length || reading?.sheets.length || ![400, 413].includes(status);
		const state = this.job.isAttended && mayYetWork ? "waiting" : "refused";
		await this.end(this.database, state);
		if (state === "refused")
			await dropParts(this.database, { importId: this.record.id, kind: "file" });
	}

	private async plan(catalogue: Catalogue): Promise<Plan> {
		const { record, job } = this;
		let plan = job.earlierPlan;
		if (plan?.version !== catalogue.version) {
			const file = await job.open();
			const listing = await this.read(file).finally(() => file.handle.close());
			this.progress = { step: "Comparing it with the catalogue" };
			plan = await planImport(catalogue, listing, record.choices.mode);
			await writeRejections(this.database, record.id, listing.rejections);
			if (record.fileSize <= LARGE_FILE_BYTES) job.keepPlan?.(plan);
		} else this.outcome.reading = record.outcome.reading;
		Object.assign(this.outcome, { preview: plan.preview, catalogueVersion: plan.version });
		return plan;
	}

	private async read(file: ImportFile): ReturnType<FileReader["read"]> {
		const { companyId, choices } = this.record;
		const layouts = this.job.onlyGuesses ? [] : await knownLayouts(this.database, companyId);
		const step = "Reading the file";
		this.progress = { step };
		const reader = new FileReader(
			file,
			choices,
			layouts,
			(share) => (this.progress = { step, share }),
		);
		this.outcome.reading = reader.reading;
		return reader.read();
	}

	private async notePublished(queries: Queries, catalogueVersion: number): Promise<void> {
		const { record, outcome } = this;
		outcome.catalogueVersion = catalogueVersion;
		await this.end(queries, "published");
		const hasChoices = Object.keys(record.choices).some((choice) => choice !== "mode");
		if (this.job.isAttended && hasChoices)
			await rememberLayout(queries, record.companyId, layoutOf(outcome.reading!));
	}

	private async end(queries: Queries, state: ImportState): Promise<void> {
		if (!(await changeImport(queries, this.record, { state, outcome: this.outcome })))
			refuse(409, "The import was discarded meanwhile");
	}
}

/** Its outcome is stored, also when it rejects. */
export async function runImport(
	database: Database,
	record: ImportRecord,
	job: Job,
): Promise<Outcome> {
	const run = new Run(database, record, job);
	const isLarge = record.fileSize > LARGE_FILE_BYTES;
	if (isLarge) keepHeapTight();
	const beat = setInterval(
		() => changeImport(database, record, { progress: run.progress }).catch(ignore),
		BEAT_MS,
	);
	try {
		await (isLarge ? largeInTurn : smallInTurn)(() => run.perform());
		return run.outcome;
	} catch (error) {
		await run.noteFailure(error).catch(ignore);
		throw error;
	} finally {
		clearInterval(beat);
		if (isLarge) void releaseMemory();
	}
}

export type ImportReport = Preview["counts"] &
	Pick<Preview, "rejections"> & { id: number; catalogueVersion: number };

/** For a program, which waits for the end. It closes the file. */
export async function importFile(
	database: Database,
	file: ImportFile,
	request: Pick<ImportRecord, "companyId" | "author" | "choices"> &
		Pick<Job, "approve" | "onlyGuesses">,
): Promise<ImportReport> {
	try {
		const record = await createImport(database, file, request);
		const { preview, catalogueVersion } = await runImport(database, record, {
			...request,
			open: async () => file,
		});
		return {
			id: record.id,
			catalogueVersion: catalogueVersion!,
			...preview!.counts,
			rejections: preview!.rejections,
		};
	} finally {
		await file.handle.close();
	}
}
