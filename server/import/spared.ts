import { codeKey } from "@/core/codes/codeKey";
import type { StoredItem } from "@/server/catalogue/storedItem";
import { forEachInTurns } from "@/server/turns";
import { withZeros } from "./matching";
import { readScientific } from "./rows/codes";
import type { Rejection } from "./rows/listing";

/** Tells whether a rejected row may have meant an item, which a replace then keeps. */
export async function sparedBy(rejections: Rejection[]): Promise<(item: StoredItem) => boolean> {
	const [keys, names, rounded, precisions] = [
		new Set<string>(),
		new Set<string>(),
		new Set<number>(),
		new Set<number>(),
	];
	await forEachInTurns(rejections, ({ codes, description }) => {
		if (!codes.some((code) => !code.startsWith("#"))) names.add(description);
		for (const code of codes) {
			for (const part of [code, ...withZeros(code), ...code.split(/[\s,;|/]+/)])
				keys.add(codeKey(part.replace(/^['="]+|"$/g, "")));
			const lost = readScientific(code);
			if (!lost) continue;
			rounded.add(Number(code.replace(",", ".")));
			precisions.add(Math.min(lost.digits.length, 15));
		}
	});
	names.delete("");
	const roundsToOne = (code: string): boolean =>
		[...precisions].some((digits) => rounded.has(Number(Number(code).toPrecision(digits))));
	return ({ code, altCodes, description }) =>
		names.has(description) ||
		[code, ...altCodes].some((each) => keys.has(codeKey(each)) || roundsToOne(each));
}
