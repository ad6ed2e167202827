import { test as base, expect } from "@playwright/test";
import { type DemoServer, startDemo } from "@/testing/demoServer";
import { installCamera } from "./camera";
import { Operator } from "./operator";

export { expect };

/** Items of the demo catalogue. */
export const OIL = "8001234567895";
export const PASTA = "8009990000023";
export const PENNE = "8009990000030";
/** Twelve of "Pasta, spaghetti, 500 g". */
export const CASE = "18009990000013";
export const UNKNOWN = "8710000999885";

export const ALL_FIELDS = { qty: true, note: true, lot: true, expiry: true };

interface Fixtures {
	/** Gives the JSON to serve in place of the demo catalogue. */
	catalogue: { json(): string } | null;
	server: DemoServer;
	app: Operator;
}

export const test = base.extend<Fixtures>({
	catalogue: [null, { option: true }],
	async server({ catalogue }, provide) {
		const server = await startDemo(catalogue?.json());
		await provide(server);
		await server.stop();
	},
	/** Every test also checks that the page asked no other host for anything, and threw nothing. */
	async app({ page, server }, provide) {
		const faults: string[] = [];
		page.on("request", (request) => {
			const url = request.url();
			if (/^http/.test(url) && !url.startsWith(server.url)) faults.push(`Asked for ${url}`);
		});
		page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
		await installCamera(page);
		await provide(new Operator(page, server));
		expect(faults).toEqual([]);
	},
});
