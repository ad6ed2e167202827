import type { ReactElement } from "react";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";

interface BarrierProps {
	message: string | null;
}

/** Covers the whole app, with the reason if there is one. */
export function Barrier({ message }: BarrierProps): ReactElement {
	return (
		<Screen covers title={message ? "Store Inventory" : ""}>
			<Column>
				<Notice size="input" tone="ink">
					{message}
				</Notice>
			</Column>
		</Screen>
	);
}
