import { useMemo, useState } from "react";
import { KeyRouter } from "@/components/scanner/KeyRouter";
import type { CaptureType } from "@/core/account/settings";
import { Draft, type Edit, type InputName } from "@/core/capture/draft";
import { FIELD_NAMES, type FieldErrors, type FieldTexts } from "@/core/capture/fields";
import type { Line, Miss, Totals } from "@/core/capture/line";
import { editableFields, editedLine, textsOf } from "@/core/capture/lineEdit";
import type { Sheet } from "@/core/capture/sheet";
import type { Session } from "@/core/sessions/session";
import { monthFirst } from "@/device/system";
import { useAccount } from "@/stores/account";
import { refuseReadInSummary, saveLine, useSessionsRevision } from "@/stores/sessions";
import { showProblem } from "./attempt";

export interface LineEditing {
	line: Line;
	type: Pick<CaptureType, "id" | "fields">;
	texts: FieldTexts;
	errors: FieldErrors;
	isChanged: boolean;
	edit(name: InputName, text: string): Edit;
	save(): Promise<void>;
	close(): void;
}

interface Summary {
	/** The "not counted" list, and then the lines. */
	rows: (Miss | Line)[];
	totals: Totals;
	keys: KeyRouter;
	editing: LineEditing | null;
	startEditing(line: Line): void;
}

export function useSummary({ typeId }: Session, sheet: Sheet): Summary {
	const revision = useSessionsRevision();
	const contents = useMemo(
		() => ({ revision, rows: [...sheet.misses(), ...sheet.lines()], totals: sheet.totals() }),
		[sheet, revision],
	);
	const configured = useAccount(({ settings }) =>
		settings?.captureTypes.find(({ id }) => id === typeId),
	);
	const [draft] = useState(() => new Draft());
	const [texts, setTexts] = useState(draft.texts);
	const [errors, setErrors] = useState<FieldErrors>({});
	const [line, setLine] = useState<Line | null>(null);
	const [keys] = useState(() => {
		const refuse = (text: string): void => {
			void refuseReadInSummary(sheet, text);
			showProblem("Not counted: go back from Summary to scan");
		};
		return new KeyRouter({
			onUnfinished: refuse,
			onEnd(_name, ending) {
				if (!ending?.isSure) return;
				draft.revert(ending.bursts[0].edits);
				setTexts(draft.texts);
				refuse(ending.bursts[0].text);
			},
		});
	});

	function startEditing(chosen: Line): void {
		draft.set(textsOf(chosen));
		setTexts(draft.texts);
		setErrors({});
		setLine(chosen);
	}

	function close(): void {
		setLine(null);
		keys.focusScanner();
	}

	const editing: LineEditing | null = line && {
		line,
		type: { id: typeId, fields: editableFields(line, configured) },
		texts,
		errors,
		isChanged: FIELD_NAMES.some((name) => texts[name] !== textsOf(line)[name]),
		close,
		edit(name, text) {
			const edit = { name, text };
			draft.land(edit);
			setTexts(draft.texts);
			return edit;
		},
		async save() {
			const outcome = editedLine(line, texts, { typeId, monthFirst });
			if ("errors" in outcome) return setErrors(outcome.errors);
			await saveLine(sheet, outcome.line);
			close();
		},
	};
	return { ...contents, keys, editing, startEditing };
}
