import { FIXED_ROW_SCALE, TEXT_SIZES, TOUCH } from "@/components/theme";

export const GUTTER = 16;
/** The rule, and the gaps around a cell's words. */
export const CELL_FRAME = 7;
const COLUMN_WIDTH = 160;
const MIN_COLUMNS = 2;
/** "Competitor" and a line of Public Sans, in font sizes. */
const LONGEST_WORD = 5.4;
const LINE = 1.2;

interface GridRoom {
	/** Of the window. */
	width: number;
	/** What the header leaves. */
	height: number;
	margin: number;
	fontScale: number;
	count: number;
}

interface GridLayout {
	columns: number;
	cellHeight: number;
	/** With the system's text size in it. */
	fontSize: number;
}

/** All types in view and no word broken, as far as touch targets and readable text allow. */
export function layOutGrid({ width, height, margin, fontScale, count }: GridRoom): GridLayout {
	const columns = Math.max(MIN_COLUMNS, Math.floor(width / COLUMN_WIDTH));
	const rowHeight = Math.floor(height / Math.max(1, Math.ceil(count / columns)));
	const cellHeight = Math.max(TOUCH, Math.min(rowHeight, columns > 3 ? 180 : 104));
	const scale = Math.min(fontScale, FIXED_ROW_SCALE);
	const badge = TEXT_SIZES.label * scale * LINE;
	const byHeight = Math.max(
		(cellHeight - CELL_FRAME - badge) / (2 * LINE),
		TEXT_SIZES.body * scale,
	);
	const byWidth = ((width - 2 * margin + GUTTER) / columns - GUTTER) / LONGEST_WORD;
	const fontSize = Math.floor(Math.min(TEXT_SIZES.input * scale, byHeight, byWidth));
	return { columns, cellHeight, fontSize };
}
