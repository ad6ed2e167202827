import type { Edit, InputName } from "@/core/capture/inputs";
import { judgeRun, type Scan } from "@/core/capture/keys/judgeRun";
import { type KeyRun, runOf } from "@/core/capture/keys/key";
import type { KeyListener } from "@/core/capture/keys/keyStream";
import { settleRun } from "@/core/capture/keys/settleRun";
import { SpellingHabits } from "@/core/capture/keys/spellingHabits";
import { namesCatalogueItem, NOT_IN_CATALOGUE } from "@/core/capture/resolution";
import { createSerial } from "@/core/serial";
import { clock } from "@/device/system";
import { signInWithQr, useAccount } from "@/stores/account";
import { signal } from "@/stores/preferences";
import { readingRules, resolve } from "@/stores/reading";
import { attempt, hideToast } from "./attempt";
import { openLookUp } from "./lookUp";

const restorers = new WeakMap<Edit, () => void>();
const habits = new SpellingHabits();
const inTurn = createSerial();
let enterInField: () => unknown = () => undefined;

/** `restore` gives the field back the text that it had before this edit. */
export function noteEdit(name: InputName, text: string, restore: () => void): Edit {
	const edit = { name, text };
	restorers.set(edit, restore);
	return edit;
}

/** For the field that takes the focus: what a person's Enter in it does. */
export function noteField(onEnter: () => unknown): void {
	enterInField = onEnter;
}

/** Nothing is counted, so nothing sounds as a saved read does. */
async function handleScan({ text, resolution }: Scan): Promise<void> {
	const { grant, isPrepared } = useAccount.getState();
	hideToast();
	if (!grant) return signInWithQr(text);
	if (!isPrepared)
		throw new Error("That scan came before the device was ready, and counts nothing");
	const why = resolution.kind === "refused" ? resolution.why : NOT_IN_CATALOGUE;
	const problem = namesCatalogueItem(resolution) ? null : why;
	openLookUp(resolution.code, problem);
	signal(problem ? "problem" : "waiting");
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
	if (first) restorers.get(first.edit!)!();
	if (scan)
		await handleScan(scan).catch((error) => {
			signal("problem");
			throw error;
		});
	else if (run.name !== null && !run.mayBeNoKey) void attempt(enterInField);
}

const onEnd = (run: KeyRun): void => void attempt(() => inTurn(() => endRun(run)));

/** Takes the scans on every screen that has no session. */
export const idleScans: KeyListener = { onEnd, onUnfinished: (keys) => onEnd(runOf(keys)) };
