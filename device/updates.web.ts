import { TAKE_OVER, WORKER_PATH } from "./serviceWorker/protocol";

/** A worker that is busy with a slow request doesn't make way, and the operator can't wait for it. */
const TAKE_OVER_MS = 3000;

/** A private window may have none, and the development server builds none. */
const workers = __DEV__
	? undefined
	: (navigator.serviceWorker as ServiceWorkerContainer | undefined);
const pageSource = workers?.controller;

/** Only for a launch, in the one tab that runs: so no count is under way anywhere. */
export async function runNewestVersion(): Promise<void> {
	if (!workers || !pageSource) return;
	const waiting = (await workers.getRegistration())?.waiting;
	if (waiting) {
		await new Promise((resolve) => {
			workers.addEventListener("controllerchange", resolve);
			setTimeout(resolve, TAKE_OVER_MS);
			waiting.postMessage(TAKE_OVER);
		});
	}
	if (workers.controller !== pageSource) await new Promise(() => location.reload());
}

export async function fetchNewestVersion(): Promise<void> {
	if (!workers || !navigator.onLine) return;
	const registration = await workers.getRegistration();
	await (registration ? registration.update() : workers.register(WORKER_PATH));
}
