import type { ReactElement } from "react";
import { AppText, type AppTextProps } from "./AppText";

interface NoticeProps extends AppTextProps {
	children: string | null | undefined;
}

/** A message that screen readers announce; nothing when there is none. */
export function Notice({ children, tone = "problem", ...rest }: NoticeProps): ReactElement | null {
	if (!children) return null;
	return (
		<AppText
			role={tone === "problem" ? "alert" : "status"}
			aria-live="polite"
			tone={tone}
			{...rest}
		>
			{children}
		</AppText>
	);
}
