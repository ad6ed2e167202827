import type { Item } from "@/contract/item";
import type { FieldName, FieldTexts, FieldValue } from "@/core/capture/fields/fields";
import type { CardInput, Edit } from "@/core/capture/inputs";
import type { Scan } from "@/core/capture/keys/judgeRun";
import type { Cause, Key } from "@/core/capture/keys/key";
import type { Resolution } from "@/core/capture/resolution";
import type { RawRead } from "@/core/codes/rawRead";
import type { RecalledLine } from "./state";

/** The operator's answer to a question on the card. */
export type Answer =
	| { kind: "item"; code: string }
	| { kind: "value"; name: FieldName; value: FieldValue }
	/** Whether the item that is offered is the one that was read. */
	| { kind: "offer"; isItem: boolean }
	| { kind: "reading"; entryId: number; choice: number }
	| { kind: "quantityIsCode" }
	| { kind: "pause"; isTwoNumbers: boolean }
	/** Whether what was typed ahead is for the item on the card. */
	| { kind: "ahead"; isForCard: boolean }
	| { kind: "fill"; texts: FieldTexts };

export interface ReadEvent {
	kind: "read";
	raw: RawRead;
	resolution: Resolution;
	/** Set when the read is the typed code: the key that submitted it. */
	submittedBy?: "enter" | "saveLine";
	/** What the same keys have just caused stays on screen. */
	keepsMessages?: boolean;
}

/** One way to split a run of keys. */
export interface BurstCandidate {
	typed: readonly Key[];
	scan: Scan | null;
}

export type CaptureEvent =
	| ReadEvent
	/** Plain text that was scanned into the lot field. */
	| { kind: "scannedLot"; lot: string }
	| { kind: "edit"; edit: Edit & { name: CardInput }; at: number }
	/** These were a scanner's keys. */
	| { kind: "takeBack"; causes: readonly Cause[] }
	| { kind: "unclearBurst"; readings: readonly BurstCandidate[] }
	/** A key that was typed with no field tapped. */
	| { kind: "keypadKey"; key: Key }
	| { kind: "padKey"; key: string; at: number }
	| { kind: "focus"; name: CardInput | null }
	/** No key has come for a moment. */
	| { kind: "idle" }
	| { kind: "enter" }
	| { kind: "saveLine" }
	| { kind: "answer"; cardId: number; answer: Answer }
	| { kind: "recall"; seq: number; purpose: RecalledLine["purpose"]; item: Item | null }
	| { kind: "cancelEdit" }
	| { kind: "delete"; seq: number }
	| { kind: "dismiss"; ids: readonly number[] }
	/** With what the entry's read means now, and the item of its line. */
	| { kind: "putBack"; id: number; resolution: Resolution | null; item: Item | null }
	| { kind: "undo" }
	| { kind: "open" }
	| { kind: "leave" }
	/** The session's last screen has closed. */
	| { kind: "close" };
