import { html, raw } from "hono/html";

export type Html = ReturnType<typeof html>;

/** The build puts the app's font here. */
export const FONT_PATH = "/assets/PublicSans.ttf";

const STYLE = `
	@font-face { font-family: "Public Sans"; src: url(${FONT_PATH}); font-display: swap }
	* { box-sizing: border-box; font: inherit; color: inherit }
	html { font: 16px/1.5 "Public Sans", system-ui, sans-serif; color: #fff; background: #000; color-scheme: dark }
	body { max-width: 36rem; margin: 0 auto; padding: 2rem clamp(24px, 10vw, 37px); overflow-wrap: anywhere }
	h1 { font-size: 30px; line-height: 1.2 }
	label { display: block; margin-top: 2rem; color: #888 }
	input { width: 100%; min-height: 48px; padding: 0; font-size: 24px; background: none; border: 0; border-bottom: 1px solid; border-radius: 0 }
	button { min-height: 48px; margin-top: 2rem; padding: 0; font-size: 30px; background: none; border: 0; cursor: pointer }
	button:active { color: #888 }
	code { font-family: ui-monospace, monospace }
	.problem { color: #ff7062 }`;

export function officePage(title: string, content: Html): Html {
	return html`<!doctype html>
		<html lang="en">
			<meta charset="utf-8" />
			<meta name="viewport" content="width=device-width, initial-scale=1" />
			<title>${title}</title>
			<style>
				${raw(STYLE)}
			</style>
			<main>
				<h1>${title}</h1>
				${content}
			</main>
		</html>`;
}
