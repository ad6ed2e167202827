import { Hono } from "hono";
import { html } from "hono/html";
import { z } from "zod";
import { type Login, loginSchema } from "@/contract/accounts";
import { signInAdministrator, signOutAdministrator } from "@/server/accounts/administratorAccess";
import { hasReseller } from "@/server/accounts/administrators";
import { sha256 } from "@/server/accounts/secrets";
import { checkSetUpToken, setUp } from "@/server/accounts/setUp";
import { noteFailure } from "@/server/failures";
import type { Call, Env } from "@/server/http";
import { emailSchema, passwordSchema } from "@/server/inputs";
import type { Services } from "@/server/services";
import { keepCookie, takeCookie } from "./cookies";
import {
	Form,
	mainButton,
	NEW_PASSWORD,
	problemsOf,
	readValues,
	type SentForm,
	type Values,
} from "./form";
import { backLink, showPage, type View } from "./frame";
import { paragraph } from "./parts";
import { OFFICE, SET_UP_PATH, SIGN_IN_PATH, SIGN_OUT_PATH } from "./paths";

const EMAIL = { type: "email", autocomplete: "username", required: true } as const;

const setUpSchema = z.object({ email: emailSchema, password: passwordSchema });

const setUpView = (form: Form): View => ({
	title: "Set up this server",
	content: form.post(
		paragraph("This makes the reseller's account, which may do everything."),
		form.input("email", "Email", EMAIL),
		form.input("password", "Password", { ...NEW_PASSWORD, required: true }),
		mainButton("Set up"),
	),
});

const signInView = (form: Form): View => ({
	title: "Back office",
	content: form.post(
		form.input("email", "Email", EMAIL),
		form.input("password", "Password", {
			type: "password",
			autocomplete: "current-password",
			required: true,
		}),
		mainButton("Sign in"),
		html`<p class="muted">
			If you have forgotten your password, your reseller can set a new one.
		</p>`,
	),
});

/** Set-up, sign-in and sign-out. */
export function entryRoutes(services: Services): Hono<Env> {
	const { database, addressOf } = services;

	async function enter(
		call: Call,
		view: (form: Form) => View,
		loginOf: (values: Values) => Promise<Login>,
	): Promise<Response> {
		let sent: SentForm | undefined;
		if (call.req.method === "POST") {
			const values = Object.fromEntries(await readValues(call));
			try {
				const { accessToken } = await signInAdministrator(
					database,
					await loginOf(values),
					addressOf(call),
				);
				keepCookie(call, services, "signIn", accessToken);
				const next = call.req.query("next") ?? "";
				return call.redirect(/^\/office(\/[\w-]+)+(\?[!-~]*)?$/.test(next) ? next : OFFICE, 303);
			} catch (error) {
				const { message, status } = noteFailure(services, error, call);
				call.status(status);
				sent = { values, problems: problemsOf(error, message), labels: {} };
			}
		}
		return showPage(call, view(new Form("entry", {}, sent)), {
			sent,
			notice: takeCookie(call, services, "notice"),
		});
	}

	return new Hono<Env>()
		.on(["GET", "POST"], SET_UP_PATH, async (call) => {
			if (await hasReseller(database)) {
				call.status(410);
				return showPage(call, {
					title: "This server is set up",
					content: backLink("Back office", OFFICE),
				});
			}
			const token = call.req.query("token") ?? "";
			await checkSetUpToken(database, token);
			return enter(call, setUpView, async (values) => {
				const login = setUpSchema.parse(values);
				await setUp(database, token, login);
				return login;
			});
		})
		.on(["GET", "POST"], SIGN_IN_PATH, async (call) => {
			if (await hasReseller(database))
				return enter(call, signInView, async (values) => loginSchema.parse(values));
			const content = paragraph("Open the link that the server printed at its start.");
			return showPage(call, { title: "Not set up yet", content });
		})
		.post(SIGN_OUT_PATH, async (call) => {
			await signOutAdministrator(database, {
				tokenHash: sha256(takeCookie(call, services, "signIn") ?? ""),
			});
			return call.redirect(SIGN_IN_PATH, 303);
		});
}
