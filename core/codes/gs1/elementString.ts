import { GROUP_SEPARATOR } from "@/core/codes/rawRead";
import { readGs1Date } from "./date";
import { checked, type Element, identify } from "./identifiers";

export interface Elements {
	elements: Element[];
	/** The last field seems to have swallowed the next, as when a scanner drops the separator. */
	runsOn?: boolean;
	/** Among what ran together is a count, which can't be told from its neighbour. */
	lostCount?: boolean;
}

/** What scanners are set to type for the separator. GS1 data itself has none of these. */
const SEPARATOR_STAND_INS = /[~|^␝↔]|<GS>|\{GS\}/g;

export function splitBracketed(data: string): Elements {
	const [, ...parts] = data.replaceAll(GROUP_SEPARATOR, "").split(/\((\d{2,4})\)/);
	const elements: Element[] = [];
	for (let at = 0; at < parts.length; at += 2) {
		elements.push(checked({ ai: parts[at], value: parts[at + 1].trim() }));
	}
	return { elements };
}

const isCount = (ai: string): boolean => ai === "30" || ai === "37";

function swallowedCount(value: string, earlier: Element[]): boolean {
	return earlier.some(({ ai }) => ai === "02") && /.37\d{1,8}$/.test(value);
}

function seemsToRunOn({ ai, value }: Element, earlier: Element[], now: number): boolean {
	if (isCount(ai) && /^\d{1,8}$/.test(value)) return false;
	const date = /.1[57](\d{6})$/.exec(value)?.[1];
	return (
		(date !== undefined && readGs1Date(date, now) !== null) ||
		/.3[12]0[0-5]\d{6}$/.test(value) ||
		swallowedCount(value, earlier) ||
		(isCount(ai) && /^\d{1,8}10./.test(value))
	);
}

export function splitElementString(text: string, now: number): Elements {
	const groups = text.replace(SEPARATOR_STAND_INS, GROUP_SEPARATOR).split(GROUP_SEPARATOR);
	const elements: Element[] = [];
	for (let rest of groups) {
		while (rest !== "") {
			const { ai, format } = identify(rest);
			const isFixed = format.min === format.max;
			const element = {
				ai,
				value: rest.slice(ai.length, isFixed ? ai.length + format.max : undefined),
			};
			if (!isFixed && groups.length === 1 && seemsToRunOn(element, elements, now)) {
				// A lot that ran on is shown for the operator to mend; a count that did means nothing.
				return {
					elements: format.digitsOnly ? elements : [...elements, element],
					runsOn: true,
					lostCount: isCount(ai) || swallowedCount(element.value, elements),
				};
			}
			elements.push(checked(element));
			rest = rest.slice(ai.length + element.value.length);
		}
	}
	return { elements };
}
