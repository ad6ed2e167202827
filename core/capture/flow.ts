import type { Item } from "@/core/catalogue/item";
import type { RawRead, Source } from "@/core/codes/rawRead";
import { messageOf } from "@/core/errors";
import { createSerial } from "@/core/serial";
import { pickBurst } from "./burst";
import { Desk, type DeskPorts } from "./desk";
import type { Edit, InputName } from "./draft";
import type { Ending } from "./keyStream";
import type { LookUp } from "./match";
import { namesCatalogueItem, type Resolution, resolveRead } from "./resolve";
import type { CaptureView } from "./view";

export interface FlowPorts extends DeskPorts {
	lookUp: LookUp;
	onView(view: CaptureView): void;
}

export const ERASE_KEY = "⌫";

/** One Capture screen. Reads, edits and presses join one queue, and are handled in that order. */
export class CaptureFlow {
	private readonly desk: Desk;
	private readonly inTurn = createSerial();

	constructor(private readonly ports: FlowPorts) {
		this.desk = new Desk(ports);
	}

	view(): CaptureView {
		return this.desk.view();
	}

	/** Lists the reads that were waiting when the app was killed. */
	start(): Promise<void> {
		return this.act(async () => {
			for (const miss of this.ports.sheet.misses().filter(({ waiting }) => waiting)) {
				await this.ports.sheet.recordMiss({ ...miss, waiting: false });
				this.desk.complain(`Not counted: ${miss.what}`);
			}
		});
	}

	read(raw: RawRead): Promise<void> {
		return this.act(async () => this.handle(await this.resolve(raw), raw.source));
	}

	/** A search result counts as a typed read. */
	pick(item: Item): Promise<void> {
		return this.act(() =>
			this.handle({ kind: "item", code: item.code, matches: [{ item, pack: null }] }, "manual"),
		);
	}

	refuse(text: string, why: string): Promise<void> {
		return this.act(() => this.desk.refuse(text, why));
	}

	/** Whether a camera read may count after one frame. */
	async isCatalogueCode(raw: RawRead): Promise<boolean> {
		const resolution = await this.resolve(raw);
		return namesCatalogueItem(resolution) && !resolution.scale && !resolution.gs1;
	}

	edit(name: InputName, text: string): Edit {
		const edit = { name, text };
		this.desk.draft.show(edit);
		this.ports.onView(this.view());
		void this.run(() => this.desk.land(edit));
		return edit;
	}

	pressKey(name: InputName, key: string): Promise<void> {
		return this.run(() => {
			const text = this.desk.draft.texts[name];
			this.desk.land({
				name,
				text: key === ERASE_KEY ? [...text].slice(0, -1).join("") : text + key,
			});
		});
	}

	/** An Enter or Tab, in a field or (null) in the hidden input, and the keys that led up to it. */
	enter(name: InputName | null, ending: Ending | null): Promise<void> {
		if (!name && !ending) return Promise.resolve();
		return this.act(async () => {
			const { draft } = this.desk;
			const burst =
				ending && (await pickBurst(ending, (text) => this.resolve({ text, source: "scanner" })));
			if (name === "code" && (!burst || burst.text === draft.texts.code))
				return this.readTypedCode();
			if (!burst) return this.desk.apply();
			draft.revert(burst.edits);
			const { resolution } = burst;
			const isLot = name === "lot" && resolution.kind !== "details" && resolution.isPlainText;
			await (isLot
				? this.desk.fillFields({ lot: resolution.code })
				: this.handle(resolution, "scanner"));
		});
	}

	saveLine(): Promise<void> {
		return this.act(() =>
			this.desk.draft.texts.code.trim() ? this.readTypedCode() : this.desk.saveLine(),
		);
	}

	choose(item: Item): Promise<void> {
		return this.act(() => this.desk.choose(item.code));
	}

	times(): Promise<void> {
		return this.act(() => this.desk.times());
	}

	undo(): Promise<void> {
		return this.act(() => this.desk.undo());
	}

	/** For going to the background or to Search: the read stays on screen. */
	pause(): Promise<void> {
		return this.run(() => this.desk.apply());
	}

	/** For leaving the screen. */
	leave(): Promise<void> {
		return this.run(() => this.desk.close());
	}

	private async readTypedCode(): Promise<void> {
		const text = this.desk.draft.texts.code;
		this.desk.draft.set({ code: "" });
		await (text.trim()
			? this.handle(await this.resolve({ text, source: "manual" }), "manual")
			: this.desk.apply());
	}

	private resolve(raw: RawRead): Promise<Resolution> {
		const { rules, lookUp, clock } = this.ports;
		return resolveRead(raw, rules(), lookUp, clock()).catch((error) => ({
			kind: "refused",
			code: raw.text,
			why: messageOf(error),
		}));
	}

	private handle(resolution: Resolution, source: Source): Promise<void> {
		const { blocked } = this.ports.rules();
		if (blocked) return this.desk.refuse(resolution.code, blocked);
		if (resolution.kind === "refused") return this.desk.refuse(resolution.code, resolution.why);
		if (resolution.kind === "details") return this.desk.fill(resolution.code, resolution.gs1);
		return this.desk.take(resolution, source);
	}

	/** An action of the operator's, which takes the last one's messages off the screen. */
	private act(job: () => Promise<void>): Promise<void> {
		return this.run(() => {
			this.desk.clearMessages();
			return job();
		});
	}

	private run(job: () => Promise<void> | void): Promise<void> {
		return this.inTurn(async () => {
			try {
				await job();
			} catch (error) {
				this.desk.complain(`Not saved: ${messageOf(error)}`);
			}
			this.ports.onView(this.view());
		});
	}
}
