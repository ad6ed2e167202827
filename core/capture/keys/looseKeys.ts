import { isCardInput } from "@/core/capture/inputs";
import { withPlainNumbers } from "@/core/digits";
import { type Key, textOf } from "./key";
import { gapsOf, LONG_PAUSE_MS, speedOf } from "./timing";

const FACTOR = String.raw`(?:(?:0|[1-9]\d{0,4})(?:[.,]\d{0,3})?|[.,]\d{0,3})`;
/** A number that the pad could take. One with a leading zero or six digits is a code. */
const KEYPAD_NUMBER = new RegExp(`^${FACTOR}(?:[*x×](?:${FACTOR})?)?$`);
const BARCODE = /^\d{12,}$/;

/** What keys are that belong to no read. */
export interface LooseKeys {
	/** A number that was typed with no field tapped, as far as it has not been passed on. */
	keypad: Key[];
	/** A scan that no Enter or Tab ended. */
	unfinished: Key[];
}

export function isKeypadNumber(keys: readonly Key[]): boolean {
	return (
		keys.every(({ edit }) => edit === null) &&
		KEYPAD_NUMBER.test(withPlainNumbers(textOf(keys))) &&
		speedOf(gapsOf(keys)) !== "scanner"
	);
}

function stretchesOf(keys: readonly Key[]): Key[][] {
	const stretches: Key[][] = [];
	keys.forEach((key, at) => {
		const earlier = keys[at - 1];
		const goesOn = earlier && key.at - earlier.at <= LONG_PAUSE_MS && !key.edit === !earlier.edit;
		if (goesOn) stretches[stretches.length - 1].push(key);
		else stretches.push([key]);
	});
	return stretches;
}

/** In a field only a whole barcode at a scanner's speed is not the operator's own. */
function isUnfinished(keys: readonly Key[]): boolean {
	const [{ edit }] = keys;
	if (!edit) return !isKeypadNumber(keys) && textOf(keys).trim() !== "";
	const showsCodes = edit.name === "code" || !isCardInput(edit.name);
	const isOneText = keys.every((key) => key.edit === edit);
	return (
		!showsCodes && !isOneText && BARCODE.test(textOf(keys)) && speedOf(gapsOf(keys)) === "scanner"
	);
}

export function sortLooseKeys(keys: readonly Key[]): LooseKeys {
	const stretches = stretchesOf(keys);
	return {
		keypad: stretches
			.filter(isKeypadNumber)
			.flat()
			.filter(({ wasPassedOn }) => !wasPassedOn),
		unfinished: stretches.filter(isUnfinished).flat(),
	};
}
