import {
	type Administrator,
	administratorChangeSchema,
	changeAdministrator,
	createAdministrator,
	describeRights,
	getAdministrator,
	listAdministrators,
	newAdministratorSchema,
	removeAdministrator,
} from "@/server/accounts/administrators";
import { listCompanies } from "@/server/accounts/companies";
import { saveEdit } from "@/server/office/edits";
import {
	buttonForm,
	fieldRow,
	type Form,
	mainButton,
	NEW_PASSWORD,
	switchGroup,
	ticked,
	ticks,
	type Values,
} from "@/server/office/form";
import { backLink } from "@/server/office/frame";
import type { Page } from "@/server/office/page";
import { type Content, heading, link, table } from "@/server/office/parts";
import type { Visit } from "@/server/office/visit";
import { administrationTabs, ADMINISTRATORS } from "./tabs";

const ROLES = Object.entries({ company: "Their own companies", reseller: "Everything (reseller)" });

const valuesOf = ({ role, companyIds }: Administrator): Values => ({
	role,
	...ticks("company", companyIds),
});

const rightsOf = (values: Values): object => ({
	role: values.role,
	companyIds: ticked("company", values),
});

async function rightsFields({ database }: Visit, form: Form): Promise<Content> {
	const companies = (await listCompanies(database)).map(({ id, name }) =>
		form.toggle(`company.${id}`, name),
	);
	return [
		form.select("role", "May manage", ROLES),
		companies.length > 0 && switchGroup("Their own companies", companies),
	];
}

export const administratorsPage: Page = {
	path: ADMINISTRATORS,
	section: "Administration",
	permission: "reseller",
	async show(visit) {
		const [administrators, more] = visit.pageOf(await listAdministrators(visit.database));
		const form = visit.form("add");
		const content = [
			table(administrators, [
				["Administrator", ({ id, email }) => link(email, `${ADMINISTRATORS}/${id}`), "lead"],
				["Rights", describeRights],
			]),
			more,
			form.post(
				heading("Add an administrator"),
				fieldRow(
					form.input("email", "Email", { type: "email", required: true }),
					form.input("password", "Password", { ...NEW_PASSWORD, required: true }),
				),
				await rightsFields(visit, form),
				mainButton("Add administrator"),
			),
		];
		return { title: "Administrators", tabs: administrationTabs(visit), content };
	},
	actions: {
		async add({ database, caller }, values) {
			const { email, password } = values;
			const given = newAdministratorSchema.parse({ email, password, ...rightsOf(values) });
			await createAdministrator(database, given, caller.email);
			return { notice: `Added ${given.email}. No mail is sent, so tell them their password.` };
		},
	},
};

export const administratorPage: Page = {
	path: `${ADMINISTRATORS}/:id`,
	section: "Administration",
	permission: "reseller",
	async show(visit) {
		const administrator = await getAdministrator(visit.database, visit.param("id"));
		const form = visit.form("save", valuesOf(administrator));
		const content = [
			form.edit(
				await rightsFields(visit, form),
				form.input("password", "New password", NEW_PASSWORD),
				mainButton("Save"),
			),
			heading("If they have left"),
			buttonForm("Remove this administrator", "remove"),
		];
		return {
			title: administrator.email,
			tabs: backLink("Administrators", ADMINISTRATORS),
			content,
		};
	},
	actions: {
		async save(visit, typed) {
			const id = visit.param("id");
			await saveEdit(
				visit.database,
				typed,
				async (queries) => valuesOf(await getAdministrator(queries, id)),
				(queries, values) => {
					const change = administratorChangeSchema.parse({
						...rightsOf(values),
						password: values.password || undefined,
					});
					return changeAdministrator(queries, id, change, visit.caller.email);
				},
			);
			return { to: ADMINISTRATORS, notice: "Saved." };
		},
		async remove(visit) {
			const { id, email } = await getAdministrator(visit.database, visit.param("id"));
			visit.confirm(
				`Remove ${email}?`,
				"They are signed out at once. What they changed stays in the history.",
				"Remove",
			);
			await removeAdministrator(visit.database, id, visit.caller.email);
			return { to: ADMINISTRATORS, notice: `Removed ${email}.` };
		},
	},
};
