import { format } from "date-fns/format";

export function formatDay(time: number | Date): string {
	return format(time, "d MMM yyyy");
}

export function formatMoment(time: number): string {
	return format(time, "d MMM yyyy, HH:mm");
}
