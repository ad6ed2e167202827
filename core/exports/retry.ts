import type { ExportFile } from "@/core/sessions/session";

const MINUTE = 60_000;
const DELAYS = [1, 5, 15, 60].map((minutes) => minutes * MINUTE);

export function retryDelay(attempts: number): number {
	return DELAYS[Math.min(Math.max(attempts, 1), DELAYS.length) - 1];
}

/** A retry that is further off than the longest delay was planned by a clock that has since been set back. */
export function isDue({ retryAt }: ExportFile, now: number): boolean {
	return retryAt === null || retryAt <= now || retryAt > now + retryDelay(Infinity);
}
