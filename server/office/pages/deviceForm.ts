import { CAPTURE_TYPE_IDS, CAPTURE_TYPE_NAMES } from "@/contract/settings";
import {
	changeDevice,
	deviceChangeSchema,
	type DeviceKey,
	deviceOf,
	getDeviceRow,
} from "@/server/accounts/devices";
import { isReseller, permitDeviceChange } from "@/server/accounts/permissions";
import type { Tables } from "@/server/database/tables";
import { saveEdit, secretMark } from "@/server/office/edits";
import {
	fieldRow,
	mainButton,
	NEW_PASSWORD,
	PIN,
	switchGroup,
	ticked,
	ticks,
	type Values,
} from "@/server/office/form";
import { type Content, heading } from "@/server/office/parts";
import type { Visit } from "@/server/office/visit";

function valuesOf({ caller }: Visit, row: Tables["devices"]): Values {
	const { label, email, licenceValidUntil, captureTypeIds } = deviceOf(row);
	return {
		label,
		"login.email": email ?? "",
		...(isReseller(caller) && { licenceValidUntil: licenceValidUntil?.slice(0, 10) ?? "" }),
		...ticks("type", captureTypeIds ?? CAPTURE_TYPE_IDS),
		...secretMark("pin", row.pinHash),
		...secretMark("login.password", row.passwordHash),
	};
}

export function deviceForm(visit: Visit, row: Tables["devices"]): Content {
	const stored = valuesOf(visit, row);
	const form = visit.form("save", stored);
	const types = CAPTURE_TYPE_IDS.map((id) => {
		const isInUse = visit.company.captureTypes.some((type) => type.id === id && type.enabled);
		return form.toggle(`type.${id}`, CAPTURE_TYPE_NAMES[id] + (isInUse ? "" : " (not in use)"));
	});
	return form.edit(
		heading("Settings"),
		fieldRow(
			form.input("label", "Label", { required: true }),
			form.input("pin", "New PIN", PIN),
			isReseller(visit.caller) &&
				form.input("licenceValidUntil", "Licence until", {
					type: "date",
					required: stored.licenceValidUntil !== "",
				}),
		),
		fieldRow(
			form.input("login.email", "Email", {
				type: "email",
				hint: "For signing in without the QR code. A change signs out the phones that used it.",
			}),
			form.input("login.password", "New password", NEW_PASSWORD),
		),
		switchGroup("Types that it shows", types),
		mainButton("Save"),
	);
}

export function saveDevice(visit: Visit, key: DeviceKey, typed: Values): Promise<unknown> {
	return saveEdit(
		visit.database,
		typed,
		async (queries) => valuesOf(visit, await getDeviceRow(queries, key)),
		(queries, values, isChanged) => {
			const [email, password, types] = [
				values["login.email"],
				values["login.password"],
				ticked("type", values),
			];
			const plain = ["label", "pin", "licenceValidUntil"]
				.filter(isChanged)
				.map((field) => [field, values[field]]);
			const change = deviceChangeSchema.parse({
				...Object.fromEntries(plain),
				...(isChanged("login.") && { login: email || password ? { email, password } : null }),
				...(isChanged("type.") && {
					captureTypeIds: types.length < CAPTURE_TYPE_IDS.length ? types : null,
				}),
			});
			permitDeviceChange(visit.caller, change);
			return changeDevice(queries, key, change, visit.caller.email);
		},
	);
}
