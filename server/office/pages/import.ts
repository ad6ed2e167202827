import { html } from "hono/html";
import { formatCount, pluralise } from "@/contract/wording";
import { refuse } from "@/server/errors";
import { choicesSchema, type Question } from "@/server/import/choices";
import type { Preview } from "@/server/import/plan";
import {
	discardImport,
	getImport,
	type ImportRecord,
	type Outcome,
	refuseOutOfDate,
} from "@/server/import/records";
import { rejectedRowsSheet } from "@/server/import/rejectedRows";
import {
	actionButton,
	buttonForm,
	Form,
	hidden,
	mainButton,
	type Values,
} from "@/server/office/form";
import { backLink } from "@/server/office/frame";
import type { Page } from "@/server/office/page";
import { type Content, link, mainLink, paragraph, problem, wordRow } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { changedChoices, choiceFields, choiceValues } from "./importChoices";
import { previewCounts, previewDetails } from "./importPreview";

const recordOf = (visit: Visit): Promise<ImportRecord> =>
	getImport(visit.database, visit.company.id, visit.id);

/** The record as the page showed it. */
async function shownRecord(visit: Visit, { run }: Values): Promise<ImportRecord> {
	const record = await recordOf(visit);
	return record.state === "waiting" && run === String(record.run) ? record : refuseOutOfDate();
}

const changesNothing = ({ counts }: Preview): boolean =>
	counts.added + counts.changed + counts.renamed + counts.removed === 0;

function progress({ call }: Visit, { progress: { step, share } }: ImportRecord): Content {
	call.header("Refresh", `1; url=${call.req.path}`);
	return [
		html`<p id="step">${step}…</p>`,
		share === undefined
			? html`<progress aria-labelledby="step"></progress>`
			: html`<progress aria-labelledby="step" value="${share}"></progress>`,
		paragraph("It goes on if you leave this page."),
		buttonForm("Cancel this import", "discard"),
	];
}

function questionForm({ run }: ImportRecord, { text, options }: Question): Content {
	const answers = options.map(
		({ value, label }) =>
			html`<label class="choice"
				><input type="radio" name="answer" value="${value}" required />${label}</label
			>`,
	);
	return new Form("answer").post(
		hidden("run", run),
		html`<fieldset>
			<legend class="question">${text}</legend>
			${answers}
		</fieldset>`,
		mainButton("Go on"),
	);
}

function previewIntro({ company }: Visit, { preview, catalogueVersion }: Outcome): Content {
	if (catalogueVersion! < company.catalogueVersion)
		return problem("The catalogue has changed since this preview. Publish checks it again.");
	return changesNothing(preview!)
		? "The catalogue is as this file says already."
		: "Nothing has changed yet. This is what the file would do.";
}

function previewForm(visit: Visit, record: ImportRecord): Content {
	const { preview, problem: cause } = record.outcome;
	const isCurrent = visit.sent?.values.run === String(record.run);
	const form = new Form("preview", choiceValues(record), isCurrent ? visit.sent : undefined);
	return form.post(
		hidden("run", record.run),
		// Enter in a field presses the form's first button, which must not be Publish.
		html`<button hidden></button>`,
		cause && paragraph(problem(cause)),
		preview && [
			paragraph(previewIntro(visit, record.outcome)),
			previewCounts(preview),
			mainButton("Publish", "publish"),
			previewDetails(visit, preview),
		],
		choiceFields(form, record),
		preview ? actionButton("Preview again", "preview") : mainButton("Preview again"),
	);
}

function published(visit: Visit, { author, createdAt, outcome }: ImportRecord): Content {
	const preview = outcome.preview!;
	const isLatest = outcome.catalogueVersion! >= visit.company.catalogueVersion;
	const result = changesNothing(preview)
		? "It changed nothing."
		: isLatest
			? "Phones fetch it by themselves."
			: "The catalogue has changed again since.";
	return [
		html`<p class="saved" role="status">Published. ${result}</p>`,
		paragraph(`By ${author}, ${visit.time.format(createdAt)}.`),
		previewCounts(preview),
		wordRow(
			link("See the items", visit.path("catalogue")),
			link("Go on to the devices", visit.path("devices")),
		),
		previewDetails(visit, preview),
	];
}

function contentOf(visit: Visit, record: ImportRecord): Content {
	const { state, outcome } = record;
	if (state === "working") return progress(visit, record);
	if (state === "published") return published(visit, record);
	if (state === "waiting")
		return [
			outcome.question ? questionForm(record, outcome.question) : previewForm(visit, record),
			buttonForm("Discard this import", "discard"),
		];
	return [
		state === "refused" && paragraph(problem(outcome.problem)),
		paragraph("It was not published, and has changed nothing."),
		mainLink("Import another file", visit.path("imports")),
	];
}

export const importPage: Page = {
	path: companyRoute("imports", ":id"),
	section: "Catalogue",
	permission: "manageCompany",
	async show(visit) {
		const record = await recordOf(visit);
		return (
			visit.download(() => rejectedRowsSheet(visit.database, record)) ?? {
				title: record.fileName,
				tabs: backLink("Import", visit.path("imports")),
				content: contentOf(visit, record),
			}
		);
	},
	actions: {
		async answer(visit, values) {
			const record = await shownRecord(visit, values);
			const { choice } = record.outcome.question ?? refuseOutOfDate();
			const answer = choicesSchema.parse({
				[choice]: values.answer ?? refuse(400, "Choose an answer"),
			});
			await visit.services.imports.previewAgain(record, { ...record.choices, ...answer });
			return {};
		},
		async preview(visit, values) {
			const record = await shownRecord(visit, values);
			await visit.services.imports.previewAgain(
				record,
				changedChoices(record, values) ?? record.choices,
			);
			return {};
		},
		async publish(visit, values) {
			const record = await shownRecord(visit, values);
			const choices = changedChoices(record, values);
			if (choices) {
				await visit.services.imports.previewAgain(record, choices);
				return {
					notice:
						"Not published yet, since you changed how the file is read. Check the new preview.",
				};
			}
			const { removesMany, counts, itemsBefore } = record.outcome.preview ?? refuseOutOfDate();
			if (removesMany)
				visit.confirm(
					`Remove ${formatCount(counts.removed)} of the ${pluralise(itemsBefore, "item")}?`,
					"That is over a fifth of the catalogue. If the file is only a part of your list, cancel and choose to keep the items that it lacks.",
					"Remove and publish",
				);
			await visit.services.imports.confirm(record, visit.caller.email);
			return {};
		},
		async discard(visit) {
			const record = await recordOf(visit);
			if (!(await discardImport(visit.database, record))) refuseOutOfDate();
			return { to: visit.path("imports"), notice: `Discarded ${record.fileName}.` };
		},
	},
};
