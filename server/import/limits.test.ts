import { request } from "node:http";
import { addCompany, apiAt, download, setUpReseller } from "@/testing/apiCaller";
import { workbookParts, zipOf } from "@/testing/itemLists";
import { SERVER_COMMAND, spawnServer } from "@/testing/serverProcess";

const SHEET = "xl/worksheets/sheet1.xml";
const PARTS = workbookParts({ Items: [["SKU"], ["A"]] });

function workbookWith(part, before, piece, times) {
	const [start, end] = PARTS[part].split(before);
	return zipOf({
		...PARTS,
		[part]: [start, ...Array(times).fill(Buffer.from(piece)), before + end],
	});
}

/** Changes the size that the archive's directory gives for its sheet. */
async function stating(size, workbook) {
	const bytes = await workbook;
	bytes.writeUInt32LE(size, bytes.lastIndexOf(SHEET) - 22);
	return bytes;
}

let server, api, shop;
beforeAll(async () => {
	const [node, script] = SERVER_COMMAND;
	server = await spawnServer(["serve", "--port", "0", "--data", ":memory:"], {
		command: [node, "--max-old-space-size=128", script],
	});
	api = apiAt(server.url);
	shop = await addCompany(api, await setUpReseller(api, server.banner), "shop");
});
afterAll(() => server.stop());

const numbered = (make) => Array.from({ length: 2_000_001 }, (_, at) => make(at));
const ROWS = "<row><c><v>77</v></c></row>".repeat(1000);

test.each([
	["a CSV's rows", "over 2,000,000 rows", () => `SKU\n${numbered((at) => `A${at}`).join("\n")}`],
	["JSON's items", "over 2,000,000 rows", () => `[${numbered((at) => `{"code":${at}}`)}]`],
	[
		"a workbook's rows",
		"over 2,000,000 rows",
		() => workbookWith(SHEET, "</sheetData>", ROWS, 2000),
	],
	["columns", "over 2,000 columns", () => `SKU${";x".repeat(2000)}\nA`],
	["a row's length", "over 1,000,000 characters", () => `SKU;Name\nA;${"x".repeat(5e7)}`],
	["an item's length", "over 1,000,000 bytes", () => `[${"[".repeat(5e7)}`],
	[
		"a cell's length",
		"over 1,000,000 characters",
		() => workbookWith("xl/sharedStrings.xml", "</t></si></sst>", "x".repeat(1e6), 50),
	],
	[
		"a workbook's texts",
		"over 5,000,000 texts",
		() => workbookWith("xl/sharedStrings.xml", "</sst>", "<si/>".repeat(1e5), 100),
	],
	["the unpacked size", "over 1,000 MB", () => stating(2e9, zipOf(PARTS))],
	[
		"the size that the archive states",
		"damaged",
		() => stating(1000, workbookWith(SHEET, "</sheetData>", ROWS, 100)),
	],
])(
	"a file past the limit of %s is refused by a server with a heap of 128 MB",
	async (_what, cause, make) => {
		const { data } = await api.ask(`POST ${shop.path}/imports`, {
			token: shop.key,
			body: await make(),
		});
		expect(data.message).toContain(cause);
		expect((await download([api], shop.device.token)).items).toEqual([]);
	},
);

test("a file that is too large is refused before it is sent", async () => {
	const headers = { Authorization: `Bearer ${shop.key}`, "Content-Length": 501e6 };
	const call = request(`${server.url}${shop.path}/imports`, { method: "POST", headers });
	const answer = await new Promise((resolve) => call.on("response", resolve).flushHeaders());
	expect([answer.statusCode, String(await answer.toArray())]).toEqual([
		413,
		expect.stringContaining("over 500 MB"),
	]);
	call.destroy();
});
