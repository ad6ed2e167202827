import { appInfoChangeSchema, changeAppInfo, getAppInfo } from "@/server/accounts/settings";
import { saveEdit } from "@/server/office/edits";
import { fieldRow, mainButton } from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { administrationTabs, APP_VERSIONS } from "./tabs";

export const appVersionsPage: Page = {
	path: APP_VERSIONS,
	section: "Administration",
	permission: "reseller",
	async show(visit) {
		const form = visit.form("save", await getAppInfo(visit.database));
		const content = form.edit(
			fieldRow(
				form.input("latestVersion", "Latest version", {
					required: true,
					hint: "An older app says that there is an update.",
				}),
				form.input("minVersion", "Minimum version", {
					required: true,
					hint: "An older app says that it has to be updated.",
				}),
			),
			mainButton("Save"),
		);
		return { title: "App versions", tabs: administrationTabs(visit), content };
	},
	actions: {
		async save({ database, caller }, typed) {
			await saveEdit(database, typed, getAppInfo, (queries, { latestVersion, minVersion }) =>
				changeAppInfo(
					queries,
					appInfoChangeSchema.parse({ latestVersion, minVersion }),
					caller.email,
				),
			);
			return { notice: "Saved." };
		},
	},
};
