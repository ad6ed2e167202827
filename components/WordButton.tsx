import type { ReactElement } from "react";
import { AppText } from "./AppText";
import { PressTarget, type PressTargetProps } from "./PressTarget";
import { FIXED_ROW_SCALE, type TextSize, type Tone } from "./theme";

interface WordButtonProps extends PressTargetProps {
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
		<PressTarget {...rest}>
			<AppText
				size={size}
				tone={rest.disabled ? "muted" : tone}
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
				selectable={false}
			>
				{word}
			</AppText>
		</PressTarget>
	);
}
