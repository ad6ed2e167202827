import { isDeepStrictEqual } from "node:util";
import { html } from "hono/html";
import type { WeightRule } from "@/contract/settings";
import { companyChangeSchema, updateCompany } from "@/server/accounts/companies";
import { FieldError } from "@/server/errors";
import { ClashError } from "@/server/office/edits";
import {
	actionButton,
	type Form,
	hidden,
	mainButton,
	shortFieldRow,
	type Values,
} from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { type Content, paragraph, SAVED_FOR_PHONES } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import { labelTrial } from "./labelTrial";
import { companyTabs } from "./tabs";

const KINDS = Object.entries({
	"": "No rule",
	weight: "Weight in kg",
	price: "Price",
	count: "Pieces",
});
const NUMBERS = { itemDigits: "Item digits", valueDigits: "Value digits", decimals: "Decimals" };
const KIND_FIELD = /^(weightRules\.\d+\.)valueKind$/;

function valuesOf(rules: WeightRule[]): Values {
	const fields = rules.flatMap((rule, at) =>
		Object.entries(rule).map(([key, value]) => [
			`weightRules.${at}.${key}`,
			[value].flat().join(", "),
		]),
	);
	return { ...Object.fromEntries(fields), was: JSON.stringify(rules) };
}

const rulePaths = (values: Values): string[] =>
	Object.keys(values).flatMap((field) => KIND_FIELD.exec(field)?.[1] ?? []);

/** Reads `21, 22` or `20-29`. */
function prefixesOf(text: string): string[] | undefined {
	const listed = text.replace(/\b(\d{2,3})\s*(?:-|–|to)\s*(\d{2,3})\b/g, (range, from, to) => {
		const numbers = Array.from({ length: to - from + 1 }, (_, at) =>
			String(Number(from) + at).padStart(from.length, "0"),
		);
		return (from.length === to.length && numbers.join(" ")) || range;
	});
	return listed.match(/[^\s,;]+/g) ?? undefined;
}

function typedRule(values: Values, path: string): object {
	const numbers = Object.keys(NUMBERS).flatMap((key) =>
		values[path + key]?.trim() ? [[key, Number(values[path + key])]] : [],
	);
	const prefixes = prefixesOf(values[`${path}prefixes`] ?? "");
	return {
		...(prefixes && { prefixes: [...prefixes] }),
		valueKind: values[`${path}valueKind`],
		...Object.fromEntries(numbers),
	};
}

function typedRules(values: Values): WeightRule[] {
	const paths = rulePaths(values);
	const isUsed = (path: string): boolean => values[`${path}valueKind`] !== "";
	const spare = paths.at(-1);
	if (spare && !isUsed(spare) && Object.keys(typedRule(values, spare)).length > 1)
		throw new FieldError(
			`${spare}valueKind`,
			"Choose what it holds, or empty the rule's other fields",
		);
	// A row that is not used is checked as the plainest rule, so that a fault is named in its own row.
	const weightRules = paths.map((path) =>
		isUsed(path) ? typedRule(values, path) : { valueKind: "weight" },
	);
	return companyChangeSchema
		.parse({ weightRules })
		.weightRules!.filter((_rule, at) => isUsed(paths[at]));
}

function ruleFields(form: Form, at: number): Content {
	const path = `weightRules.${at}.`;
	const fields = shortFieldRow(
		form.select(`${path}valueKind`, "The label holds", KINDS),
		form.input(`${path}prefixes`, "Prefixes", { placeholder: "20-29" }),
		Object.entries(NUMBERS).map(([key, label]) =>
			form.input(path + key, label, {
				inputmode: "numeric",
				placeholder: key === "decimals" ? "kg 3, price 2" : "5",
			}),
		),
	);
	return html`<fieldset>
		<legend>Rule ${at + 1}</legend>
		${fields}
	</fieldset>`;
}

export const scaleRulesPage: Page = {
	path: companyRoute("scale-labels"),
	section: "Company",
	permission: "manageCompany",
	async show(visit) {
		const { weightRules } = visit.company;
		const form = visit.form("save", valuesOf(weightRules));
		const rows = visit.sent ? rulePaths(form.values).length : weightRules.length + 1;
		const tried = form.values.do === "try" && !form.hasProblem("") && typedRules(form.values);
		const content = form.post(
			paragraph(
				"A scale's label has 13 digits: a prefix, the item's number, a value and a check digit. ",
				"With no rule, those that start with 20 to 29 hold five item digits and a weight in grams.",
			),
			hidden("was", form.values.was),
			Array.from({ length: rows }, (_, at) => ruleFields(form, at)),
			form.input("label", "A label to try", {
				inputmode: "numeric",
				hint: "The digits under its barcode",
			}),
			actionButton("Try", "try"),
			tried && [
				await labelTrial(visit, form.values.label ?? "", tried),
				!isDeepStrictEqual(tried, weightRules) && paragraph("These rules are not saved yet."),
			],
			mainButton("Save"),
		);
		return { title: "Scale labels", tabs: companyTabs(visit), content };
	},
	actions: {
		try: async (_visit, values) => void typedRules(values),
		async save({ database, company, caller }, values) {
			const weightRules = typedRules(values);
			// Rules are known only by their place in the list, so two people's changes can't be merged.
			const replace = (before: { weightRules: WeightRule[] }): typeof before => {
				const was = JSON.stringify(before.weightRules);
				if (was === values.was || isDeepStrictEqual(before.weightRules, weightRules))
					return { weightRules };
				const problems = {
					"": "Someone else has just changed these rules. Save again to replace theirs.",
				};
				throw new ClashError({ values: { ...values, was }, problems });
			};
			await updateCompany(database, company.id, replace, caller.email);
			return { notice: SAVED_FOR_PHONES };
		},
	},
};
