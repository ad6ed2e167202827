import { randomInt } from "node:crypto";

/** So that no file can be made whose codes all collide. */
const SEED = randomInt(2 ** 31);

function hashOf(code: string): number {
	let hash = SEED;
	for (let at = 0; at < code.length; at++) {
		hash = Math.imul(hash ^ code.charCodeAt(at), 0x9e3779b1);
		hash ^= hash >>> 15;
	}
	return hash;
}

/** Numbers codes in the order of their coming. A Map reads other keys to find one, which is slow once they outgrow the cache. */
export class CodeIndex {
	readonly codes: string[] = [];
	/** Pairs of a hash and its code's number plus one. */
	private slots = new Int32Array(64);

	/** -1 if it has none. */
	numberOf(code: string): number {
		return this.slots[this.slotOf(hashOf(code), code) + 1] - 1;
	}

	/** Gives its number, new or not. */
	add(code: string): number {
		if (this.codes.length * 4 >= this.slots.length) this.grow();
		const hash = hashOf(code);
		const slot = this.slotOf(hash, code);
		this.slots[slot] = hash;
		return (this.slots[slot + 1] ||= this.codes.push(code)) - 1;
	}

	private slotOf(hash: number, code?: string): number {
		const { slots, codes } = this;
		for (let probe = hash << 1; ; probe += 2) {
			const slot = probe & (slots.length - 1);
			if (slots[slot + 1] === 0 || (slots[slot] === hash && codes[slots[slot + 1] - 1] === code))
				return slot;
		}
	}

	private grow(): void {
		const old = this.slots;
		this.slots = new Int32Array(old.length * 4);
		for (let at = 0; at < old.length; at += 2) {
			if (old[at + 1] === 0) continue;
			const slot = this.slotOf(old[at]);
			this.slots[slot] = old[at];
			this.slots[slot + 1] = old[at + 1];
		}
	}
}
