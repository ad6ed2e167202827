import { type CardInput, isCardInput } from "@/core/capture/inputs";
import type { InputTexts } from "@/core/capture/inputTexts";
import type { Lookups } from "@/core/capture/lookups";
import type { CaptureEvent } from "@/core/capture/machine/events";
import { latestCauses } from "@/core/capture/machine/history";
import { padTarget } from "@/core/capture/machine/pad";
import type { CaptureRules, CaptureState } from "@/core/capture/machine/state";
import { textIn } from "@/core/capture/machine/typing";
import type { Resolution } from "@/core/capture/resolution";
import type { Clock } from "@/core/ports";
import { judgeRun, type Scan } from "./judgeRun";
import { cardCauseOf, type Key, type KeyRun, textOf } from "./key";
import { settleRun, withoutSettledKeys } from "./settleRun";
import { SpellingHabits } from "./spellingHabits";

const NO_ENTER = "The scanner sent no Enter or Tab after the code";

/** The flow, as it is from within its own queue. */
export interface CardKeysPorts {
	lookups: Lookups;
	inputs: InputTexts;
	clock: Clock;
	rules(): CaptureRules;
	state(): CaptureState;
	apply(event: CaptureEvent): Promise<void>;
	/** A person's Enter. */
	enterIn(name: CardInput): Promise<void>;
}

/** Turns runs of keys into a session's events. */
export class CardKeys {
	private readonly habits = new SpellingHabits();

	constructor(private readonly ports: CardKeysPorts) {}

	/** A scan is a read, unless `onScan` takes it. Tells whether the keys were more than a field's own. */
	async endRun(whole: KeyRun, onScan?: (scanned: Resolution) => void): Promise<boolean> {
		const { lookups, rules, state, clock, apply, enterIn } = this.ports;
		const counts = onScan === undefined;
		const run = whole.keys.some(cardCauseOf)
			? withoutSettledKeys(whole, latestCauses(state()))
			: whole;
		const readings = await judgeRun(run, {
			resolve: (text) => lookups.resolve({ text, source: "scanner" }),
			habits: this.habits,
			scannerPrefix: rules().scannerPrefix,
			hasKeypad: counts,
			now: clock(),
		});
		const typedCode = textIn(state(), "code", rules().type);
		const { takenBack, keypad, unfinished, scan, lot, unclearBurst, isCodeEntered } = settleRun(
			run,
			readings,
			{ typedCode, canAsk: counts },
		);

		const touchedCard = await this.takeBack(takenBack);
		if (counts && keypad.length > 0) await this.typeKeypad(keypad);
		if (counts && unfinished.length > 0) await this.refuseUnfinished(unfinished);
		if (unclearBurst) await apply(unclearBurst);
		else if (lot !== undefined) await apply({ kind: "scannedLot", lot });
		else if (isCodeEntered) await enterIn("code");
		else if (!scan) await this.enterByHand(run);
		else if (onScan) onScan(scan.resolution);
		else await this.read(scan, touchedCard || unfinished.length > 0);
		return takenBack.length + keypad.length > 0;
	}

	async abandonRun(keys: readonly Key[]): Promise<void> {
		await this.takeBack(keys);
		await this.refuseUnfinished(keys);
	}

	async typeKeypad(keys: readonly Key[]): Promise<void> {
		const { lookups, rules, state, apply } = this.ports;
		for (const key of keys) {
			await apply({ kind: "keypadKey", key });
			await lookups.checkQuantity(textIn(state(), "qty", rules().type));
		}
	}

	/** False when none of the keys had reached the card. */
	private async takeBack(keys: readonly Key[]): Promise<boolean> {
		this.ports.inputs.takeBack(keys);
		const causes = keys.flatMap((key) => cardCauseOf(key) ?? []);
		if (causes.length > 0) await this.ports.apply({ kind: "takeBack", causes });
		return causes.length > 0;
	}

	private read({ text, resolution }: Scan, keepsMessages: boolean): Promise<void> {
		return this.ports.apply({
			kind: "read",
			raw: { text, source: "scanner" },
			resolution,
			keepsMessages,
		});
	}

	private refuseUnfinished(keys: readonly Key[]): Promise<void> {
		const text = textOf(keys);
		return this.read({ text, resolution: { kind: "refused", code: text, why: NO_ENTER } }, false);
	}

	private async enterByHand({ name, mayBeNoKey }: KeyRun): Promise<void> {
		const { rules, state, enterIn } = this.ports;
		const endsNumber = name === null && state().typing.isKeypad;
		const target = endsNumber ? padTarget(state(), rules().type) : name;
		if (isCardInput(target) && !mayBeNoKey) await enterIn(target);
	}
}
