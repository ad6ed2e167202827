import type { FieldName, FieldTexts, FieldValue } from "@/core/capture/fields/fields";
import type { CardInput, Edit } from "@/core/capture/inputs";
import type { Resolution } from "@/core/capture/resolve";
import type { Item } from "@/core/catalogue/item";
import type { RawRead } from "@/core/codes/rawRead";
import type { RecalledLine } from "./state";

/** The operator's answer to a question on the card. */
export type Answer =
	| { kind: "item"; code: string }
	| { kind: "value"; name: FieldName; value: FieldValue }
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
	followsTakeBack?: boolean;
}

export type CaptureEvent =
	| ReadEvent
	/** Plain text that was scanned into the lot field. */
	| { kind: "scannedLot"; lot: string }
	| { kind: "edit"; edit: Edit & { name: CardInput }; at: number }
	/** These edits were a scanner's keys. */
	| { kind: "takeBack"; edits: readonly Edit[] }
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
