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
const text = (min: number, max: number): Format => ({ digitsOnly: false, min, max });

/**
 * GS1's application identifiers, as patterns. Those that the app reads, and all of a fixed length,
 * are exact. The rest end at a separator, and are grouped as widely as is safe.
 */
const TABLE: [pattern: string, Format][] = [
	["432[1-3]|7252", digits(1)],
	["20|7241", digits(2)],
	["42[246]", digits(3)],
	["394[0-3]|8111", digits(4)],
	["1[1-3]|1[5-7]|3[1-6]\\d[0-5]|395[0-5]|4326|7006|8005", digits(6)],
	["7250", digits(8)],
	["432[45]|7003", digits(10)],
	["7251", digits(12)],
	["41[0-7]|7001", digits(13)],
	["0[1-3]|8001", digits(14)],
	["804[01]", digits(15)],
	["402", digits(17)],
	["00|8006|801[78]|8026", digits(18)],
	["4309", digits(20)],
	["8042", digits(32)],
	["43[01]7", text(2, 2)],
	["7258", text(3, 3)],
	["7040", text(4, 4)],
	["242", digits(1, 6)],
	["30|37", digits(1, 8)],
	["39[0-3]\\d", digits(1, 18)],
	["255", digits(13, 25)],
	["42[1357]", text(1, 15)],
	["10|21|22|243|254|420", text(1, 20)],
	["235", text(1, 28)],
	["24[01]|25[013]|40[013]|90", text(1, 30)],
	["43\\d\\d|7[02]\\d\\d|8[0-2]\\d\\d|71\\d|9[1-9]", text(1, 90)],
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
