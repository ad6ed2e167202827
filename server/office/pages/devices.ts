import { fold } from "@/contract/fold";
import {
	createDevice,
	type Device,
	issueQr,
	listDevices,
	newDeviceSchema,
} from "@/server/accounts/devices";
import { endFormerDevice, listFormerDevices } from "@/server/accounts/moves";
import { isReseller, permitDeviceChange } from "@/server/accounts/permissions";
import { FieldError } from "@/server/errors";
import { buttonForm, mainButton, PIN, searchForm } from "@/server/office/form";
import { backLink } from "@/server/office/frame";
import { freeId } from "@/server/office/ids";
import type { Page } from "@/server/office/page";
import {
	byLabel,
	type Content,
	heading,
	link,
	mainLink,
	PAGE_SIZE,
	paragraph,
	problem,
	small,
	table,
} from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { deviceFacts } from "./deviceFacts";

const YEAR_MS = 365 * 24 * 3600_000;

async function formerDevices({ database, company }: Visit): Promise<Content> {
	const formers = await listFormerDevices(database, company.id);
	return (
		formers.length > 0 && [
			heading("Moved to another company"),
			paragraph("These may still send the files that they made for this company."),
			table(formers, [
				["Former device", ({ id }) => id, "lead"],
				["Action", ({ id }) => buttonForm("End its uploads", "end", { deviceId: id })],
			]),
		]
	);
}

export const devicesPage: Page = {
	path: companyRoute("devices"),
	section: "Devices",
	permission: "manageCompany",
	async show(visit) {
		const [all, wanted] = [await listDevices(visit.database, visit.company.id), visit.query("q")];
		const found = all.filter(({ id, label }) => fold(`${label} ${id}`).includes(fold(wanted)));
		const [devices, more] = visit.pageOf(found.sort(byLabel));
		const name = ({ id, label, revokedAt }: Device): Content => [
			link(label, visit.path("devices", id)),
			small(revokedAt ? problem("Revoked") : id),
		];
		const content = [
			mainLink("Add a device", visit.path("new-device")),
			(all.length > PAGE_SIZE || wanted) && searchForm("Label or id", wanted),
			table(
				devices,
				[["Device", name, "lead"], ...deviceFacts(visit)],
				wanted
					? "No device matches."
					: "There is none yet. Add one for each phone, so that its files carry its name.",
			),
			more,
			await formerDevices(visit),
		];
		return { title: "Devices", content };
	},
	actions: {
		async end(visit, { deviceId = "" }) {
			visit.confirm(
				`End the uploads of ${deviceId}?`,
				"Files that it still holds for this company can then never be sent.",
				"End them",
			);
			await endFormerDevice(
				visit.database,
				{ companyId: visit.company.id, deviceId },
				visit.caller.email,
			);
			return { notice: `${deviceId} can send nothing more here.` };
		},
	},
};

export const newDevicePage: Page = {
	path: companyRoute("new-device"),
	section: "Devices",
	permission: "manageCompany",
	async show(visit) {
		const form = visit.form("add", {
			licenceValidUntil: new Date(Date.now() + YEAR_MS).toISOString().slice(0, 10),
		});
		const content = form.post(
			form.input("label", "Label", {
				required: true,
				hint: "Such as Stockroom, or the name of who carries it",
			}),
			form.input("pin", "PIN", { ...PIN, required: true }),
			isReseller(visit.caller)
				? form.input("licenceValidUntil", "Licence until", { type: "date" })
				: paragraph("A phone can sign in once your reseller has given the device a licence."),
			mainButton("Add device"),
		);
		return { title: "Add a device", tabs: backLink("Devices", visit.path("devices")), content };
	},
	actions: {
		async add(visit, { label, pin, licenceValidUntil }) {
			const { database, caller } = visit;
			const companyId = visit.company.id;
			const given = newDeviceSchema.parse({
				label,
				pin,
				licenceValidUntil: licenceValidUntil || undefined,
			});
			permitDeviceChange(caller, given);
			if ((await listDevices(database, companyId)).some((other) => other.label === given.label))
				throw new FieldError("label", "This company has a device with that label already", 409);
			const id = await freeId(
				database,
				"devices",
				`${companyId.slice(0, 16)} ${given.label}`,
				"device",
			);
			await createDevice(database, companyId, { ...given, id }, caller.email);
			const { token } = await issueQr(database, { companyId, deviceId: id }, caller.email);
			return { to: visit.path("devices", id), secret: token };
		},
	},
};
