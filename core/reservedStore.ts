import { logFailureOf } from "./failures";
import type { KeyValueStore } from "./ports";
import { createSerial } from "./serial";

const RESERVE_KEY = "reserve";
export const RESERVE_LENGTH = 128 * 1024;

/** Random, since a browser compresses what it stores. */
function filler(): string {
	let text = "";
	while (text.length < RESERVE_LENGTH) text += Math.random().toString(36).slice(2);
	return text.slice(0, RESERVE_LENGTH);
}

/**
 * The device's store, with room held back for getting stored work out of a full device. `set` is for
 * new work, and never takes that room.
 */
export class ReservedStore implements KeyValueStore {
	/** In the order in which they have to be written. */
	private readonly unwritten = new Map<string, string>();
	private lacksReserve = false;
	private readonly inTurn = createSerial();

	constructor(
		private readonly device: KeyValueStore,
		private readonly onBacklog?: (hasBacklog: boolean) => void,
	) {}

	/** Some values are only in memory. */
	get hasBacklog(): boolean {
		return this.unwritten.size > 0;
	}

	async get(key: string): Promise<string | null> {
		return this.unwritten.get(key) ?? this.device.get(key);
	}

	async keys(): Promise<readonly string[]> {
		return [...new Set([...this.unwritten.keys(), ...(await this.device.keys())])];
	}

	set(key: string, value: string): Promise<void> {
		if (!this.lacksReserve) return this.device.set(key, value);
		return this.catchUp().then(() => this.device.set(key, value));
	}

	/** Never rejects: it spends the reserve, and failing that keeps the value until there is room. */
	insist(key: string, value: string): Promise<void> {
		return this.inTurn(async () => {
			this.unwritten.delete(key);
			this.unwritten.set(key, value);
			await this.writeBacklog()
				.catch(async () => {
					this.lacksReserve = true;
					await this.device.remove(RESERVE_KEY);
					await this.writeBacklog();
				})
				.catch(logFailureOf("Storing a change"));
			this.onBacklog?.(this.hasBacklog);
		});
	}

	remove(key: string): Promise<void> {
		return this.inTurn(async () => {
			await this.device.remove(key);
			if (this.unwritten.delete(key)) this.onBacklog?.(this.hasBacklog);
		});
	}

	/** At launch. */
	async makeReserve(): Promise<void> {
		if (!(await this.device.keys()).includes(RESERVE_KEY)) this.lacksReserve = true;
		await this.catchUp();
	}

	/** Writes the backlog and then the reserve. Rejects while there is no room for them. */
	catchUp(): Promise<void> {
		return this.inTurn(async () => {
			if (!this.lacksReserve) return;
			await this.writeBacklog();
			this.onBacklog?.(false);
			await this.device.set(RESERVE_KEY, filler());
			this.lacksReserve = false;
		});
	}

	private async writeBacklog(): Promise<void> {
		for (const [key, value] of this.unwritten) {
			await this.device.set(key, value);
			this.unwritten.delete(key);
		}
	}
}
