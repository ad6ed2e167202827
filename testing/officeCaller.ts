import { decodeHTML } from "entities/decode";
import { type Api, RESELLER } from "./apiCaller";

const attributeOf = (tag: string, name: string) =>
	decodeHTML(new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1] ?? "");

/** What a browser would send when the button with these words is pressed. */
function fieldsOf(html: string, words: string): Record<string, string> {
	const button = new RegExp(`<button[^>]*>\\s*${words}\\s*</button`);
	const form = html.match(/<form[^]*?<\/form/g)?.find((each) => button.test(each));
	if (!form) throw new Error(`The page has no button "${words}": ${textOf(html)}`);
	const controls = [
		...(form.match(/<input[^>]*>|<select[^]*?<\/select/g) ?? []),
		button.exec(form)![0],
	];
	const pairs = controls.map((tag) => {
		const isSwitch = attributeOf(tag, "type") === "checkbox";
		const chosen = /<option[^>]* selected[^>]*>/.exec(tag)?.[0] ?? tag;
		return isSwitch
			? [tag.includes(" checked") ? attributeOf(tag, "name") : "", "on"]
			: [attributeOf(tag, "name"), attributeOf(chosen, "value")];
	});
	return Object.fromEntries(pairs.filter(([name]) => name));
}

const textOf = (html: string) =>
	decodeHTML(
		html.replace(/^[^]*<main>|<select[^]*?<\/select\s*>|<[^>]*>/g, " ").replace(/\s+/g, " "),
	);

/** Uses the back office as a browser without scripts does. */
export async function signInToOffice(api: Api, login = RESELLER) {
	const cookies = new Map<string, string>();

	async function ask(request: string, body?: string | Buffer, headers = {}) {
		const Cookie = Array.from(cookies, (pair) => pair.join("=")).join("; ");
		const answer = await api.ask(request, {
			body,
			headers: { Cookie, Origin: api.url, ...headers },
		});
		for (const cookie of answer.headers["set-cookie"] ?? [])
			cookies.set(...(cookie.split(/[=;]/) as [string, string]));
		return answer;
	}

	async function open(path: string, body?: string | Buffer, headers?: object): Promise<OfficePage> {
		const answer = await ask(`${body ? "POST" : "GET"} ${path}`, body, headers);
		if (answer.status === 303) return open(answer.headers.location);
		const html: string = answer.data;
		return {
			path,
			html,
			status: answer.status,
			text: textOf(html),
			isWorking: "refresh" in answer.headers,
			press: (words, typed = {}) =>
				open(path, String(new URLSearchParams({ ...fieldsOf(html, words), ...typed }))),
			follow: (words) => open(attributeOf(new RegExp(`<a[^>]*>${words}`).exec(html)![0], "href")),
		};
	}

	async function upload(
		companyId: string,
		content: string | Buffer,
		mode = "update",
		name = "items.csv",
	) {
		const form = new FormData();
		form.append("mode", mode);
		form.append("file", new Blob([content as string]), name);
		const encoded = new Response(form);
		return open(
			`/office/companies/${companyId}/imports`,
			Buffer.from(await encoded.arrayBuffer()),
			{ "Content-Type": encoded.headers.get("Content-Type") },
		);
	}

	await (await open("/office/sign-in")).press("Sign in", login);
	return { cookies, ask, open, upload };
}

export interface OfficePage {
	path: string;
	html: string;
	status: number;
	text: string;
	isWorking: boolean;
	press(words: string, typed?: Record<string, string>): Promise<OfficePage>;
	follow(words: string): Promise<OfficePage>;
}
