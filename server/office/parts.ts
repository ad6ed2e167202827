import { html } from "hono/html";

export type Html = ReturnType<typeof html>;
/** Text is escaped wherever it is put, and what is false or missing is left out. */
export type Content = Html | string | number | false | null | undefined | Content[];

export const PAGE_SIZE = 50;

export const SAVED_FOR_PHONES = "Saved. A phone that is online gets it within a minute.";

const { compare } = new Intl.Collator("en", { numeric: true });

export const byLabel = (a: { label: string }, b: { label: string }): number =>
	compare(a.label, b.label);

export const heading = (words: string): Html => html`<h2>${words}</h2>`;

export const mainLink = (words: string, href: string): Html =>
	html`<a class="main" href="${href}">${words}</a>`;

export const link = (words: Content, href: string): Html => html`<a href="${href}">${words}</a>`;

export const problem = (words: Content): Html => html`<span class="problem">${words}</span>`;

export const small = (words: Content): Content => words && html`<small>${words}</small>`;

export const paragraph = (...words: Content[]): Html => html`<p>${words}</p>`;

export const wordRow = (...words: Content[]): Html => html`<div class="words">${words}</div>`;

export const joined = (...texts: (string | false | null | undefined)[]): string =>
	texts.filter(Boolean).join(" · ");

export function tabs(
	name: string,
	entries: [words: string, href: string, isCurrent: boolean][],
): Html {
	const links = entries.map(([words, href, isCurrent]) =>
		isCurrent ? html`<a href="${href}" aria-current="true">${words}</a>` : link(words, href),
	);
	return html`<nav class="words tabs" aria-label="${name}">${links}</nav>`;
}

/** The `brief` is shown only while it is closed. */
export function disclosure(
	{ title, brief, isOpen }: { title: string; brief?: string; isOpen?: boolean },
	...content: Content[]
): Html {
	return html`<details ${isOpen && "open"}>
		<summary>${title} <span class="muted">${brief}</span></summary>
		${content}
	</details>`;
}

export function facts(values: Record<string, Content>): Html {
	const entries = Object.entries(values).filter(([, value]) => value !== false);
	return html`<dl>
		${entries.map(
			([name, value]) =>
				html`<div>
					<dt>${name}</dt>
					<dd>${value}</dd>
				</div>`,
		)}
	</dl>`;
}

/** On a narrow screen the "lead" stands on a line of its own, and the others wrap below it. */
export type TableColumn<Row> = [
	name: string,
	cell: (row: Row) => Content,
	kind?: "lead" | "number" | "brief" | "tick" | "wide" | "email",
];

export function table<Row>(rows: Row[], columns: TableColumn<Row>[], ifEmpty?: Content): Content {
	if (rows.length === 0) return ifEmpty && paragraph(ifEmpty);
	// prettier-ignore
	const cellsOf = (row: Row): Html[] =>
		columns.map(([name, cell, kind]) => html`<td class="${kind}" data-label="${name}">${cell(row)}</td>`);
	return html`<table>
		<thead>
			<tr>
				${columns.map(([name, , kind]) => html`<th scope="col" class="${kind}">${name}</th>`)}
			</tr>
		</thead>
		<tbody>
			${rows.map(
				(row) =>
					html`<tr>
						${cellsOf(row)}
					</tr>`,
			)}
		</tbody>
	</table>`;
}
