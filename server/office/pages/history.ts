import { listHistory } from "@/server/accounts/history";
import type { Page } from "@/server/office/page";
import { PAGE_SIZE, table } from "@/server/office/parts";
import { administrationTabs, HISTORY } from "./tabs";

export const historyPage: Page = {
	path: HISTORY,
	section: "Administration",
	permission: "administrator",
	async show(visit) {
		const found = await listHistory(visit.database, visit.caller, visit.position, PAGE_SIZE + 1);
		const [entries, more] = visit.paged(found, ({ id }) => id);
		const list = table(
			entries,
			[
				["What", ({ what }) => what, "lead"],
				["Company", ({ companyId }) => companyId],
				["Who", ({ author }) => author, "email"],
				["When", ({ madeAt }) => visit.time.format(madeAt), "brief"],
			],
			"Nothing has been changed yet.",
		);
		return { title: "History", tabs: administrationTabs(visit), content: [list, more] };
	},
};
