import { html } from "hono/html";
import { z } from "zod";
import { CAPTURE_TYPE_NAMES, type CaptureTypeId } from "@/contract/settings";
import { pluralise } from "@/contract/wording";
import { listDevices } from "@/server/accounts/devices";
import { listFormerDevices } from "@/server/accounts/moves";
import { type FileFilter, findFiles, type FoundFile } from "@/server/files/browse";
import { wholeNumberSchema } from "@/server/inputs";
import { Form, shortFieldRow, type Values } from "@/server/office/form";
import {
	byLabel,
	type Content,
	link,
	PAGE_SIZE,
	paragraph,
	problem,
	small,
	table,
	wordRow,
} from "@/server/office/parts";
import { withQuery } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";

const FILTERS = ["type", "device", "from", "until", "state"];
const daySchema = z.iso.date("Expected a day such as 2028-01-31").optional();
const daysSchema = z.object({ from: daySchema, until: daySchema });

export const fileIdsSchema = z.array(wholeNumberSchema);

export const typeOf = ({ captureType }: FoundFile): string =>
	CAPTURE_TYPE_NAMES[captureType as CaptureTypeId] ?? captureType ?? "–";

export const senderOf = ({ deviceLabel, deviceId }: FoundFile): string => deviceLabel ?? deviceId;

export function warningsOf({ notCounted, repeats }: FoundFile): string[] {
	const warnings = [
		notCounted && `${pluralise(notCounted, "read")} not counted`,
		repeats && `Same session as ${repeats}`,
	];
	return warnings.flatMap((warning) => warning || []);
}

const filterValues = (visit: Visit): Values =>
	Object.fromEntries(FILTERS.map((name) => [name, visit.query(name)]).filter(([, value]) => value));

export function filterOf(visit: Visit): FileFilter {
	const values = filterValues(visit);
	const { from, until } = daysSchema.parse(values);
	return {
		captureType: values.type,
		deviceId: values.device,
		isImported: values.state ? values.state === "imported" : undefined,
		from: from ? visit.time.startOfDay(from) : undefined,
		until: until ? visit.time.startOfDay(until, 1) : undefined,
	};
}

async function filterForm({ database, company }: Visit, values: Values): Promise<Content> {
	const form = new Form("filter", values);
	const devices = (await listDevices(database, company.id))
		.sort(byLabel)
		.map(({ id, label }) => [id, label]);
	const formers = (await listFormerDevices(database, company.id)).map(({ id }) => [id, id]);
	const fields = shortFieldRow(
		form.select("type", "Type", Object.entries({ "": "All", ...CAPTURE_TYPE_NAMES })),
		form.select("device", "Device", [["", "All"], ...devices, ...formers]),
		form.input("from", "From", { type: "date" }),
		form.input("until", "Until", { type: "date" }),
		form.select("state", "State", Object.entries({ "": "All", new: "New", imported: "Imported" })),
		html`<button>Filter</button>`,
	);
	return html`<form>${fields}</form>`;
}

function fileTable(visit: Visit, files: FoundFile[]): Content {
	const tick = ({ id, name }: FoundFile): Content =>
		html`<label class="choice"
			><input type="checkbox" name="file" value="${id}" /><span class="unseen">${name}</span></label
		>`;
	const name = (file: FoundFile): Content => [
		link(file.name, visit.path("files", file.id)),
		warningsOf(file).map((warning) => small(problem(warning))),
	];
	return table(files, [
		["Tick", tick, "tick"],
		["File", name, "lead"],
		["Type", typeOf],
		["Device", senderOf, "wide"],
		["Reference", ({ reference }) => reference],
		["Received", ({ receivedAt }) => visit.time.format(receivedAt), "brief"],
		[
			"State",
			({ importedAt }) => (importedAt ? html`<span class="muted">Imported</span>` : "New"),
			"number",
		],
	]);
}

/** The company's files, to be filtered, ticked and added up. `buttons` get the ticked ones too. */
export async function fileList(visit: Visit, ...buttons: Content[]): Promise<Content> {
	const values = filterValues(visit);
	const isFiltered = Object.keys(values).length > 0;
	const found = await findFiles(
		visit.database,
		visit.company.id,
		{ ...filterOf(visit), before: visit.position },
		PAGE_SIZE + 1,
	);
	if (found.length === 0 && !isFiltered && !visit.position)
		return paragraph("No file has come yet. Each Send on a phone makes one.");
	const [files, more] = visit.paged(found, ({ id }) => id);
	const actions = wordRow(
		html`<button formmethod="get" formaction="${visit.path("totals")}">
			Add up ticked files
		</button>`,
		isFiltered &&
			link("Add up all that match", withQuery(visit.path("totals"), { ...values, all: 1 })),
		buttons,
	);
	return [
		await filterForm(visit, values),
		files.length > 0
			? html`<form method="post">
					<div class="pinned">${actions}</div>
					${fileTable(visit, files)}
				</form>`
			: paragraph("No file matches."),
		more,
	];
}
