import { truncate } from "@/contract/wording";
import type { DraftRules } from "@/core/capture/fields/draft";
import { NOTHING_TYPED, type Typed } from "@/core/capture/fields/typed";
import type { ItemResolution } from "@/core/capture/resolution";
import type { Change } from "@/core/sessions/change";
import { nameOf } from "@/core/sessions/line";
import { PendingLines, type StoredLines } from "./pendingLines";
import {
	type CaptureRules,
	type CaptureState,
	type Card,
	isEditor,
	type Read,
	type UnclearBurst,
	type Signal,
	type Typing,
	type UndoEntry,
} from "./state";

/** What a step is told of the world. */
export interface SessionContext {
	lines: StoredLines;
	rules: CaptureRules;
	now: number;
	/** Knows the catalogue codes that have been typed as a quantity. */
	itemWithCode(text: string): ItemResolution | undefined;
	/** Storage has just refused this event's changes, so no line may change. */
	failure: string | null;
}

export interface Outcome {
	state: CaptureState;
	/** To be stored in one write, before the state is shown or a signal is given. */
	changes: Change[];
	signals: Signal[];
}

/** The working copy on which one step makes the next state. */
export class Turn implements CaptureState {
	card: Card;
	unclearBurst: UnclearBurst | null;
	next: Typed;
	typing: Typing;
	problem: string | null;
	remark: string | null;
	cardCount: number;
	lastStep: UndoEntry | null;
	readonly lines: PendingLines;
	readonly signals: Signal[] = [];
	/** How the step goes into the history; null keeps it out. */
	record: Partial<UndoEntry> | null = {};

	constructor(
		private before: CaptureState,
		readonly session: SessionContext,
	) {
		this.card = before.card;
		this.unclearBurst = before.unclearBurst;
		this.next = before.next;
		this.typing = before.typing;
		this.problem = before.problem;
		this.remark = before.remark;
		this.cardCount = before.cardCount;
		this.lastStep = before.lastStep;
		this.lines = new PendingLines(session.lines);
	}

	/** Makes this step one that Undo stops at. */
	startAction(label: string, isReview = false): void {
		this.record = { startsAction: true, label, isReview };
		if (this.typing.run) this.typing = { ...this.typing, run: null };
	}

	/** Takes back the last step. What this one does from here on follows the step before that. */
	popStep(): UndoEntry {
		const popped = this.lastStep!;
		this.revert(popped);
		this.lines.rebase();
		this.before = popped.before;
		this.lastStep = popped.before.lastStep;
		return popped;
	}

	/** Goes back to how things stood before a step, which stays in the history. The later ones go first. */
	revert({ inverse, before }: UndoEntry): void {
		for (const change of inverse) this.lines.put(change);
		const { card, unclearBurst, next, typing } = before;
		Object.assign(this, { card, unclearBurst, next, typing });
	}

	finish(): Outcome {
		const { changes, inverse } = this.lines.outcome();
		const { card, unclearBurst, next, typing, problem, remark, cardCount, record, signals } = this;
		let { lastStep } = this;
		const label = record && (lastStep || record.startsAction) && (record.label ?? lastStep!.label);
		if (label) {
			const { startsAction = false, cause = null, isReview = lastStep!.isReview } = record;
			lastStep = { before: this.before, inverse, startsAction, label, isReview, cause };
		}
		return {
			state: { card, unclearBurst, next, typing, problem, remark, cardCount, lastStep },
			changes,
			signals,
		};
	}

	/** Sounds the problem, and adds `text` to any that this step has already met. */
	reportProblem(text: string | null): void {
		if (text) this.problem = this.problem ? `${this.problem}\n${text}` : text;
		this.signals.push("problem");
	}

	takeNext(): Typed {
		const { next } = this;
		this.next = NOTHING_TYPED;
		return next;
	}
}

export function nameOfRead({ match, resolution }: Pick<Read, "match" | "resolution">): string {
	return match?.item.description || truncate(resolution.code, 60);
}

export function nameOnCard(card: Card): string {
	if (card.kind === "next") return "the next item";
	return card.kind === "line" ? truncate(nameOf(card.line), 60) : nameOfRead(card.read);
}

type ItemRules = Pick<DraftRules, "unit" | "pack" | "salePrice">;

function itemRules(card: Card): ItemRules {
	if (card.kind === "next") return { unit: null, pack: null, salePrice: null };
	if (card.kind === "line")
		return { unit: card.line.unit, pack: null, salePrice: card.line.salePrice };
	const { assessment, match } = card.read;
	return { unit: assessment.unit, pack: assessment.pack, salePrice: match?.item.salePrice ?? null };
}

export function draftRules(
	{ card, typing }: Pick<CaptureState, "card" | "typing">,
	{ rules, itemWithCode }: SessionContext,
): DraftRules {
	return {
		...itemRules(card),
		typeId: rules.type.id,
		monthFirst: rules.monthFirst,
		pauseAt: typing.pauseAt,
		itemWithCode: card.kind === "next" ? () => undefined : itemWithCode,
		isPrefilled: isEditor(card),
	};
}
