import { parseISO } from "date-fns/parseISO";
import { type Day, dayAt, dayOf } from "@/core/days";
import { withPlainNumbers } from "@/core/digits";
import { formatDay } from "@/core/format";

const MONTHS =
	"january february march april may june july august september october november december".split(
		" ",
	);

function monthNumber(part: string): number {
	if (/^\d{1,2}$/.test(part)) return Number(part);
	return part.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(part)) + 1;
}

function dayFrom(year: string, month: string, day: string | null): Day | null {
	if (!/^(19|20|21)?\d\d$/.test(year) || !/^\d{1,2}$/.test(day ?? "1")) return null;
	return dayOf(
		Number(year.padStart(4, "20")),
		monthNumber(month),
		day === null ? "last" : Number(day),
	);
}

/** Dates as a number pad gives them. Where two fit, only one of them is a real date. */
const UNSEPARATED = [/^(\d\d)(\d\d)(\d\d|20\d\d)$/, /^(20\d\d)(\d\d)(\d\d)$/];

/** Reads 2027-03-31, 31/03/2027, 31.3.27, 310327 or 31 Mar 2027, and 03/2027 as that month's last day. */
export function parseExpiry(typed: string, monthFirst: boolean): Day | null {
	const text = withPlainNumbers(typed);
	for (const pattern of UNSEPARATED) {
		const separated = pattern.exec(text.trim())?.slice(1).join(".");
		const day = separated && parseExpiry(separated, monthFirst);
		if (day) return day;
	}
	const parts = text
		.toLowerCase()
		.split(/[\s.,/-]+/)
		.filter((part) => part !== "");
	const [first, second, third] = parts;
	const isYear = (part: string): boolean => /^\d{4}$/.test(part);
	if (parts.length === 2) {
		return isYear(first)
			? dayFrom(first, second, null)
			: isYear(second)
				? dayFrom(second, first, null)
				: null;
	}
	if (parts.length !== 3) return null;
	if (isYear(first)) return dayFrom(first, second, third);
	const startsWithMonth = /^\D/.test(first) || (monthFirst && /^\d/.test(second));
	return startsWithMonth ? dayFrom(third, first, second) : dayFrom(third, second, first);
}

export function formatExpiry(expiry: Day): string {
	return formatDay(parseISO(expiry));
}

export function hasExpired(expiry: Day, now: number): boolean {
	return expiry < dayAt(now);
}
