import { TZDate } from "@date-fns/tz";
import { getCookie } from "hono/cookie";
import type { Call } from "@/server/http";
import { TIME_ZONE_COOKIE } from "./script";

const formatIn = (timeZone: string): Intl.DateTimeFormat =>
	new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeStyle: "short", timeZone });

const UTC_DAY = new Intl.DateTimeFormat("en-GB", { dateStyle: "medium", timeZone: "UTC" });

/** The day that an ISO time names, whatever its zone. */
export const formatDay = (isoTime: string): string =>
	UTC_DAY.format(new Date(isoTime.slice(0, 10)));

/** Times in the browser's zone, or in UTC if it has named none that we know. */
export class LocalTime {
	readonly zone: string;
	private readonly times: Intl.DateTimeFormat;

	constructor(call: Call) {
		try {
			this.times = formatIn(getCookie(call, TIME_ZONE_COOKIE) ?? "UTC");
		} catch {
			this.times = formatIn("UTC");
		}
		this.zone = this.times.resolvedOptions().timeZone;
	}

	format(time: number | string): string {
		return this.times.format(new Date(time));
	}

	startOfDay(isoDay: string, daysLater = 0): number {
		const [year, month, day] = isoDay.split("-").map(Number);
		return new TZDate(year, month - 1, day + daysLater, this.zone).getTime();
	}
}
