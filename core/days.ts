import { format } from "date-fns/format";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { isExists } from "date-fns/isExists";

/** A calendar day, as YYYY-MM-DD. */
export type Day = string;

export function dayAt(time: number | Date): Day {
	return format(time, "yyyy-MM-dd");
}

/** Null when the calendar has no such day. Months count from 1. */
export function dayOf(year: number, month: number, day: number | "last"): Day | null {
	const date = day === "last" ? getDaysInMonth(new Date(year, month - 1)) : day;
	return isExists(year, month - 1, date) ? dayAt(new Date(year, month - 1, date)) : null;
}
