import type { ReactElement } from "react";
import { Tap, type TapProps } from "./Tap";
import { FIXED_ROW_SCALE, type TextSize, type Tone } from "./theme";
import { Words } from "./Words";

interface WordButtonProps extends TapProps {
	word: string;
	size?: TextSize;
	tone?: Tone;
}

export function WordButton({
	word,
	size = "action",
	tone,
	...rest
}: WordButtonProps): ReactElement {
	return (
		<Tap {...rest}>
			<Words
				size={size}
				tone={rest.disabled ? "muted" : tone}
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
				selectable={false}
			>
				{word}
			</Words>
		</Tap>
	);
}
