import { createCompany, listCompanies, newCompanySchema } from "@/server/accounts/companies";
import { isReseller } from "@/server/accounts/permissions";
import { FieldError } from "@/server/errors";
import { fieldRow, mainButton } from "@/server/office/form";
import { freeId } from "@/server/office/ids";
import type { Page } from "@/server/office/page";
import { type Content, heading, link, paragraph, table } from "@/server/office/parts";
import { ADMINISTRATION, companyPath, OFFICE } from "@/server/office/paths";
import type { Visit } from "@/server/office/visit";
import { administrationTabs } from "./tabs";

export const startPage: Page = {
	path: OFFICE,
	section: "Company",
	permission: "administrator",
	show: async ({ call, shownCompany }) =>
		call.redirect(shownCompany ? companyPath(shownCompany.id) : ADMINISTRATION, 303),
};

function addForm(visit: Visit): Content {
	const form = visit.form("add");
	return form.post(
		heading("Add a company"),
		paragraph("Each shop with its own stock and prices is a company."),
		fieldRow(
			form.input("name", "Name", { required: true }),
			form.input("id", "Id", {
				hint: "It names the company's folder for good. If empty, it is made from the name.",
			}),
		),
		mainButton("Add company"),
	);
}

export const companiesPage: Page = {
	path: ADMINISTRATION,
	section: "Administration",
	permission: "administrator",
	async show(visit) {
		const [companies, more] = visit.pageOf(await listCompanies(visit.database, visit.caller));
		const mayAdd = isReseller(visit.caller);
		const list = table(
			companies,
			[
				["Company", ({ id, name }) => link(name, companyPath(id)), "lead"],
				["Id", ({ id }) => id],
			],
			!mayAdd && "You have no company yet. Ask your reseller for one.",
		);
		return {
			title: "Companies",
			tabs: administrationTabs(visit),
			content: [list, more, mayAdd && addForm(visit)],
		};
	},
	actions: {
		async add(visit, { name = "", id = "" }) {
			const { database } = visit;
			const by = visit.asReseller();
			const given = newCompanySchema.parse({
				name,
				id: id.trim() || (await freeId(database, "companies", name, "company")),
			});
			if ((await listCompanies(database)).some((other) => other.name === given.name))
				throw new FieldError("name", "There is a company of that name already", 409);
			await createCompany(database, given, by);
			return { to: companyPath(given.id), notice: `Added ${given.name}.` };
		},
	},
};
