import type { TextInputProps } from "react-native";
import type { CaptureType } from "@/core/account/settings";
import { noteIsPrice } from "@/core/capture/captureTypes";
import { FIELD_NAMES, type FieldName } from "@/core/capture/fields";
import { monthFirst } from "@/device/system";

export type FieldLook = Pick<TextInputProps, "inputMode" | "keyboardType" | "placeholder"> & {
	name: FieldName;
	label: string;
};

/** The label, keyboard and hint of each field that a type uses. */
export function fieldLooks({ id, fields }: Pick<CaptureType, "id" | "fields">): FieldLook[] {
	const looks: Record<FieldName, Omit<FieldLook, "name">> = {
		qty: { label: "Quantity", inputMode: "decimal" },
		lot: { label: "Lot" },
		expiry: {
			label: "Expiry",
			keyboardType: "numbers-and-punctuation",
			placeholder: monthFirst ? "m.d.yy" : "d.m.yy",
		},
		note: noteIsPrice(id)
			? {
					label: "Price (sent as the note)",
					keyboardType: "numbers-and-punctuation",
					placeholder: "0.00",
				}
			: { label: "Note" },
	};
	const order = noteIsPrice(id) ? (["qty", "note", "lot", "expiry"] as const) : FIELD_NAMES;
	return order.filter((name) => fields[name]).map((name) => ({ name, ...looks[name] }));
}
