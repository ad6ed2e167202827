import type { ReactElement } from "react";
import { useStorage } from "@/stores/storage";
import type { AppTextProps } from "./AppText";
import { Notice } from "./Notice";

export function BacklogNotice({ style }: Pick<AppTextProps, "style">): ReactElement {
	return (
		<Notice testID="backlog" size="label" style={style}>
			{useStorage(({ hasBacklog }) => hasBacklog)
				? "This device has no room for your last changes. Files are still sent. Keep the app open, and free some storage."
				: null}
		</Notice>
	);
}
