import type { Page } from "@playwright/test";

/** Sets each stored value whose key starts so. */
export function overwriteValues(page: Page, prefix: string, text: string) {
	return page.evaluate(
		async ([start, value]) => {
			const done = (request) =>
				new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
			const database = await done(indexedDB.open("store-inventory"));
			const values = database.transaction("values", "readwrite").objectStore("values");
			const keys = (await done(values.getAllKeys())).filter((key) => key.startsWith(start));
			for (const key of keys.length > 0 ? keys : [start]) values.put(value, key);
			await new Promise((resolve) => (values.transaction.oncomplete = resolve));
		},
		[prefix, text],
	);
}

/** Gives a way to set the browser's own quota for the app, in bytes, or with none to lift it. */
export async function quotaOf(page: Page) {
	const devtools = await page.context().newCDPSession(page);
	const { origin } = new URL(page.url());
	return (quotaSize?: number) =>
		devtools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize });
}
