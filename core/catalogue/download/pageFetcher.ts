import { RefusedError } from "@/contract/refusal";
import { handledElsewhere, UnreachableError } from "@/core/errors";
import type { Pause } from "@/core/ports";
import { type Page, PageLimitError, parsePage } from "./page";

/** The phones' HTTP stacks open few connections to one host, and uploads need one too. */
const PAGES_AT_ONCE = 4;
const WAITS_BEFORE_RETRY_MS = [1000, 3000];
const BUSY_STATUSES = [408, 429];

export interface PageRequests {
	ask(number: number): Promise<string>;
	/** Resolves when the page is to be asked for again. */
	waitToRetry(ms: number, cause: unknown): Promise<void>;
	pace: Pause;
}

export const statusOf = (error: unknown): number =>
	error instanceof RefusedError ? error.status : 0;

/** The server has understood the request, and would refuse it again. */
export function isFirmRefusal(error: unknown): boolean {
	const status = statusOf(error);
	return status >= 400 && status < 500 && !BUSY_STATUSES.includes(status);
}

/** Fetches pages ahead of their turn, and tries a failed one again after a growing wait. */
export class PageFetcher {
	private readonly ahead = new Map<number, Promise<string>>();

	constructor(private readonly requests: PageRequests) {}

	fetchAhead(first: number, last: number): void {
		for (let number = first; number <= last && number < first + PAGES_AT_ONCE; number++) {
			if (this.ahead.has(number)) continue;
			const body = this.requests.ask(number);
			// Its failure is handled when its turn comes.
			body.catch(handledElsewhere);
			this.ahead.set(number, body);
		}
	}

	async page(number: number): Promise<Page> {
		const { ask, waitToRetry, pace } = this.requests;
		for (let tries = 0; ; tries++) {
			const body = this.ahead.get(number) ?? ask(number);
			this.ahead.delete(number);
			try {
				const text = await body;
				await pace();
				return parsePage(text, number);
			} catch (error) {
				const isOffline = number === 1 && error instanceof UnreachableError;
				const isFinal = isOffline || error instanceof PageLimitError || isFirmRefusal(error);
				if (isFinal || tries === WAITS_BEFORE_RETRY_MS.length) throw error;
				await waitToRetry(WAITS_BEFORE_RETRY_MS[tries], error);
			}
		}
	}
}
