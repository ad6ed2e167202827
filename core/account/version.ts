export type VersionStatus = "current" | "outdated" | "blocked";

function isBelow(version: string, other: string): boolean {
	const [mine, theirs] = [version, other].map((text) =>
		(/\d+(\.\d+)*/.exec(text)?.[0] ?? "0").split(".").map(Number),
	);
	for (let at = 0; at < theirs.length; at++) {
		if ((mine[at] ?? 0) !== theirs[at]) return (mine[at] ?? 0) < theirs[at];
	}
	return false;
}

export function versionStatus(
	installed: string,
	info: { latestVersion: string; minVersion: string } | null,
): VersionStatus {
	if (info && isBelow(installed, info.minVersion)) return "blocked";
	return info && isBelow(installed, info.latestVersion) ? "outdated" : "current";
}
