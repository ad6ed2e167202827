import { execFileSync } from "node:child_process";

export const EXPO_CLI = require.resolve("expo/bin/cli");

/** Runs an Expo command that needs no network. */
export function runExpo(
	args: string[],
	options: { cwd?: string; env?: Record<string, string>; stdio?: "pipe" } = {},
): void {
	const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...options.env };
	// Expo's progress goes to stderr, so that `npm pack` prints only the file's name.
	execFileSync(process.execPath, [EXPO_CLI, ...args], { stdio: ["ignore", 2, 2], ...options, env });
}
