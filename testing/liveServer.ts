import { ApiClient } from "@/api/client";
import { Backend } from "@/stand-in/backend";
import { startServer } from "@/stand-in/server";

/** The stand-in, in this process and on loopback, with a client that is signed in. */
export async function liveServer() {
	const backend = new Backend();
	const server = await startServer({ backend, host: "127.0.0.1", port: 0 });
	const url = `http://127.0.0.1:${server.address().port}`;
	const account = { grant: backend.grant() };
	const api = new ApiClient(`${url}/api`, {
		grant: () => account.grant,
		onRenewal: async (grant) => void (account.grant = grant),
	});
	const close = () => {
		server.closeAllConnections();
		server.close();
	};
	return { backend, server, url, account, api, close };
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
