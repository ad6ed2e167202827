import axios from "axios";
import { MAX_ITEMS, MAX_PAGE_ITEMS } from "@/contract/limits";
import { addCompany, setUpReseller } from "@/testing/apiCaller";
import { cataloguePorts, descriptions, wireItem } from "@/testing/catalogueServer";
import { serversOnStorage } from "@/testing/serversOnStorage";
import { Catalogue } from "./catalogue";

jest.setTimeout(600_000);

const KINDS = ["Bolt", "Écrou", "Washer", "Hinge", "Rivet", "Dowel", "Clamp"];
const barcodeOf = (at) => `${4e12 + at * 7}`;
const nameOf = (at) => `${KINDS[at % 7]} M${at % 1009}`;

let storage, server, shop;
afterAll(() => storage.remove());

const importList = (body) => server.ask(`POST ${shop.path}/imports`, { token: shop.key, body });

async function fetchPage(since, page, at) {
	const { data } = await axios.get(`${server.url}/api/catalogue`, {
		params: { since, page, at },
		headers: { Authorization: `Bearer ${shop.device.token}` },
		responseType: "text",
		proxy: false,
	});
	return data;
}

beforeAll(async () => {
	storage = await serversOnStorage("sqlite");
	server = await storage.start(["serve", "--port", "0"]);
	shop = await addCompany(server, await setUpReseller(server, server.banner), "shop");
	const rows = Array.from(
		{ length: MAX_ITEMS },
		(_, at) => `A${at};${barcodeOf(at)};${nameOf(at)}`,
	);
	const { data } = await importList(`SKU;Barcode;Name\n${rows.join("\n")}`);
	expect(data).toMatchObject({ added: 2_000_000, rejected: 0 });
});

test("a server with 2,000,000 items refuses one more", async () => {
	const body = { items: [wireItem("MORE")] };
	const answers = [
		await importList("SKU;Name\nMORE;One more"),
		await server.ask(`POST ${shop.path}/catalogue`, { token: shop.key, body }),
	];
	expect(answers.map(({ status, data }) => [status, data.message])).toEqual(
		Array(2).fill([413, "The catalogue would have 2,000,001 items; the limit is 2,000,000"]),
	);
});

test("a phone refuses 2,000,001 items, and keeps none of them", async () => {
	const ports = cataloguePorts();
	const catalogue = await Catalogue.open(ports);
	const pageCount = MAX_ITEMS / MAX_PAGE_ITEMS + 1;
	const oneMore = async (_since, page) => {
		const length = page < pageCount ? MAX_PAGE_ITEMS : 1;
		const items = Array.from({ length }, (_, at) => ({ code: `P${page}N${at}` }));
		return JSON.stringify({ catalogueVersion: 1, pageCount, items });
	};
	await expect(catalogue.refresh("shop", oneMore)).rejects.toThrow("more than 2,000,000 items");
	await catalogue.compact();
	expect([catalogue.info(), ports.files.contents.size]).toEqual([null, 0]);
});

test("a phone takes 2,000,000 items, and after a restart looks up, searches and refreshes them", async () => {
	const ports = cataloguePorts();
	const result = await (await Catalogue.open(ports)).refresh("shop", fetchPage);
	expect(result).toMatchObject({ full: true, added: 2_000_000 });

	const catalogue = await Catalogue.open(ports);
	for (const at of [0, ...Array.from({ length: 500 }, (_, step) => MAX_ITEMS - 1 - step * 4001)]) {
		expect(await descriptions(catalogue, `A${at}`)).toEqual([nameOf(at)]);
		expect(await catalogue.lookUp(barcodeOf(at))).toMatchObject([{ code: `A${at}` }]);
	}
	expect(await catalogue.lookUp(barcodeOf(MAX_ITEMS))).toEqual([]);
	const search = async (query) =>
		(await catalogue.search({ query, limit: 500 })).map(({ description }) => description);
	// Every 7,063rd item has that name.
	expect(await search("ecrou m1008")).toEqual(Array(283).fill("Écrou M1008"));

	await importList("SKU;Name\nA1999999;Anchor");
	expect(await catalogue.refresh("shop", fetchPage)).toMatchObject({ full: false, changed: 1 });
	expect(await search("anch")).toEqual(["Anchor"]);
});
