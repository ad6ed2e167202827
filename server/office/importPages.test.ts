import { download } from "@/testing/apiCaller";
import { workbookOf } from "@/testing/itemLists";
import { contentsOf, eventually, liveServer, onEachDatabase } from "@/testing/liveServer";
import { signInToOffice } from "@/testing/officeCaller";

onEachDatabase((engine) => {
	let live, office, shop;
	beforeAll(async () => (office = await signInToOffice((live = await liveServer(engine)))));
	beforeEach(async () => (shop = await live.addCompany()));
	afterAll(() => live.close());

	async function settled(asked) {
		const page = await asked;
		return page.isWorking
			? settled(office.open(page.path))
			: { ...page, press: (...all) => settled(page.press(...all)) };
	}
	const upload = (...all) => settled(office.upload(shop.id, ...all));
	const byKey = (body) => live.get(`POST ${shop.path}/imports`, { token: shop.key, body });
	const items = async () =>
		(await download([live], shop.device.token)).items.map(
			({ code, description, salePrice }) => `${code} ${description} ${salePrice}`,
		);

	test("nothing changes before Publish, a second Publish does nothing, and the file is not kept", async () => {
		const preview = await upload("SKU;Name;Price\nA;Tea;2", "update", "Preisliste März.csv");
		expect([preview.text, await items()]).toEqual([
			expect.stringMatching(/Preisliste März.csv.*Added 1 Changed 0/),
			[],
		]);
		expect((await preview.press("Publish")).text).toContain("Published");
		expect((await preview.press("Publish")).text).toMatch(/out of date.*Published/);
		expect([await items(), (await contentsOf(live.database)).import_parts]).toEqual([
			["A Tea 2.00"],
			[],
		]);
	});

	test("columns and answers are remembered for the next file, also for a program's", async () => {
		const fileWith = (price) => Buffer.from(`Nummer;Waar;Geld\nA;Crème;${price}`, "latin1");
		await expect(byKey(fileWith("1.250"))).rejects.toThrow("Answer with encoding");
		const unmapped = await (
			await upload(fileWith("1.250"))
		).press("Go on", { answer: "windows-1252" });
		expect(unmapped.text).toContain("no code column");
		const question = await unmapped.press("Preview again", {
			"column.0": "code",
			"column.1": "description",
			"column.2": "salePrice",
		});
		await (await question.press("Go on", { answer: "comma" })).press("Publish");
		expect(await items()).toEqual(["A Crème 1250.00"]);
		await byKey(fileWith("1.300"));
		expect(await items()).toEqual(["A Crème 1300.00"]);
		expect((await upload(fileWith("1.400"))).text).toMatch(
			/1300.00 → 1400.00.*As the last file with these columns/,
		);
	});

	test("Publish after a change of columns shows a new preview first", async () => {
		const again = await (
			await upload("SKU;Name;Price;Other\nA;Tea;2;3")
		).press("Publish", { "column.2": "", "column.3": "salePrice" });
		expect([again.text, await items()]).toEqual([expect.stringContaining("Price 3.00"), []]);
		await again.press("Publish");
		expect(await items()).toEqual(["A Tea 3.00"]);
	});

	test("a list without a header, and another sheet, can be chosen", async () => {
		const first = await upload(
			await workbookOf({
				Old: [["SKU"], ["X"]],
				New: [
					["A", "Tea"],
					["B", "Cola"],
				],
			}),
		);
		const headless = await (
			await first.press("Preview again", { sheet: "New" })
		).press("Preview again", { headerRow: "0" });
		await (
			await headless.press("Preview again", { "column.0": "code", "column.1": "description" })
		).press("Publish");
		expect(await items()).toEqual(["A Tea null", "B Cola null"]);
	});

	test("a preview that is no longer true is not published, and many removals need a second yes", async () => {
		const preview = await upload("SKU;Name\nA;Tea", "replace");
		await byKey("SKU;Name\nB;Cola");
		const again = await preview.press("Publish");
		expect(again.text).toMatch(/has changed since the preview.*Removed 1/);
		const question = await again.press("Publish");
		expect(await items()).toEqual(["B Cola null"]);
		await question.press("Remove and publish");
		expect(await items()).toEqual(["A Tea null"]);
	});

	test("going back undoes the last import, once", async () => {
		await byKey("SKU;Name;Price\nA;Tea;2");
		await byKey("SKU;Name;Price\nA;Tea;200\nB;Cola;1");
		const question = await (
			await office.open(`/office/companies/${shop.id}/imports`)
		).press("Go back to the version before");
		expect((await question.press("Go back")).text).toContain("Went back: 1 changed, 1 removed");
		expect((await question.press("Go back")).text).toContain("nothing was undone");
		expect(await items()).toEqual(["A Tea 2.00"]);
	});

	test("an import that takes long shows its progress, and publishes nothing once it is cancelled", async () => {
		const { path } = await upload("SKU\nA");
		let release;
		const held = live.database.exclusively(
			`catalogue ${shop.id}`,
			() => new Promise((resolve) => (release = resolve)),
		);
		await eventually(() => expect(release).toBeDefined());
		const working = await (await office.open(path)).press("Publish");
		expect([working.isWorking, working.html]).toEqual([true, expect.stringContaining("<progress")]);
		expect((await working.press("Cancel this import")).text).toContain("Discarded");
		release();
		await held;
		await byKey("SKU\nB");
		expect(await items()).toEqual(["B  null"]);
	});

	test("an import whose server was killed can be taken up again", async () => {
		const { path } = await upload("SKU\nA");
		await live.database
			.updateTable("imports")
			.set({ state: "working", beatAt: 0 })
			.where("companyId", "=", shop.id)
			.execute();
		const stopped = await settled(office.open(path));
		expect(stopped.text).toContain("The server stopped");
		await (await stopped.press("Preview again")).press("Publish");
		expect(await items()).toEqual(["A  null"]);
	});

	test("a form without a file asks for one", async () => {
		expect((await upload("", "replace", "")).text).toContain("File: Choose a file");
	});
});
