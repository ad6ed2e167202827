import { RefusedError } from "@/contract/refusal";
import { changeOwnPassword, passwordChangeSchema } from "@/server/accounts/administratorAccess";
import { FieldError } from "@/server/errors";
import { mainButton, NEW_PASSWORD } from "@/server/office/form";
import type { Page } from "@/server/office/page";
import { SIGN_IN_PATH } from "@/server/office/paths";
import { administrationTabs, PASSWORD } from "./tabs";

export const passwordPage: Page = {
	path: PASSWORD,
	section: "Administration",
	permission: "administrator",
	async show(visit) {
		const form = visit.form("change");
		const content = form.post(
			form.input("password", "Present password", {
				type: "password",
				autocomplete: "current-password",
				required: true,
			}),
			form.input("newPassword", "New password", { ...NEW_PASSWORD, required: true }),
			mainButton("Change password"),
		);
		return { title: "Your password", tabs: administrationTabs(visit), content };
	},
	actions: {
		async change({ database, caller, services, call }, { password, newPassword }) {
			const change = passwordChangeSchema.parse({ password, newPassword });
			await changeOwnPassword(database, caller, change, services.addressOf(call)).catch((error) => {
				const isWrong = error instanceof RefusedError && error.status === 401;
				throw isWrong ? new FieldError("password", "That is not your password") : error;
			});
			return { to: SIGN_IN_PATH, notice: "Your password is changed. Sign in with the new one." };
		},
	},
};
