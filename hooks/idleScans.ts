import type { Edit, InputName } from "@/core/capture/inputs";
import { judgeRun, type Scan } from "@/core/capture/keys/judgeRun";
import { type KeyRun, runOf } from "@/core/capture/keys/key";
import type { KeyListener } from "@/core/capture/keys/keyStream";
import { settleRun } from "@/core/capture/keys/settleRun";
import { SpellingHabits } from "@/core/capture/keys/spellingHabits";
import { namesCatalogueItem } from "@/core/capture/resolution";
import { createSerial } from "@/core/serial";
import { clock } from "@/device/system";
import { signInWithQr, useAccount } from "@/stores/account";
import { signal } from "@/stores/preferences";
import { readingRules, resolve } from "@/stores/reading";
import { attempt, hideToast, showProblem } from "./attempt";
import { openLookUp } from "./lookUp";

export interface FieldEffects {
	/** Gives the field back the text that it had before this edit. */
	restore(): void;
	onEnter(): unknown;
}

const effectsOf = new WeakMap<Edit, FieldEffects>();
const habits = new SpellingHabits();
const inTurn = createSerial();
let latest: FieldEffects | undefined;

export function noteEdit(name: InputName, text: string, effects: FieldEffects): Edit {
	const edit = { name, text };
	effectsOf.set(edit, (latest = effects));
	return edit;
}

/** Nothing is counted, so nothing sounds as a saved read does. */
async function handleScan({ text, resolution }: Scan): Promise<void> {
	const { grant, isPrepared } = useAccount.getState();
	hideToast();
	if (!grant) return signInWithQr(text);
	if (!isPrepared)
		throw new Error("That scan came before the device was ready, and counts nothing");
	openLookUp(resolution.code);
	signal(namesCatalogueItem(resolution) ? "waiting" : "problem");
	if (resolution.kind === "refused") showProblem(resolution.why);
}

async function endRun(run: KeyRun): Promise<void> {
	const readings = await judgeRun(run, {
		resolve: (text) => resolve({ text, source: "scanner" }),
		habits,
		scannerPrefix: readingRules().scannerPrefix,
		hasKeypad: false,
		now: clock(),
	});
	const { scan, takenBack } = settleRun(run, readings, { typedCode: "", canAsk: false });
	const first = takenBack.find(({ edit }) => edit !== null);
	if (first) effectsOf.get(first.edit!)!.restore();
	if (scan)
		await handleScan(scan).catch((error) => {
			signal("problem");
			throw error;
		});
	else if (run.name !== null && !run.mayBeNoKey) void attempt(() => latest?.onEnter());
}

const onEnd = (run: KeyRun): void => void attempt(() => inTurn(() => endRun(run)));

/** Takes the scans on every screen that has no session. */
export const idleScans: KeyListener = { onEnd, onUnfinished: (keys) => onEnd(runOf(keys)) };
