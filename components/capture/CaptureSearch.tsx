import type { ReactElement } from "react";
import { AppText } from "@/components/AppText";
import { ScannerSafeField } from "@/components/scanner/ScannerSafeField";
import { Screen } from "@/components/Screen";
import { ItemRow } from "@/components/search/ItemRow";
import { SearchPanel } from "@/components/search/SearchPanel";
import { formatNumber } from "@/contract/amounts";
import type { Item } from "@/contract/item";
import { packSearchedFor } from "@/core/capture/searchPick";
import { formatHolding } from "@/core/capture/view/lineText";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

interface CaptureSearchProps {
	screen: SessionScreen;
	onClose(): void;
}

/** For loose goods and torn labels, and for "Did I count this?". */
export function CaptureSearch({ screen, onClose }: CaptureSearchProps): ReactElement {
	useHardwareBack(onClose);
	const { flow, lines } = screen;
	const [query, type] = useView(screen, (view) => [view.texts.search, view.type] as const);

	function renderItem(item: Item): ReactElement {
		const held = formatHolding(lines.index.holding(item.code), type);
		const pack = packSearchedFor(item, query);
		const pick = (): void => {
			void flow.pick(item, query);
			onClose();
		};
		return (
			<ItemRow item={item} onPress={pick}>
				{pack && <AppText>Case of {formatNumber(pack.qty)}</AppText>}
				{held && <AppText tone="saved">In this session: {held}</AppText>}
			</ItemRow>
		);
	}

	return (
		<Screen covers title="Search" onBack={onClose}>
			<SearchPanel
				query={query}
				renderInput={(input) => (
					<ScannerSafeField
						{...input}
						name="search"
						onEdit={(name, text) => flow.edit(name, text)}
					/>
				)}
				renderItem={renderItem}
			/>
		</Screen>
	);
}
