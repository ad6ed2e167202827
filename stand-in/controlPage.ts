import { toSVG } from "bwip-js/node";
import escape from "escape-html";
import { hasLicence } from "@/contract/accounts";
import { formatDecimal } from "@/contract/decimal";
import { CAPTURE_TYPE_NAMES } from "@/contract/settings";
import { version as appVersion } from "@/package.json";
import type { Backend } from "./backend";
import { EXPORT_FAULTS, type Faults } from "./controlSchemas";
import { DEMO_ACCOUNT } from "./demo/companies";
import { demoItem } from "./demo/items";

const DEMO_CODES: [label: string, symbology: string, text: string][] = [
	["Piece", "ean13", "8009990000023"],
	["Case of 12", "itf14", "18009990000013"],
	["Scale label, 1.500 kg", "ean13", "2012345015005"],
	["GS1 with lot and expiry", "gs1datamatrix", "(01)08009990000023(17)291231(10)L42"],
	["Invalid check digit", "code128", "8009990000022"],
	["Unknown item", "ean13", "8710000999885"],
];

const STYLE = `
	body { font: 18px/1.5 system-ui, sans-serif; max-width: 62rem; margin: 2rem auto; padding: 0 1.5rem }
	h1, h2 { font-weight: 400 } h2 { margin-top: 2.5rem }
	.codes { display: flex; flex-wrap: wrap; gap: 4rem } figure { margin: 0 } svg { height: 130px; max-width: 100% }
	button { font: inherit; color: #666; background: none; border: 0; padding: .6rem 1.2rem .6rem 0; cursor: pointer }
	button[aria-pressed=true], button:not([aria-pressed]) { color: #000; text-decoration: underline }
	pre { overflow: auto; max-height: 20rem }`;

const SCRIPT = `
	addEventListener("click", async ({ target: { dataset: { method, path, body } } }) => {
		if (!path) return;
		const answer = await fetch("/control/" + path, { method, body, headers: { "Content-Type": "application/json" } });
		if (answer.ok) location.reload();
		else alert((await answer.json()).message);
	});`;

function figure(label: string, bcid: string, text: string, caption: string): string {
	return `<figure>${toSVG({ bcid, text })}<figcaption>${escape(label)}<br><small>${escape(caption)}</small></figcaption></figure>`;
}

function button(label: string, path: string, body: object, isOn?: boolean): string {
	const method = path === "catalogue" ? "POST" : "PATCH";
	const pressed = isOn === undefined ? "" : `aria-pressed="${isOn}"`;
	return `<button ${pressed} data-method="${method}" data-path="${path}" data-body="${escape(JSON.stringify(body))}">${escape(label)}</button>`;
}

function settingSwitches(backend: Backend): Record<string, string[]> {
	const { company, companies, appInfo } = backend;
	const isLicensed = hasLicence(backend.licenceValidUntil, Date.now());
	const inDays = (days: number): string =>
		new Date(Date.now() + days * 24 * 3600_000).toISOString();
	const versions = (label: string, latestVersion: string, minVersion: string): string =>
		button(
			label,
			"settings",
			{ latestVersion, minVersion },
			appInfo.latestVersion === latestVersion && appInfo.minVersion === minVersion,
		);
	return {
		Company: companies.map(({ id, name }) =>
			button(name, "settings", { companyId: id }, id === company.id),
		),
		"Enabled types": company.captureTypes.map((type) => {
			const captureTypes = company.captureTypes.map((each) =>
				each === type ? { ...type, enabled: !type.enabled } : each,
			);
			return button(CAPTURE_TYPE_NAMES[type.id], "settings", { captureTypes }, type.enabled);
		}),
		Licence: [
			button("Valid", "settings", { licenceValidUntil: inDays(365) }, isLicensed),
			button("Expired", "settings", { licenceValidUntil: inDays(-1) }, !isLicensed),
		],
		"App version": [
			versions("Current", appVersion, appVersion),
			versions("Update available", "99.0.0", appVersion),
			versions("Update required", "99.0.0", "99.0.0"),
		],
	};
}

function catalogueSwitches({ company }: Backend): Record<string, string[]> {
	const { items } = company.catalogue.page(0, 1);
	const repriced = items.slice(0, 20).map((item) => ({
		...item,
		salePrice: formatDecimal(100 + (company.catalogue.version % 900), 2),
	}));
	return {
		Catalogue: [
			button("Change 20 prices", "catalogue", { items: repriced }),
			button("Add the unknown item", "catalogue", {
				items: [demoItem("8710000999885", "Stroopwafels 250 g", 249)],
			}),
			button("Remove an item", "catalogue", { removed: items.slice(-1).map((item) => item?.code) }),
		],
	};
}

function faultSwitches({ faults }: Backend): Record<string, string[]> {
	const toggle = <Key extends keyof Faults>(
		label: string,
		key: Key,
		on: Faults[Key],
		off: Faults[Key],
	): string =>
		button(label, "faults", { [key]: faults[key] === on ? off : on }, faults[key] === on);
	return {
		"Upload failures": EXPORT_FAULTS.map((fault) => toggle(fault, "exports", fault, false)),
		"Other failures": [
			toggle("Catalogue page 1 fails", "cataloguePage", 1, null),
			toggle("Catalogue is slow", "catalogueDelayMs", 3000, 0),
			toggle("Settings fail", "settings", true, false),
			toggle("Sign-in hangs", "signInHangs", true, false),
			toggle("Tokens are refused", "expiredTokens", "both", "none"),
		],
	};
}

export function controlPage(backend: Backend): string {
	const { email, password, pin } = DEMO_ACCOUNT;
	const switches = {
		...settingSwitches(backend),
		...catalogueSwitches(backend),
		...faultSwitches(backend),
	};
	const files = backend
		.exports()
		.map(
			({ fileName, companyId, text }) =>
				`<details><summary>${escape(`${companyId}: ${fileName}`)}</summary><pre>${escape(text)}</pre></details>`,
		);
	return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
		<title>Stand-in control</title><style>${STYLE}</style><script>${SCRIPT}</script>
		<h1>Stand-in control</h1>
		<p><a href="/">The app</a> pulls changes every minute, and when it comes to the front.</p>
		${figure("Device QR code", "qrcode", JSON.stringify(backend.deviceQr()), `or ${email}, password ${password}. PIN ${pin}`)}
		<h2>Demo Grocer's barcodes</h2>
		<div class="codes">${DEMO_CODES.map(([label, bcid, text]) => figure(label, bcid, text, text)).join("")}</div>
		${Object.entries(switches)
			.map(([title, buttons]) => `<h2>${title}</h2>${buttons.join("")}`)
			.join("")}
		<h2>Received files</h2>${files.reverse().join("") || "<p>None yet. Reload this page after a Send.</p>"}`;
}
