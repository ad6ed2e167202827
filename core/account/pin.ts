import { compare } from "bcryptjs";
import { z } from "zod";
import { PIN_PATTERN } from "@/contract/accounts";
import { pluralise } from "@/contract/wording";
import { withPlainDigits } from "@/core/digits";
import type { Clock } from "@/core/ports";
import type { ReservedStore } from "@/core/reservedStore";
import { createSerial } from "@/core/serial";
import { loadStored, wrapStored } from "@/core/stored";

const KEY = "pin";
const MAX_WRONG_TRIES = 5;
const LOCK_MS = 5 * 60_000;

const triesSchema = z.object({ wrong: z.int().min(0), lastAt: z.number() });

type Tries = z.infer<typeof triesSchema>;

export class PinGate {
	private readonly inTurn = createSerial();

	constructor(
		private readonly storage: ReservedStore,
		private readonly clock: Clock,
	) {}

	/** Null while the PIN may be tried. */
	describeLock(): Promise<string | null> {
		return this.inTurn(async () => this.lock(await this.tries()));
	}

	/** Null when the PIN is right; otherwise why Settings stays shut. */
	check(typed: string, hash: string): Promise<string | null> {
		const pin = withPlainDigits(typed).trim();
		return this.inTurn(async () => {
			const before = await this.tries();
			const refusal =
				this.lock(before) ?? (PIN_PATTERN.test(pin) ? null : "The PIN has 4 to 6 digits");
			if (refusal) return refusal;
			// The try is stored first, so that a kill during the comparison wins no extra one.
			const tries = { wrong: before.wrong + 1, lastAt: this.clock() };
			await this.save(tries);
			if (await compare(pin, hash)) return this.save({ ...tries, wrong: 0 }).then(() => null);
			const left = MAX_WRONG_TRIES - tries.wrong;
			return this.lock(tries) ?? `Wrong PIN. ${left} ${left === 1 ? "try" : "tries"} left`;
		});
	}

	private async tries(): Promise<Tries> {
		const now = this.clock();
		const tries = (await loadStored(this.storage, KEY, (value) => triesSchema.parse(value))) ?? {
			wrong: 0,
			lastAt: now,
		};
		if (tries.lastAt > now) {
			// The clock was set back: the lock still lasts five minutes, not until the clock catches up.
			tries.lastAt = now;
			await this.save(tries);
		}
		return tries.wrong >= MAX_WRONG_TRIES && now >= tries.lastAt + LOCK_MS
			? { wrong: 0, lastAt: now }
			: tries;
	}

	private save(tries: Tries): Promise<void> {
		return this.storage.insist(KEY, wrapStored(tries));
	}

	private lock({ wrong, lastAt }: Tries): string | null {
		const minutes = Math.ceil((lastAt + LOCK_MS - this.clock()) / 60_000);
		return wrong >= MAX_WRONG_TRIES ? `PIN locked for ${pluralise(minutes, "minute")}` : null;
	}
}
