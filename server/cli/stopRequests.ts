const PARENT_CHECK_MS = 100;
const NPM_SCRIPTS = ["start", "serve", "phone"];

/** Calls `stop` once. npm passes on a Ctrl+C that the terminal has sent already, so one may come twice. */
export function onStopRequest(stop: () => void): void {
	let isStopping = false;
	const stopOnce = (): void => {
		if (!isStopping) stop();
		isStopping = true;
	};
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, stopOnce);
	// npm hands a SIGTERM to its shell, which may die without passing it on.
	if (!NPM_SCRIPTS.includes(process.env.npm_lifecycle_event ?? "")) return;
	const parent = process.ppid;
	setInterval(() => process.ppid !== parent && stopOnce(), PARENT_CHECK_MS);
}
