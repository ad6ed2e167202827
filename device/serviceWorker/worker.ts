import { clientsClaim } from "workbox-core";
import {
	addPlugins,
	createHandlerBoundToURL,
	precacheAndRoute,
	type PrecacheEntry,
} from "workbox-precaching";
import { RangeRequestsPlugin } from "workbox-range-requests";
import { NavigationRoute, registerRoute } from "workbox-routing";
import { SERVER_ROOTS } from "@/contract/paths";
import { TAKE_OVER } from "./protocol";

/** The build puts its files here. Nothing else is ever cached. */
declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

// Safari asks for a sound in ranges, and plays none that comes whole.
addPlugins([new RangeRequestsPlugin()]);
precacheAndRoute(APP_FILES);
registerRoute(
	new NavigationRoute(createHandlerBoundToURL("/index.html"), {
		denylist: SERVER_ROOTS.map((root) => new RegExp(`^${root}([/?]|$)`)),
	}),
);
clientsClaim();
addEventListener("message", ({ data }) => data === TAKE_OVER && void skipWaiting());
