import type { ReactElement } from "react";
import { Words, type WordsProps } from "./Words";

interface NoticeProps extends WordsProps {
	children: string | null | undefined;
}

/** A message that screen readers announce; nothing when there is none. */
export function Notice({ children, tone = "problem", ...rest }: NoticeProps): ReactElement | null {
	if (!children) return null;
	return (
		<Words role={tone === "problem" ? "alert" : "status"} aria-live="polite" tone={tone} {...rest}>
			{children}
		</Words>
	);
}
