import { html } from "hono/html";
import { ZodError } from "zod";
import { FieldError, refuse } from "@/server/errors";
import { type Call, readBytes } from "@/server/http";
import { MIN_PASSWORD_LENGTH } from "@/server/inputs";
import { type Content, type Html, small } from "./parts";

/** A field that is missing is empty, and a switch is "on" or empty. */
export type Values = Record<string, string>;

/** A form as it was sent, to be shown again. */
export interface SentForm {
	values: Values;
	/** By field. The one under "" is the whole form's. */
	problems: Record<string, string>;
	/** The form notes its fields' labels here as it is drawn. */
	labels: Record<string, string>;
}

interface InputOptions {
	hint?: string;
	type?: "text" | "email" | "password" | "date" | "search" | "file";
	inputmode?: "numeric";
	autocomplete?: string;
	placeholder?: string;
	required?: boolean;
}

const MAX_FORM_BYTES = 2 ** 20;

export const NEW_PASSWORD = {
	type: "password",
	autocomplete: "new-password",
	hint: `${MIN_PASSWORD_LENGTH} characters or more`,
} as const;

export const PIN = {
	inputmode: "numeric",
	hint: "4 to 6 digits. It opens Settings on the phone.",
} as const;

/** The values of a group of switches, each named `group.id`. */
export const ticks = (group: string, ids: readonly string[]): Values =>
	Object.fromEntries(ids.map((id) => [`${group}.${id}`, "on"]));

export const ticked = (group: string, values: Values): string[] =>
	Object.keys(values).flatMap((name) =>
		name.startsWith(`${group}.`) && values[name] ? name.slice(group.length + 1) : [],
	);

export const onIf = (isOn: boolean | undefined): string => (isOn ? "on" : "");

export async function readValues(call: Call): Promise<URLSearchParams> {
	const text = new TextDecoder().decode(await readBytes(call, MAX_FORM_BYTES));
	// PostgreSQL would fail on it.
	if (/\0|%00/.test(text)) refuse(400, "The form has a NUL in it");
	return new URLSearchParams(text);
}

/** Fields are named by their path in the service's own schema. */
export function problemsOf(error: unknown, message: string): SentForm["problems"] {
	if (error instanceof FieldError) return { [error.field]: message };
	if (!(error instanceof ZodError)) return { "": message };
	const issues = error.issues.map(({ path, message }) => [
		path.join(".").replace(/\.\d+$/, ""),
		message,
	]);
	return Object.fromEntries([...issues, ...issues.reverse()]);
}

export const hidden = (name: string, value: string | number): Html =>
	html`<input type="hidden" name="${name}" value="${value}" />`;

export const mainButton = (words: string, action?: string): Html =>
	html`<button class="main" ${attributes({ name: action && "do", value: action })}>
		${words}
	</button>`;

/** A button that runs another action than its form's. */
export const actionButton = (words: string, action: string): Html =>
	html`<button name="do" value="${action}">${words}</button>`;

/** A form that is only a button. */
export function buttonForm(
	words: Content,
	action: string,
	values: Record<string, string | number> = {},
): Html {
	const fields = Object.entries({ do: action, ...values }).map(([name, value]) =>
		hidden(name, value),
	);
	return html`<form method="post">${fields}<button>${words}</button></form>`;
}

function attributes(values: Record<string, string | boolean | undefined>): Content {
	// prettier-ignore
	return Object.entries(values).map(([name, value]) => value && html` ${name}="${value === true ? "" : value}"`);
}

/** Draws a form's fields, with what is stored or, after a refusal, with what was typed. */
export class Form {
	readonly values: Values;
	private readonly sent: SentForm | undefined;

	constructor(
		private readonly name: string,
		private readonly stored: Values = {},
		sent?: SentForm,
	) {
		this.sent = sent?.values.form === name ? sent : undefined;
		this.values = this.sent?.values ?? stored;
	}

	hasProblem(prefix: string): boolean {
		return Object.keys(this.sent?.problems ?? {}).some((field) => field.startsWith(prefix));
	}

	input(name: string, label: string, { hint, type = "text", ...options }: InputOptions = {}): Html {
		const value = type === "password" ? "" : this.values[name];
		const all = { type, value, autocomplete: "off", ...options, ...this.control(name, label) };
		return this.field(name, label, html`<input ${attributes(all)} />`, hint);
	}

	select(name: string, label: string, options: string[][], { isBare = false } = {}): Html {
		const list = options.map(
			([value, words]) =>
				html`<option
					value="${value}"
					${attributes({ selected: value === (this.values[name] ?? "") })}
				>
					${words}
				</option>`,
		);
		if (isBare)
			return html`<select name="${name}" aria-label="${label}">
				${list}
			</select>`;
		return this.field(
			name,
			label,
			html`<select ${attributes(this.control(name, label))}>
				${list}
			</select>`,
		);
	}

	toggle(name: string, label: string): Html {
		const all = { checked: Boolean(this.values[name]), ...this.control(name, label) };
		return html`<div>
			<label class="choice"
				><input type="checkbox" class="switch" ${attributes(all)} />${label}</label
			>
			${this.notes(name)}
		</div>`;
	}

	post(...content: Content[]): Html {
		return html`<form method="post">${hidden("form", this.name)}${content}</form>`;
	}

	/** It carries what it showed, so that `saveEdit` can tell its changes from someone else's. */
	edit(...content: Content[]): Html {
		const shown = Object.fromEntries(Object.entries(this.stored).filter(([, value]) => value));
		return this.post(hidden("was", this.sent?.values.was ?? JSON.stringify(shown)), content);
	}

	private control(name: string, label: string): Parameters<typeof attributes>[0] {
		const [id, isAtFault] = [`${this.name}-${name}`, this.sent?.problems[name] !== undefined];
		if (this.sent) this.sent.labels[name] = label;
		return {
			id,
			name,
			"aria-describedby": `${id}-notes`,
			"aria-invalid": isAtFault && "true",
			autofocus: isAtFault,
		};
	}

	private notes(name: string, hint?: string): Html {
		const fault = this.sent?.problems[name];
		return html`<div id="${this.name}-${name}-notes" class="problem">${fault ?? small(hint)}</div>`;
	}

	private field(name: string, label: string, control: Html, hint?: string): Html {
		return html`<div class="field">
			<label for="${this.name}-${name}">${label}</label>${control}${this.notes(name, hint)}
		</div>`;
	}
}

export function searchForm(label: string, wanted: string): Html {
	const field = new Form("search", { q: wanted }).input("q", label, { type: "search" });
	return html`<form role="search">${field}<button>Search</button></form>`;
}

export const fieldRow = (...fields: Content[]): Html => html`<div class="fields">${fields}</div>`;

export const shortFieldRow = (...fields: Content[]): Html =>
	html`<div class="fields short">${fields}</div>`;

export const switchGroup = (name: string, ...switches: Content[]): Html =>
	html`<fieldset>
		<legend>${name}</legend>
		<div class="switches">${switches}</div>
	</fieldset>`;
