import type { FieldName } from "./fields/fields";

/** The type's fields, and the one for typing a code. */
export type CardInput = FieldName | "code";
/** Inputs that are not the card's, but that a scanner may type into all the same. */
export type SideInput = "search" | "reference" | "other";
export type InputName = CardInput | SideInput;

/** One change of an input's text, by a keyboard or a scanner. */
export interface Edit {
	name: InputName;
	text: string;
}

export const ERASE_KEY = "⌫";

export function isCardInput(name: InputName | null): name is CardInput {
	return name !== null && name !== "search" && name !== "reference" && name !== "other";
}
