import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

const folder = path.resolve(process.env.TEST_DATA ?? "../shared/data");

/** Public test data is kept outside the project; checks that need it are skipped without it. */
export const hasTestData = existsSync(path.join(folder, "products.jsonl"));

export const testDataPath = (...names: string[]) => path.join(folder, ...names);

export function realProductsJson(): string {
	return execFileSync(process.execPath, [testDataPath("to-items.mjs")], {
		maxBuffer: 2 ** 27,
		encoding: "utf8",
	});
}
