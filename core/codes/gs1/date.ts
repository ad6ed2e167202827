import { dayOf } from "@/core/days";

/** Reads YYMMDD: the year is within 49 years before and 50 after now, and day 00 ends the month. */
export function readGs1Date(digits: string, now: number): string | null {
	const earliest = new Date(now).getFullYear() - 49;
	const year = earliest + ((Number(digits.slice(0, 2)) - (earliest % 100) + 100) % 100);
	return dayOf(year, Number(digits.slice(2, 4)), Number(digits.slice(4)) || "last");
}
