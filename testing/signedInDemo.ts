import { ApiClient } from "@/api/client";
import { changeDemoSettings } from "@/server/demo/controlSettings";
import { FaultLayer } from "@/server/demo/faults";
import { prepareDemo } from "@/server/demo/prepare";
import { receivedTexts } from "@/server/demo/receivedTexts";
import { createLog } from "@/server/log";
import { startServer } from "@/server/start";

const QR = { v: 1, companyId: "grocer", deviceId: "device-01", token: "demo-device-token" };

/** The demo, in this process and on loopback, with a client that is signed in. */
export async function signedInDemo() {
	const layer = new FaultLayer();
	layer.change({ companyRequired: true });
	const { port, http, database, stop } = await startServer({
		kind: "demo",
		folder: null,
		host: "127.0.0.1",
		port: 0,
		log: createLog(),
		prepare: prepareDemo(undefined, layer),
	});
	const account = { grant: null };
	const api = new ApiClient(`http://127.0.0.1:${port}/api`, {
		grant: () => account.grant,
		onRenewal: async (grant) => void (account.grant = grant),
	});
	account.grant = await api.signIn(QR);
	const demo = {
		server: http,
		database,
		faults: layer.faults,
		account,
		api,
		settings: await api.settings("grocer", 0),
		changeSettings: async (change) => (demo.settings = await changeDemoSettings(database, change)),
		exports: () => receivedTexts(database),
		close: () => stop(0),
	};
	return demo;
}

/** Makes the client's time-outs run out after `ms`, and gives the lengths that it asked for. */
export function shortenTimeouts(ms: number) {
	const asked: number[] = [];
	const { setTimeout: real } = globalThis;
	jest.spyOn(globalThis, "setTimeout").mockImplementation((job, delay, ...rest) => {
		if (delay >= 15_000) asked.push(delay);
		return real(job, delay >= 15_000 ? ms : delay, ...rest);
	});
	return asked;
}
