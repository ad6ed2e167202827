import type { CaptureType } from "@/core/account/settings";
import type { Source } from "@/core/codes/rawRead";
import { truncate } from "@/core/format";
import { assess, type Assessment, type Doubt, totalOf } from "./assess";
import {
	FIELD_NAMES,
	type FieldErrors,
	type FieldRules,
	type FieldTexts,
	type FieldValues,
	MAX_QTY,
	NO_VALUES,
	parseFields,
	quantityError,
} from "./fields";
import type { Trace } from "./history";
import { formatNumber } from "./line";
import type { Match } from "./match";
import type { Placement, Share } from "./placement";
import type { ItemResolution } from "./resolve";

export interface Verdict {
	/** With the valid fields applied. */
	values: FieldValues;
	errors: FieldErrors;
	doubt: Doubt | undefined;
}

/** The read on screen. */
export class ActiveRead implements Trace {
	placement: Placement | null = null;
	missId: number | null = null;
	values: FieldValues;
	match: Match | null;
	assessment: Assessment;
	private stored: FieldValues | null = null;
	private conflict: Doubt[] = [];

	constructor(
		public resolution: ItemResolution,
		private readonly source: Source,
		readonly at: number,
		type: CaptureType,
	) {
		this.match = resolution.matches.length === 1 ? resolution.matches[0] : null;
		this.assessment = assess(resolution, this.match, type);
		this.values = { ...NO_VALUES, qty: this.assessment.labelledQty };
	}

	get what(): string {
		const code = truncate(this.resolution.code, 60);
		return this.match ? `${this.match.item.description} (${code})` : code;
	}

	reassess(resolution: ItemResolution, match: Match | null, type: CaptureType): void {
		const earlier = this.assessment.labelledQty;
		this.resolution = resolution;
		this.match = match;
		this.assessment = assess(resolution, match, type);
		if (this.assessment.labelledQty !== earlier)
			this.values = { ...this.values, qty: this.assessment.labelledQty };
	}

	/** Notes where the label says something other than what was typed ahead for it. */
	compareWithTyped(typed: Partial<FieldValues>): void {
		const { lot, expiry } = this.resolution.gs1 ?? {};
		const labelled: Partial<FieldValues> = { qty: this.assessment.labelledQty, lot, expiry };
		const name = FIELD_NAMES.find(
			(each) => labelled[each] && (typed[each] ?? labelled[each]) !== labelled[each],
		);
		if (!name) return;
		const said =
			name === "qty" ? `a quantity of ${formatNumber(labelled.qty!)}` : `${name} ${labelled[name]}`;
		this.conflict = [
			{ why: `The label gives ${said}, which is not what you typed`, needs: "saveLine" },
		];
	}

	/** What the read would count with these texts. `confirmed` stands for a press on Save line. */
	judge(texts: FieldTexts, rules: FieldRules, confirmed: boolean): Verdict {
		const { values: typed, errors } = parseFields(texts, rules);
		const { pack, doubts } = this.assessment;
		const total = totalOf(typed.qty ?? null, pack);
		if (total > MAX_QTY) errors.qty = quantityError(total, rules.typeId);
		const qty = (errors.qty ? null : typed.qty) ?? this.values.qty;
		const isSettled = ({ needs }: Doubt): boolean =>
			this.placement !== null ||
			(needs === "saveLine" && confirmed) ||
			(needs === "quantity" && qty !== null);
		const doubt = [...doubts, ...this.conflict].find((each) => !isSettled(each));
		return { values: { ...this.values, ...typed, qty }, errors, doubt };
	}

	isStoredAs(values: FieldValues): boolean {
		return this.stored !== null && FIELD_NAMES.every((name) => this.stored![name] === values[name]);
	}

	storedAs(values: FieldValues): void {
		this.values = this.stored = values;
	}

	share({ qty, lot, expiry, note }: FieldValues): Share {
		const item = this.match?.item;
		return {
			code: item?.code ?? this.resolution.code,
			description: item?.description ?? "",
			unit: this.assessment.unit,
			itemKnown: item !== undefined,
			qty: totalOf(qty, this.assessment.pack),
			note,
			lot,
			expiry,
			scannedAt: this.at,
			source: this.source,
		};
	}
}
