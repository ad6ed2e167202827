import { Hono } from "hono";
import { html } from "hono/html";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import { z } from "zod";
import { RefusedError } from "@/contract/refusal";
import { hasReseller } from "@/server/accounts/administrators";
import { checkSetUpToken, setUp } from "@/server/accounts/setUp";
import { type Env, readBytes } from "@/server/http";
import { emailSchema, MIN_PASSWORD_LENGTH, passwordSchema } from "@/server/inputs";
import type { Services } from "@/server/services";
import { type Html, officePage } from "./page";

export const SET_UP_PATH = "/office/set-up";

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

type Problems = Partial<Record<keyof z.infer<typeof formSchema>, string[]>>;

function problemText(name: string, problems?: string[]): Html {
	return html`<div id="${name}-problem" class="problem">${problems?.[0]}</div>`;
}

function formPage(email = "", problems: Problems = {}): Html {
	return officePage(
		"Set up this server",
		html`<p>This makes the reseller's account, which may do everything.</p>
			<form method="post">
				<label for="email">Email</label>
				<input
					id="email"
					name="email"
					type="email"
					value="${email}"
					autocomplete="username"
					aria-describedby="email-problem"
					required
				/>
				${problemText("email", problems.email)}
				<label for="password">Password, ${MIN_PASSWORD_LENGTH} characters or more</label>
				<input
					id="password"
					name="password"
					type="password"
					minlength="${MIN_PASSWORD_LENGTH}"
					autocomplete="new-password"
					aria-describedby="password-problem"
					required
				/>
				${problemText("password", problems.password)}
				<button>Set up</button>
			</form>`,
	);
}

const NEXT_STEPS = html`<p>
	Add a company, its devices and its catalogue through the API. <code>docs/server.md</code> has each
	step, under "The first company".
</p>`;

export function setUpRoutes({ database }: Services): Hono<Env> {
	return new Hono<Env>()
		.get("/office", async (call) =>
			call.html(
				(await hasReseller(database))
					? officePage("This server is set up", NEXT_STEPS)
					: officePage(
							"Not set up yet",
							html`<p>Open the link that the server printed at its start.</p>`,
						),
			),
		)
		.on(["GET", "POST"], SET_UP_PATH, async (call) => {
			const token = call.req.query("token") ?? "";
			try {
				await checkSetUpToken(database, token);
				if (call.req.method !== "POST") return call.html(formPage());
				const form = new URLSearchParams(new TextDecoder().decode(await readBytes(call)));
				const { data, error } = formSchema.safeParse(Object.fromEntries(form));
				if (error)
					return call.html(
						formPage(form.get("email") ?? "", z.flattenError(error).fieldErrors),
						400,
					);
				await setUp(database, token, data);
				return call.redirect("/office", 303);
			} catch (error) {
				if (!(error instanceof RefusedError)) throw error;
				const status = error.status as ContentfulStatusCode;
				const isDone = await hasReseller(database);
				const page = isDone
					? officePage("This server is set up", NEXT_STEPS)
					: officePage("Set-up failed", html`<p class="problem">${error.message}</p>`);
				return call.html(page, status);
			}
		});
}
