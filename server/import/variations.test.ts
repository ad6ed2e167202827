import * as fc from "fast-check";
import { encode } from "iconv-lite";
import { RefusedError } from "@/contract/refusal";
import { csvText, workbookOf, workbookParts, zipOf } from "@/testing/itemLists";
import { readList } from "@/testing/readList";

const HEADER = ["SKU", "Barcode", "Name", "Price", "Cost price", "Stock"];
const ROWS = [
	["007", "0012345678905", 'Crème; "fraîche", 20 cl', 1234.5, 0.8, 12],
	["A-2", "4006381333931", "Müsli | 1 € off", 2.4, null, 1200],
	["a 3", "", "Ham\tsliced", 19, 7.25, 0],
];
const cents = (value) => value && Math.round(value * 100);
const ITEMS = ROWS.map(([code, barcode, description, price, cost, stock]) => ({
	code,
	altCodes: barcode ? [barcode] : [],
	description: description.replace("\t", " "),
	salePrice: cents(price),
	costPrice: cents(cost),
	stock: stock * 1000,
}));

const layouts = fc.record({
	order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
	letterCase: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
	padding: fc.constantFrom("", " "),
	titles: fc.subarray([["Price list"], [], ["Printed", "6 January 2027"]]),
	emptyRow: fc.constantFrom([], [[]], [["", "", "", "", "", ""]]),
	emptyColumn: fc.constantFrom([], [""]),
	locale: fc.constantFrom("en", "de", "fr", "de-CH", null),
	useGrouping: fc.boolean(),
});

function rowsIn({
	order,
	letterCase,
	padding,
	titles,
	emptyRow,
	emptyColumn,
	locale,
	useGrouping,
}) {
	const written = (cell) =>
		typeof cell === "number"
			? locale
				? cell.toLocaleString(locale, { useGrouping })
				: cell
			: cell && padding + cell + padding;
	const table = [HEADER.map((name) => name[letterCase]()), ...ROWS];
	return [
		...titles,
		...table.flatMap((row) => [
			[...emptyColumn, ...order.map((at) => written(row[at]))],
			...emptyRow,
		]),
	];
}

/** It gives an answer only when that is asked. */
async function readAnswering(file, answers, choices = {}) {
	return readList(file, choices).catch((error) => {
		const choice = error.question?.choice;
		if (!(choice in answers) || choice in choices) throw error;
		return readAnswering(file, answers, { ...choices, [choice]: answers[choice] });
	});
}

const markOf = ({ locale }) => (["de", "fr"].includes(locale) ? "comma" : "point");

test("a CSV gives the same items however it was saved, or a question", async () => {
	const savings = fc.record({
		delimiter: fc.constantFrom(",", ";", "\t", "|"),
		newline: fc.constantFrom("\n", "\r\n", "\r"),
		quotes: fc.boolean(),
		encoding: fc.constantFrom("utf-8", "utf-16le", "utf-16be", "windows-1252"),
		addBOM: fc.boolean(),
		namesSeparator: fc.boolean(),
	});
	const property = fc.asyncProperty(
		layouts,
		savings,
		async (layout, { encoding, addBOM, namesSeparator, ...options }) => {
			const text =
				(namesSeparator ? `sep=${options.delimiter}${options.newline}` : "") +
				csvText(rowsIn(layout), options);
			const file = encode(text.replaceAll("\u202f", "\u00a0"), encoding, {
				addBOM: addBOM || encoding.startsWith("utf-16"),
			});
			expect(await readAnswering(file, { encoding, decimalMark: markOf(layout) })).toEqual({
				items: ITEMS,
				rejected: [],
			});
		},
	);
	await fc.assert(property, { seed: 1, numRuns: 300 });
});

test("so does a workbook", async () => {
	const property = fc.asyncProperty(layouts, async (layout) => {
		const file = await workbookOf({ Items: rowsIn(layout), Empty: [] });
		expect(await readAnswering(file, { decimalMark: markOf(layout) })).toEqual({
			items: ITEMS,
			rejected: [],
		});
	});
	await fc.assert(property, { seed: 2, numRuns: 100 });
});

test("a row reads the same wherever the file's pieces are cut", async () => {
	const last = 'B;"é ""x""\r\ny"\r\nC;🍅\r\n';
	for (let shift = 0; shift <= Buffer.byteLength(last); shift++) {
		const { items, rejected } = await readList(
			`${"SKU;Name\r\nA;".padEnd(2 ** 17 - 2 - shift, "a")}\r\n${last};No code`,
		);
		expect([items.slice(1), rejected]).toEqual([
			[
				{ code: "B", description: 'é "x" y' },
				{ code: "C", description: "🍅" },
			],
			["5: It has no code or barcode"],
		]);
	}
});

describe("a damaged file is read or refused, and nothing else", () => {
	const PIECES = [
		"",
		'"',
		",",
		";",
		"\n",
		"\0",
		"\xff",
		"<",
		">",
		"</c>",
		"<row>",
		'<c r="1">',
		'<c r="ZZZZZZZ1">',
		"&#x110000;",
		"-1",
		"1e999",
		"9".repeat(30),
		"[",
		"{",
		"\\",
		"null",
		"__proto__",
	];
	const damages = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(12), fc.constantFrom(...PIECES)), {
		minLength: 1,
		maxLength: 4,
	});
	const damage = (content, edits) =>
		edits.reduce((bytes, [place, length, piece]) => {
			const at = place % (bytes.length + 1);
			return Buffer.concat([
				bytes.subarray(0, at),
				Buffer.from(piece, "latin1"),
				bytes.subarray(at + (length > 6 ? piece.length : length)),
			]);
		}, Buffer.from(content));
	const parts = workbookParts({ Items: [HEADER, ...ROWS] });
	function damagePart(edits) {
		const name = Object.keys(parts)[edits[0][1] % 5];
		return zipOf({ ...parts, [name]: damage(parts[name], edits) });
	}

	test.each([
		["a CSV", (edits) => damage(csvText([HEADER, ...ROWS]), edits)],
		["JSON", (edits) => damage(JSON.stringify(ITEMS), edits)],
		["a workbook's archive", async (edits) => damage(await zipOf(parts), edits)],
		["a workbook's XML", damagePart],
	])(
		"%s",
		async (_kind, fileOf) => {
			const outcomes = new Set();
			const property = fc.asyncProperty(damages, async (edits) => {
				const outcome = await readList(await fileOf(edits)).then(
					() => "read",
					(error) => (error instanceof RefusedError ? "refused" : Promise.reject(error)),
				);
				outcomes.add(outcome);
			});
			await fc.assert(property, {
				seed: 3,
				numRuns: Number(process.env.FUZZ_RUNS ?? 300),
				timeout: 10_000,
			});
			expect(outcomes).toEqual(new Set(["read", "refused"]));
		},
		600_000,
	);
});
