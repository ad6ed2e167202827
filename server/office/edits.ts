import { z } from "zod";
import { RefusedError } from "@/contract/refusal";
import { sha256 } from "@/server/accounts/secrets";
import type { Database, Queries } from "@/server/database/database";
import { refuse } from "@/server/errors";
import type { SentForm, Values } from "./form";

/** Stands for a secret among a form's stored values, and changes when the secret does. */
export const secretMark = (field: string, hash: string | null): Values => ({
	[`#${field}`]: sha256(hash ?? "").slice(0, 8),
});

/** The form is shown again with both people's changes, and saving it then is a decision. */
export class ClashError extends RefusedError {
	constructor(readonly form: Omit<SentForm, "labels">) {
		super("Someone else has changed this meanwhile", 409);
	}
}

function shownValues({ was }: Values): Values {
	try {
		return z.record(z.string(), z.string()).parse(JSON.parse(was));
	} catch {
		return refuse(400, "The form is incomplete. Open the page again.");
	}
}

function clashText(isSecret: boolean, theirs: string): string {
	const what = isSecret ? "changed this" : theirs ? `set this to "${theirs}"` : "emptied this";
	return `Someone else has just ${what}. Save again to replace that.`;
}

/** What is stored now, with the fields that this person changed. It refuses where both changed one. */
function merge(typed: Values, stored: Values): Values {
	const shown = shownValues(typed);
	const [values, problems]: Values[] = [{}, {}];
	for (const key of Object.keys({ ...stored, ...shown, ...typed })) {
		const [field, isSecret] = [key.replace(/^#/, ""), key.startsWith("#")];
		const [mine = "", was = "", theirs = ""] = [typed[field], shown[key], stored[key]];
		const isMine = isSecret ? mine !== "" : mine !== was;
		values[key] = isMine && !isSecret ? mine : theirs;
		if (isMine && theirs !== was && theirs !== mine) problems[field] = clashText(isSecret, theirs);
	}
	if (Object.keys(problems).length > 0)
		throw new ClashError({ values: { ...values, was: JSON.stringify(stored) }, problems });
	return values;
}

/** For a form that `Form.edit` drew. `isChanged` takes a field's name, or the start of several. */
export function saveEdit(
	database: Database,
	typed: Values,
	load: (queries: Queries) => Promise<Values>,
	save: (
		queries: Queries,
		values: Values,
		isChanged: (field: string) => boolean,
	) => Promise<unknown>,
): Promise<unknown> {
	return database.exclusively("office edit", async (queries) => {
		const stored = await load(queries);
		const values = merge(typed, stored);
		const changed = Object.keys(values).filter((field) => values[field] !== (stored[field] ?? ""));
		return save(queries, values, (start) => changed.some((field) => field.startsWith(start)));
	});
}
