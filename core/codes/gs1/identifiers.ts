export interface Element {
	ai: string;
	value: string;
}

export class MalformedGs1Error extends Error {}

export interface Format {
	digitsOnly: boolean;
	min: number;
	max: number;
}

const digits = (min: number, max = min): Format => ({ digitsOnly: true, min, max });
const text = (max: number): Format => ({ digitsOnly: false, min: 1, max });

/**
 * GS1's application identifiers, as patterns. Those that the app reads are exact; the rest are
 * grouped as widely as is safe, since they only have to be stepped over.
 */
const TABLE: [pattern: string, Format][] = [
	["00", digits(18)],
	["0[1-3]", digits(14)],
	["10|21|22|243|254|420", text(20)],
	["1[1-3]|1[5-7]", digits(6)],
	["20", digits(2)],
	["235", text(28)],
	["24[01]|25[013]|40[013]|90", text(30)],
	["242", digits(1, 6)],
	["255", digits(13, 25)],
	["30|37", digits(1, 8)],
	["3[1-6]\\d[0-5]", digits(6)],
	["39[0-5]\\d", digits(1, 18)],
	["402", digits(17)],
	["41[0-7]", digits(13)],
	["42[246]", digits(3)],
	["42[1357]", text(15)],
	["43\\d\\d|7[02]\\d\\d|8[0-2]\\d\\d|71\\d|9[1-9]", text(90)],
];

const PATTERNS = TABLE.map(([pattern, format]) => ({
	start: new RegExp(`^(?:${pattern})`),
	format,
}));

/** The identifier with which `data` starts. */
export function identify(data: string): { ai: string; format: Format } {
	for (const { start, format } of PATTERNS) {
		const ai = start.exec(data)?.[0];
		if (ai) return { ai, format };
	}
	throw new MalformedGs1Error(`no GS1 field starts with "${data.slice(0, 4)}"`);
}

export function checked({ ai, value }: Element): Element {
	const { ai: known, format } = identify(ai);
	if (known !== ai) throw new MalformedGs1Error(`(${ai}) is no GS1 field`);
	const { digitsOnly, min, max } = format;
	if (
		value.length < min ||
		value.length > max ||
		!(digitsOnly ? /^\d+$/ : /^[ -~]+$/).test(value)
	) {
		const expected = `${min === max ? min : `${min} to ${max}`} ${digitsOnly ? "digits" : "characters"}`;
		throw new MalformedGs1Error(
			`field (${ai}) should have ${expected}, but is "${value.slice(0, 40)}"`,
		);
	}
	return { ai, value };
}
