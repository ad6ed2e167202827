import { html, raw } from "hono/html";
import { type DeviceQr, hasLicence } from "@/contract/accounts";
import { getCompany, listCompanies } from "@/server/accounts/companies";
import {
	type DeviceKey,
	deviceOf,
	getDeviceRow,
	issueQr,
	revokeDevice,
} from "@/server/accounts/devices";
import { moveDevice, moveSchema } from "@/server/accounts/moves";
import { isReseller } from "@/server/accounts/permissions";
import { sha256 } from "@/server/accounts/secrets";
import { barcodeSvg } from "@/server/barcodes";
import type { Tables } from "@/server/database/tables";
import { buttonForm, fieldRow, PIN } from "@/server/office/form";
import { backLink } from "@/server/office/frame";
import type { Page } from "@/server/office/page";
import {
	type Content,
	facts,
	heading,
	link,
	paragraph,
	problem,
	SAVED_FOR_PHONES,
	wordRow,
} from "@/server/office/parts";
import { companyPath, companyRoute } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { deviceFacts } from "./deviceFacts";
import { deviceForm, saveDevice } from "./deviceForm";

const keyOf = (visit: Visit): DeviceKey => ({
	companyId: visit.company.id,
	deviceId: visit.param("deviceId"),
});

function qrCode(visit: Visit, { qrHash }: Tables["devices"]): Content {
	const token = visit.takeSecret() ?? "";
	if (sha256(token) !== qrHash)
		return [
			qrHash && paragraph("A QR code is shown only once, when it is made."),
			buttonForm("Make a new QR code", "qr"),
		];
	const qr: DeviceQr = { v: 1, ...keyOf(visit), token };
	return html`<div class="qr">
		<div role="img" aria-label="The device's QR code">
			${raw(barcodeSvg("qrcode", JSON.stringify(qr)))}
		</div>
		${paragraph(`On the phone, open the app or ${visit.origin}, and choose "Scan device QR".`)}
		${paragraph(`Whoever has this code can sign in to ${visit.company.name}.`, html` <span class="unprinted">It is shown only now.</span>`)}
		${wordRow(html`<button id="print">Print</button>`, link("Add another device", visit.path("new-device")))}
	</div>`;
}

function obstacle(
	visit: Visit,
	{ revokedAt, licenceValidUntil }: Tables["devices"],
): string | false {
	if (revokedAt)
		return `Revoked on ${visit.time.format(revokedAt)}. A new QR code or email sign-in puts it to work again.`;
	const remedy = isReseller(visit.caller) ? "Set its date below." : "Ask your reseller for one.";
	return (
		!hasLicence(licenceValidUntil, Date.now()) &&
		`No phone can sign in without a licence. ${remedy}`
	);
}

async function moveForm(visit: Visit): Promise<Content> {
	const others = (await listCompanies(visit.database)).filter(({ id }) => id !== visit.company.id);
	const form = visit.form("move");
	return (
		others.length > 0 &&
		form.post(
			heading("Move to another company"),
			fieldRow(
				form.select(
					"companyId",
					"Company",
					others.map(({ id, name }) => [id, name]),
				),
				form.input("pin", "Its PIN there", { ...PIN, required: true }),
			),
			html`<button>Move this device</button>`,
		)
	);
}

export const devicePage: Page = {
	path: companyRoute("devices", ":deviceId"),
	section: "Devices",
	permission: "manageCompany",
	async show(visit) {
		const row = await getDeviceRow(visit.database, keyOf(visit));
		const inTheWay = obstacle(visit, row);
		const content = [
			inTheWay && paragraph(problem(inTheWay)),
			qrCode(visit, row),
			facts({
				...Object.fromEntries(deviceFacts(visit).map(([name, of]) => [name, of(deviceOf(row))])),
				Id: row.id,
			}),
			deviceForm(visit, row),
			isReseller(visit.caller) && (await moveForm(visit)),
			!row.revokedAt && [heading("If a phone is lost"), buttonForm("Revoke this device", "revoke")],
		];
		return { title: row.label, tabs: backLink("Devices", visit.path("devices")), content };
	},
	actions: {
		async save(visit, typed) {
			await saveDevice(visit, keyOf(visit), typed);
			return { notice: SAVED_FOR_PHONES };
		},
		async qr(visit) {
			if ((await getDeviceRow(visit.database, keyOf(visit))).qrHash)
				visit.confirm(
					"Make a new QR code?",
					"The old code ends. The phones that used it stay signed in.",
					"Make it",
				);
			return { secret: (await issueQr(visit.database, keyOf(visit), visit.caller.email)).token };
		},
		async move(visit, { companyId, pin }) {
			const [by, key] = [visit.asReseller(), keyOf(visit)];
			const move = moveSchema.parse({ companyId, pin });
			const { label } = await getDeviceRow(visit.database, key);
			const { id, name } = await getCompany(visit.database, move.companyId, 400);
			const consequence = `Its phones stay signed in, and get the catalogue of ${name}. Its QR code and email sign-in end.`;
			visit.confirm(`Move ${label} to ${name}?`, consequence, "Move");
			await moveDevice(visit.database, key, move, by);
			return { to: companyPath(id, "devices", key.deviceId), notice: `Moved to ${name}.` };
		},
		async revoke(visit) {
			const { label } = await getDeviceRow(visit.database, keyOf(visit));
			const consequence =
				"Its phones are signed out at once, and its QR code and email sign-in end. The files that it has sent stay.";
			visit.confirm(`Revoke ${label}?`, consequence, "Revoke");
			await revokeDevice(visit.database, keyOf(visit), visit.caller.email);
			return {};
		},
	},
};
