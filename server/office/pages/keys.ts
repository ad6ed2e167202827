import { html } from "hono/html";
import { createKey, listKeys, newKeySchema, revokeKey } from "@/server/accounts/apiKeys";
import { buttonForm, mainButton } from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { heading, paragraph, table } from "@/server/office/parts";
import { companyRoute } from "@/server/office/paths";
import { companyTabs } from "./tabs";

export const keysPage: Page = {
	path: companyRoute("keys"),
	section: "Company",
	permission: "manageCompany",
	async show(visit) {
		const [keys, more] = visit.pageOf(await listKeys(visit.database, visit.company.id));
		const [form, key] = [visit.form("make"), visit.takeSecret()];
		const content = [
			key &&
				html`<p>Copy it now, since it is shown only once:</p>
					<p><code>${key}</code></p>`,
			paragraph(
				"With a key, your business system uploads the item list and fetches the files at ",
				html`<code>${visit.origin}/api/companies/${visit.company.id}</code>`,
			),
			table(keys, [
				["Key", ({ label }) => label, "lead"],
				["Made", ({ createdAt }) => visit.time.format(createdAt!)],
				["Action", ({ id }) => buttonForm("Revoke", "revoke", { id })],
			]),
			more,
			form.post(
				heading("Make a key"),
				form.input("label", "What it is for", { required: true }),
				mainButton("Make key"),
			),
		];
		return { title: "API keys", tabs: companyTabs(visit), content };
	},
	actions: {
		async make({ database, company, caller }, { label }) {
			const made = await createKey(
				database,
				company.id,
				newKeySchema.parse({ label }),
				caller.email,
			);
			return { notice: `Made the key for ${made.label}.`, secret: made.key };
		},
		async revoke(visit, { id = "" }) {
			const { database, company, caller } = visit;
			const key = (await listKeys(database, company.id)).find((each) => each.id === id);
			if (key)
				visit.confirm(
					`Revoke the key for ${key.label}?`,
					"Whatever uses it is shut out at once, and for good.",
					"Revoke",
				);
			await revokeKey(database, company.id, id, caller.email);
			return { notice: "The key is revoked." };
		},
	},
};
