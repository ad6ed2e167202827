import cases from "./capture-cases.json";
import { ALL_FIELDS, expect, test } from "./support/fixtures";

const COLUMNS = ["code", "qty", "note", "lot", "expiry"];

test.use({ catalogue: { json: () => JSON.stringify(cases.items) } });

for (const { name, steps, lines, weightRules = [] } of cases.cases) {
	test(name, async ({ app, server }) => {
		await server.settings({
			weightRules,
			captureTypes: [{ id: "inventory", fields: ALL_FIELDS, allowUnknown: true }],
		});
		await app.start();
		for (const [[action, value]] of steps.map(Object.entries)) {
			if (action === "scan") await app.scan(value);
			else if (action === "focus") await app.by(`field-${value}`).click();
			else if (action === "press") await app.by(value === "save" ? "save-line" : value).click();
			else await app.by(`field-${action}`).fill(value);
		}
		expect(await app.sendRows(...COLUMNS)).toEqual(
			lines.map((line) => COLUMNS.map((column) => line[column] ?? "")),
		);
	});
}
