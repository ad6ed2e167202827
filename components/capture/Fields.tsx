import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { fieldLooks } from "@/components/fieldLooks";
import { IconButton } from "@/components/IconButton";
import type { KeyRouter } from "@/components/scanner/KeyRouter";
import {
	ScannerSafeField,
	type ScannerSafeFieldProps,
} from "@/components/scanner/ScannerSafeField";
import type { CaptureType } from "@/core/account/settings";
import type { InputName } from "@/core/capture/draft";
import type { Capture } from "@/stores/capture";

const WIDTHS: Record<InputName, number> = { qty: 2, code: 4, lot: 3, expiry: 4, note: 3 };

interface FieldsProps {
	capture: Capture;
	type: CaptureType;
	keys: KeyRouter;
	padTarget: InputName;
}

/** The first field shares a row with the typed code, and the others have the next. */
export function Fields({
	capture: { flow, view },
	type,
	keys,
	padTarget,
}: FieldsProps): ReactElement {
	const { texts, errors, qtyHint } = useStore(view);
	const common = (name: InputName): Omit<ScannerSafeFieldProps, "label"> => ({
		keys,
		name,
		value: texts[name],
		isMarked: name === padTarget,
		onEdit: flow.edit.bind(flow),
	});
	const [first, ...others] = fieldLooks(type).map(({ name, ...look }, at) => (
		<ScannerSafeField
			key={name}
			{...look}
			{...common(name)}
			{...(name === "qty" && { placeholder: qtyHint, showSoftInputOnFocus: false })}
			size={at === 0 ? "input" : "body"}
			isInvalid={name in errors}
			style={{ flex: WIDTHS[name] }}
		/>
	));
	const submit = texts.code !== "" && (
		<IconButton
			icon="arrow-forward"
			size={24}
			label="Read this code"
			onPress={() => keys.end("code", Infinity)}
		/>
	);
	return (
		<View style={styles.rows}>
			<View style={styles.row}>
				{first}
				<ScannerSafeField
					{...common("code")}
					label="Type a code"
					size="title"
					enterKeyHint="go"
					trailing={submit}
					style={{ flex: WIDTHS.code }}
				/>
			</View>
			{others.length > 0 && <View style={styles.row}>{others}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	rows: { gap: 2 },
	row: { flexDirection: "row", gap: 12 },
});
