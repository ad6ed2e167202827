import { sendCount } from "@/testing/counts";
import { liveServer, onEachDatabase } from "@/testing/liveServer";
import { signInToOffice } from "@/testing/officeCaller";
import { readList } from "@/testing/readList";

const EAN = "4006381333931";
const ITEMS = `SKU;Barcode;Name;Cost;Stock;Unit\n007;${EAN};=1+1;0.80;10;pc\nK;;Apples;1.99;2.5;kg\nS;;<script>;3.00;2;pc\nN;;No stock;1.00;;pc\nZ;;Sold out;1.00;0;pc`;

onEachDatabase((engine) => {
	let live, office, shop;
	beforeAll(async () => (office = await signInToOffice((live = await liveServer(engine)))));
	beforeEach(async () => {
		shop = await live.addCompany();
		await live.get(`POST ${shop.path}/imports`, { token: shop.key, body: ITEMS });
	});
	afterAll(() => live.close());

	const open = (part) => office.open(`/office/companies/${shop.id}${part}`);
	const send = (name, lines, session) =>
		sendCount(
			live,
			shop.device,
			name,
			lines.map(([code, qty]) => ({ code, qty })),
			session,
		);
	const namesIn = ({ text }) => [...new Set(text.match(/\w+\.csv/g))];

	test("totals add up lines and files, under the item's code, and a session that was sent twice counts once", async () => {
		await send("early.csv", [["007", 50]], { id: "one" });
		await send(
			"a.csv",
			[
				["007", 3],
				["K", 1.25],
				["007", 1],
				["N", 2],
			],
			{ id: "one", notCounted: 2 },
		);
		await send("b.csv", [
			[EAN, 2],
			["-9", 1],
		]);
		await send("order.csv", [["S", 5]], { typeId: "directOrder" });
		const page = await open("/totals?all=1&type=inventory");
		expect(page.text).toMatch(
			/2 reads.*early.csv is left out.*Difference at cost -5.69.*leaves out 2 items/,
		);
		expect((await page.follow("Download as CSV")).html.split("\r\n")).toEqual([
			"code;description;unit;counted;stock;difference;cost;differenceAtCost;status;files",
			"007;'=1+1;pc;6;10;-4;0.80;-3.20;in several files;a.csv: 4, b.csv: 2",
			"K;Apples;kg;1.25;2.5;-1.25;1.99;-2.49;counted;a.csv: 1.25",
			"N;No stock;pc;2;;;1.00;;counted;a.csv: 2",
			"'-9;;;1;;;;;not in catalogue;b.csv: 1",
			"S;<script>;pc;;2;-2;3.00;-6.00;not counted;",
			"",
		]);
		expect((await open("/totals?all=1")).text).toContain(
			"different types: Inventory, Direct order",
		);
	});

	test("the workbook of totals keeps codes and names as text", async () => {
		await send("a.csv", [["007", 3]]);
		const Cookie = Array.from(office.cookies, (pair) => pair.join("=")).join("; ");
		const answer = await fetch(
			`${live.url}/office/companies/${shop.id}/totals?all=1&download=xlsx`,
			{ headers: { Cookie } },
		);
		expect((await readList(await answer.arrayBuffer())).items).toMatchObject([
			{ code: "007", description: "=1+1", costPrice: 80 },
			{ code: "K", description: "Apples", stock: 2500 },
			{ code: "S", description: "<script>", stock: 2000 },
		]);
	});

	test("a file that the app didn't write is in no total, but can be downloaded", async () => {
		await live.upload(shop.device.token, "odd.csv", "<html>");
		expect((await open("/totals?all=1")).text).toContain(
			"Row 1 of odd.csv is not as the app writes it",
		);
		expect((await (await (await open("/files")).follow("odd.csv")).follow("Download")).html).toBe(
			"<html>",
		);
	});

	test("files and lines are paged, with none missed or repeated when more come", async () => {
		const lines = Array.from({ length: 101 }, (_, at) => [`L${at}`, 1]);
		for (let number = 0; number < 52; number++) await send(`f${number}.csv`, lines);
		const first = await open("/files");
		await send("late.csv", []);
		expect([...namesIn(first), ...namesIn(await first.follow("Next page"))]).toEqual(
			Array.from({ length: 52 }, (_, at) => `f${51 - at}.csv`),
		);
		const pages = [await first.follow("f51.csv")];
		while (pages.at(-1).text.includes("Next page"))
			pages.push(await pages.at(-1).follow("Next page"));
		expect(pages.flatMap(({ text }) => text.match(/\bL\d+/g))).toEqual(lines.map(([code]) => code));
	});

	test("days are the browser's, and marking shows in the API", async () => {
		await send("night.csv", []);
		await live.database
			.updateTable("files")
			.set({ receivedAt: Date.parse("2027-01-05T23:30Z") })
			.where("companyId", "=", shop.id)
			.execute();
		office.cookies.set("timeZone", "Europe/Rome");
		const day = await open("/files?from=2027-01-06&until=2027-01-06");
		expect([
			day.text,
			namesIn(await open("/files?until=2027-01-05")),
			namesIn(await open("/files?device=other")),
		]).toEqual([expect.stringContaining("6 Jan 2027, 00:30"), [], []]);
		expect((await day.press("Mark as imported")).text).toContain("Tick the files first");
		await (await day.follow("night.csv")).press("Mark as imported");
		expect([
			await live.get(`GET ${shop.path}/files`, { token: shop.key }),
			namesIn(await open("/files?state=imported")),
		]).toEqual([[], ["night.csv"]]);
	});
});
