import { createCompany } from "@/server/accounts/companies";
import { contentsOf, createStorage, onEachDatabase } from "@/testing/liveServer";
import { MIGRATIONS } from "./migrate";
import { openForServing } from "./open";

onEachDatabase((engine) => {
	test("a later migration keeps the data, runs once, and applies wholly or not at all", async () => {
		const storage = await createStorage(engine);
		const known = MIGRATIONS.length;
		async function contentsAfter(job = async (_database) => undefined) {
			const { database, close } = await openForServing(storage, "live");
			await job(database);
			return contentsOf(database).finally(close);
		}
		try {
			const before = await contentsAfter((database) =>
				createCompany(database, { id: "shop", name: "Shop" }, "a test"),
			);
			const statements = ["create table later (id integer)", "insert into later values (7)"];
			MIGRATIONS.push(() => [...statements, "drop table nothing_here"]);
			await expect(contentsAfter()).rejects.toThrow("nothing_here");
			MIGRATIONS.pop();
			expect(await contentsAfter()).toEqual(before);

			MIGRATIONS.push(() => statements);
			await contentsAfter();
			expect(await contentsAfter()).toEqual({
				...before,
				installation: [expect.stringContaining(`"schemaVersion":${known + 1}`)],
				later: ['{"id":7}'],
			});
		} finally {
			MIGRATIONS.length = known;
			await storage.remove();
		}
	});
});
