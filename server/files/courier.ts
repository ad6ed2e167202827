import { singleFlight } from "@/contract/singleFlight";
import type { Queries } from "@/server/database/database";
import type { Log } from "@/server/log";
import type { Destination } from "./destination";
import { type Claim, claimDue, handOver, makeAllDue, postpone } from "./handOver";

const POLL_MS = 1000;
const FILES_AT_ONCE = 4;

/** Hands files over in the background, whichever server received them. */
export class Courier {
	private readonly timer = setInterval(() => this.wake(), POLL_MS);
	private readonly startRound = singleFlight(() =>
		this.deliverDue().catch((err) => this.log.error({ err }, "Files can't be handed over")),
	);
	private round: Promise<void> | undefined;
	private hasWork = false;
	private isFirstRound = true;
	private isStopped = false;

	constructor(
		private readonly queries: Queries,
		private readonly destination: Destination,
		private readonly log: Log,
	) {
		this.wake();
	}

	wake(): void {
		this.hasWork = true;
		this.round = this.startRound();
	}

	async stop(): Promise<void> {
		this.isStopped = true;
		clearInterval(this.timer);
		await this.round;
	}

	private async deliverDue(): Promise<void> {
		// A start follows a kill or a repair, and either way nothing should wait any longer.
		if (this.isFirstRound) await makeAllDue(this.queries);
		this.isFirstRound = false;
		while (this.hasWork && !this.isStopped) {
			this.hasWork = false;
			const claims = await claimDue(this.queries, FILES_AT_ONCE);
			this.hasWork ||= claims.length > 0;
			await Promise.all(claims.map((claim) => this.deliver(claim)));
		}
	}

	private async deliver(claim: Claim): Promise<void> {
		try {
			await handOver(this.queries, this.destination, claim);
		} catch (err) {
			const { fileId, attempts } = claim;
			this.log.warn({ err, fileId, attempts }, "A file was not handed over, and is tried again");
			await postpone(this.queries, claim);
		}
	}
}
