import { useIsFocused } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { truncate } from "@/contract/wording";
import { runOf } from "@/core/capture/keys/key";
import { namesCatalogueItem, type Resolution } from "@/core/capture/resolution";
import { findLines } from "@/core/sessions/findLines";
import type { Line } from "@/core/sessions/line";
import type { ListEntry } from "@/core/sessions/listEntry";
import { type Totals, totalsOfLines } from "@/core/sessions/totals";
import type { Capture } from "@/stores/capture";
import { signal } from "@/stores/preferences";
import { itemsWithCode } from "@/stores/reading";
import { useSessionsRevision } from "@/stores/sessions";
import { showRemark } from "./attempt";
import { type SessionScreen, useSessionScreen, useView } from "./useSessionScreen";

/** What a scan in Summary looks for. */
export interface Scanned {
	name: string;
	text: string;
	codes: string[];
}

export interface Summary {
	screen: SessionScreen;
	/** The list to check and all lines, or only the lines that were looked for. */
	rows: (ListEntry | Line)[];
	totals: Totals;
	/** Of the lines that were looked for. */
	found: Totals | null;
	scanned: Scanned | null;
	showAll(): void;
}

const NO_CODES: string[] = [];

/** A scan that names no catalogue item is looked for as text, which finds unknown items and lots. */
function scannedBy(resolution: Resolution): Scanned {
	if (!namesCatalogueItem(resolution)) {
		const text = (resolution.kind === "details" && resolution.gs1.lot) || resolution.code;
		return { name: truncate(text, 60), text, codes: NO_CODES };
	}
	const items = resolution.matches.map(({ item }) => item);
	return { name: items[0].description, text: "", codes: items.map(({ code }) => code) };
}

/** A typed barcode finds its item's lines, though they are kept under another code. */
function useCodesOf(query: string): string[] {
	const [answer, setAnswer] = useState({ query: "", codes: NO_CODES });
	useEffect(() => {
		let isWanted = true;
		itemsWithCode(query)
			.catch(() => [])
			.then(
				(items) =>
					isWanted &&
					items.length > 0 &&
					setAnswer({ query, codes: items.map(({ code }) => code) }),
			);
		return () => void (isWanted = false);
	}, [query]);
	return answer.query === query ? answer.codes : NO_CODES;
}

export function useSummary(capture: Capture): Summary {
	const { flow, lines, view } = capture;
	const [lastScan, setLastScan] = useState<Scanned | null>(null);
	const showAll = (): void => {
		setLastScan(null);
		flow.edit("search", "");
	};
	const screen = useSessionScreen(capture, () => {
		function goToLines(resolution: Resolution): void {
			const scanned = scannedBy(resolution);
			flow.edit("search", "");
			setLastScan(scanned);
			signal(
				findLines(lines.index.all(), scanned.text, scanned.codes).length > 0
					? "waiting"
					: "problem",
			);
			if (view.getState().cardKind === "editor") showRemark("A scan in Summary adds nothing");
		}
		return {
			onEnd: (run) => void flow.endRun(run, goToLines),
			onUnfinished: (keys) => void flow.endRun(runOf(keys), goToLines),
		};
	});
	useEffect(() => {
		flow.edit("search", "");
		return () => void flow.send({ kind: "cancelEdit" });
	}, [flow]);

	const typed = useView(capture, ({ texts }) => texts.search.trim());
	const scanned = typed === "" ? lastScan : null;
	const typedCodes = useCodesOf(typed);
	const { text: query, codes } = scanned ?? { text: typed, codes: typedCodes };
	const isFocused = useIsFocused();
	const revision = useSessionsRevision((latest) => isFocused && latest);
	const all = useMemo(
		() => ({
			revision,
			entries: lines.entries(),
			lines: lines.lines(),
			totals: totalsOfLines(lines.index.all()),
		}),
		[lines, revision],
	);
	const listed = useMemo(() => {
		const matching = findLines(all.lines, query, codes);
		return matching === all.lines
			? { rows: [...all.entries, ...all.lines], found: null }
			: { rows: matching, found: totalsOfLines(matching) };
	}, [all, query, codes]);
	return { screen, ...listed, totals: all.totals, scanned, showAll };
}
