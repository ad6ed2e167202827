import { html } from "hono/html";
import { CAPTURE_TYPE_IDS, CAPTURE_TYPE_NAMES, type CaptureTypeId } from "@/contract/settings";
import { changeCaptureTypes } from "@/server/accounts/captureTypes";
import {
	changeCompany,
	type Company,
	companyChangeSchema,
	getCompany,
} from "@/server/accounts/companies";
import { listDevices } from "@/server/accounts/devices";
import { latestVersion } from "@/server/catalogue/versions";
import { findFiles } from "@/server/files/browse";
import { saveEdit } from "@/server/office/edits";
import {
	fieldRow,
	type Form,
	mainButton,
	onIf,
	switchGroup,
	type Values,
} from "@/server/office/form";
import type { Page } from "@/server/office/page";
import {
	type Content,
	disclosure,
	heading,
	joined,
	link,
	SAVED_FOR_PHONES,
} from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { companyTabs } from "./tabs";

const FIELDS = { qty: "Quantity", note: "Note", lot: "Lot", expiry: "Expiry" };
const SWITCHES = {
	enabled: "In use",
	allowUnknown: "Takes unknown codes",
	repeatAdds: "A repeat adds to its line",
	showStock: "Shows stock",
	showCost: "Shows cost",
};

const pathOf = (id: CaptureTypeId): string => `captureTypes.${CAPTURE_TYPE_IDS.indexOf(id)}.`;

function valuesOf({ name, exportPath, captureTypes }: Company): Values {
	const values: Values = { name, exportPath };
	for (const { id, filePrefix, fields, ...switches } of changeCaptureTypes(captureTypes, [])) {
		const enabled = captureTypes.some((type) => type.id === id && type.enabled);
		values[`${pathOf(id)}filePrefix`] = filePrefix;
		for (const [key, isOn] of Object.entries({
			showStock: true,
			showCost: true,
			...switches,
			...fields,
			enabled,
		}))
			values[pathOf(id) + key] = onIf(isOn);
	}
	return values;
}

function typeChange(id: CaptureTypeId, values: Values): object {
	const ticked = (labels: object): object =>
		Object.fromEntries(Object.keys(labels).map((key) => [key, Boolean(values[pathOf(id) + key])]));
	return {
		id,
		filePrefix: values[`${pathOf(id)}filePrefix`],
		fields: ticked(FIELDS),
		...ticked(SWITCHES),
	};
}

function typeFields(form: Form, id: CaptureTypeId): Content {
	const [path, { values }] = [pathOf(id), form];
	const toggles = (labels: object): Content =>
		Object.entries(labels).map(([key, label]) => form.toggle(path + key, label));
	const used = Object.entries(FIELDS).flatMap(([key, label]) => (values[path + key] ? label : []));
	const brief = values[`${path}enabled`]
		? joined(values[`${path}filePrefix`], used.join(", "))
		: "Not in use";
	return disclosure(
		{ title: CAPTURE_TYPE_NAMES[id], brief, isOpen: form.hasProblem(path) },
		switchGroup("Switches", toggles(SWITCHES)),
		switchGroup("Fields", toggles(FIELDS)),
		form.input(`${path}filePrefix`, `File prefix of ${CAPTURE_TYPE_NAMES[id]}`),
	);
}

async function nextSteps(visit: Visit): Promise<Content> {
	const { database, company } = visit;
	const devices = await listDevices(database, company.id);
	const hasFile = (await findFiles(database, company.id, {}, 1)).length > 0;
	const steps = [
		(await latestVersion(database, company.id)).itemCount === 0 &&
			link("Import your item list", visit.path("imports")),
		devices.length === 0 && link("Add a device for each phone", visit.path("new-device")),
		!devices.some(({ lastSeenAt }) => lastSeenAt) && "Sign each phone in with its device's QR code",
		!hasFile && "Scan and send: the file appears under Files",
	].filter(Boolean);
	return (
		steps.length > 0 && [
			heading("What to do next"),
			html`<ol>
				${steps.map((step) => html`<li>${step}</li>`)}
			</ol>`,
		]
	);
}

export const companyPage: Page = {
	path: companyRoute(),
	section: "Company",
	permission: "manageCompany",
	async show(visit) {
		const { company } = visit;
		const form = visit.form("save", valuesOf(company));
		const settings = form.edit(
			heading("Name and files"),
			fieldRow(
				form.input("name", "Name", { required: true }),
				form.input("exportPath", "Export path", {
					hint: `A copy of each file is put there, below the folder ${company.id}.`,
				}),
			),
			heading("Capture types"),
			CAPTURE_TYPE_IDS.map((id) => typeFields(form, id)),
			mainButton("Save"),
		);
		return {
			title: company.name,
			tabs: companyTabs(visit),
			content: [await nextSteps(visit), settings],
		};
	},
	actions: {
		async save({ database, company: { id }, caller }, typed) {
			await saveEdit(
				database,
				typed,
				async (queries) => valuesOf(await getCompany(queries, id)),
				(queries, values, isChanged) => {
					const { name, exportPath } = values;
					const captureTypes = CAPTURE_TYPE_IDS.map((type) =>
						isChanged(pathOf(type))
							? typeChange(type, values)
							: { id: type, enabled: Boolean(values[`${pathOf(type)}enabled`]) },
					);
					return changeCompany(
						queries,
						id,
						companyChangeSchema.parse({ name, exportPath, captureTypes }),
						caller.email,
					);
				},
			);
			return { notice: SAVED_FOR_PHONES };
		},
	},
};
