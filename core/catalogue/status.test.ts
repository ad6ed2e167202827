import { UnreachableError } from "@/core/errors";
import { refreshStatus } from "./status";

const NOW = Date.parse("2027-01-04T12:00:00Z");
const came = (result, at = NOW - 5000) => ({
	outcome: { at, result: { full: false, added: 0, changed: 0, removed: 0, flaws: {}, ...result } },
});
const checked = (error, askedAt = NOW - 1000) => ({ check: { askedAt, error } });
const failed = (error) => ({ outcome: { at: NOW, error } });
const OFFLINE = "warning: Offline – using catalogue from 4 Jan 2027";

test.each([
	["nothing changed", {}, "good: Up to date"],
	["no refresh yet", { outcome: null }, null],
	["the settings have not answered", { check: null }, "warning: Checking the settings"],
	["the last answer is old", checked(null, NOW - 100_000), null],
	[
		"a newer version is announced",
		{ announcedVersion: 8 },
		"warning: A newer catalogue is yet to come",
	],
	["the settings failed", checked(new Error("Busy")), "failure: Settings not refreshed: Busy"],
	["the network has gone since", checked(new UnreachableError()), OFFLINE],
	[
		"both calls found no network",
		{ ...checked(new UnreachableError()), ...failed(new UnreachableError()) },
		OFFLINE,
	],
	[
		"no network and no catalogue",
		{ ...checked(new UnreachableError()), info: null },
		"failure: The server can't be reached",
	],
	["only a page timed out", failed(new UnreachableError("No answer")), "failure: No answer"],
	[
		"only the settings timed out",
		{ ...checked(new UnreachableError("No answer")), ...came({ changed: 2 }, NOW) },
		"failure: 2 changed. Settings not refreshed: No answer",
	],
	[
		"items have flaws",
		came({ added: 3, flaws: { noStock: { count: 2 } } }),
		"warning: 3 added. 2 with no stock figure",
	],
])("when %s", (_name, facts, expected) => {
	const info = { companyId: "acme", version: 7, refreshedAt: NOW, damaged: false };
	const status = refreshStatus({
		info,
		announcedVersion: 7,
		now: NOW,
		...came({}),
		...checked(null),
		...facts,
	});
	expect(status && `${status.kind}: ${status.text}`).toBe(expected);
});
