import { truncate } from "@/contract/wording";
import { fieldWord } from "@/core/capture/fields/fields";
import { NOTHING_TYPED } from "@/core/capture/fields/typed";
import { isCardInput } from "@/core/capture/inputs";
import type { Scan } from "@/core/capture/keys/judgeRun";
import { type Key, textOf } from "@/core/capture/keys/key";
import { applyRead } from "./applyRead";
import { clearCard } from "./clearCard";
import type { BurstCandidate } from "./events";
import { leaveBehind } from "./listing";
import { padTarget, pressKeypadKey } from "./pad";
import { enter } from "./saveLine";
import { NOT_TYPING } from "./state";
import { nameOnCard, type Turn } from "./turn";
import { applyEdit, textIn } from "./typing";

function describeTyped(turn: Turn, typed: readonly Key[]): string {
	const { type } = turn.session.rules;
	if (typed.length === 0) return "nothing typed";
	const { edit } = typed[typed.length - 1];
	const name = edit?.name ?? padTarget(turn, type);
	const word = name === "code" || !isCardInput(name) ? name : fieldWord(name, type.id);
	return `${word} ${truncate(edit?.text ?? textOf(typed), 40)}`;
}

function describeScan({ resolution }: Scan): string {
	const code = truncate(resolution.code, 40);
	if (resolution.kind === "refused") return `${code}, which is invalid`;
	const name = resolution.kind === "item" && resolution.matches[0]?.item.description;
	return name ? truncate(name, 40) : code;
}

/** None of the readings is applied. The card is cleared, so that what is typed next lands on no wrong item. */
export function askAboutBurst(turn: Turn, readings: readonly BurstCandidate[]): void {
	const described = readings.map((reading) => ({
		...reading,
		typedWords: describeTyped(turn, reading.typed),
		scanWords: reading.scan ? `a scan of ${describeScan(reading.scan)}` : "no scan",
	}));
	const owner = nameOnCard(turn.card);
	const scan = readings.find((reading) => reading.scan)!.scan!;
	const ways = described.map(({ typedWords, scanWords }) => `${typedWords} and ${scanWords}`);
	clearCard(turn);
	const id = turn.lines.newEntryId();
	const title = describeScan(scan);
	turn.lines.putEntry(id, {
		kind: "uncounted",
		id,
		title,
		why: `Typing for ${owner} and a scan could not be told apart: ${ways.join(", or ")}`,
		typed: NOTHING_TYPED,
		read: { text: scan.text, source: "scanner" },
		isOnCard: true,
	});
	turn.unclearBurst = { entryId: id, owner, readings: described };
	turn.typing = { ...NOT_TYPING, followsRefusal: turn.next === NOTHING_TYPED };
	turn.signals.push("waiting");
	turn.startAction(title);
}

export function abandonBurst(turn: Turn): void {
	if (turn.unclearBurst) leaveBehind(turn, turn.lines.entry(turn.unclearBurst.entryId)!);
	turn.unclearBurst = null;
}

/** Goes back to before the question, and plays the chosen reading. */
export function chooseBurstCandidate(turn: Turn, entryId: number, choice: number): void {
	if (turn.unclearBurst?.entryId !== entryId) return;
	const { typed, scan, typedWords } = turn.unclearBurst.readings[choice];
	for (let step = turn.lastStep!; turn.unclearBurst; step = step.before.lastStep!)
		turn.revert(step);
	for (const key of typed) {
		const { edit, at } = key;
		if (!edit) pressKeypadKey(turn, key);
		else if (isCardInput(edit.name))
			applyEdit(turn, edit.name, edit.text, at, textIn(turn, edit.name, turn.session.rules.type));
	}
	if (scan)
		return applyRead(turn, {
			kind: "read",
			raw: { text: scan.text, source: "scanner" },
			resolution: scan.resolution,
		});
	enter(turn);
	turn.startAction(`${typedWords} for ${nameOnCard(turn.card)}`);
}
