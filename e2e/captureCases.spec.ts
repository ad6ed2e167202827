import captureCases from "./capture-cases.json";
import fieldCases from "./field-cases.json";
import { ALL_FIELDS, expect, test } from "./support/fixtures";

const COLUMNS = ["code", "qty", "note", "lot", "expiry"];
const BUTTONS = { save: "save-line", total: "line-total" };

const rowOf = (line) => COLUMNS.map((column) => line[column] ?? "");

for (const { items, cases } of [captureCases, fieldCases]) {
	test.describe(() => {
		test.use({ catalogue: { json: () => JSON.stringify(items) } });

		for (const { name, steps, lines, never, weightRules = [] } of cases) {
			test(name, async ({ app, server }) => {
				await server.settings({
					weightRules,
					captureTypes: [{ id: "inventory", fields: ALL_FIELDS, allowUnknown: true }],
				});
				await app.start();
				for (const [[action, value]] of steps.map(Object.entries)) {
					if (action === "scan") await app.scan(value);
					else if (action === "pad") await app.pad(value);
					else if (action === "focus") await app.by(`field-${value}`).click();
					else if (action === "press") await app.by(BUTTONS[value] ?? value).click();
					else await app.by(action === "code" ? "manual-code" : `field-${action}`).fill(value);
				}
				const rows = await app.sendRows(...COLUMNS);
				if (never) expect(rows).not.toEqual(never.map(rowOf));
				else expect(rows).toEqual(lines.map(rowOf));
			});
		}
	});
}
