/** Not NetInfo, which in Chromium waits for a change of `navigator.connection` that not every build sends. */
export function onConnectionChange(listener: (isConnected: boolean) => void): () => void {
	const report = (): void => listener(navigator.onLine);
	const stop = new AbortController();
	for (const name of ["online", "offline"]) addEventListener(name, report, { signal: stop.signal });
	report();
	return () => stop.abort();
}
