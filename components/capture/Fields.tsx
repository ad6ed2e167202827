import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CardField } from "@/components/fields/CardField";
import { IconButton } from "@/components/IconButton";
import type { CardInput } from "@/core/capture/inputs";
import { type SessionScreen, useView } from "@/hooks/useSessionScreen";

const WIDTHS: Record<CardInput, number> = { qty: 7, code: 9, lot: 8, expiry: 9, note: 6 };

interface FieldsProps {
	screen: SessionScreen;
}

/** The job's own number shares a row with the typed code, and the other fields have the next. */
export function Fields({ screen }: FieldsProps): ReactElement {
	const names = useView(screen, ({ fields }) => fields);
	const hasCode = useView(screen, ({ texts }) => texts.code !== "");
	const [first, ...others] = names.map((name, at) => (
		<CardField
			key={name}
			screen={screen}
			name={name}
			hasPad
			size={at === 0 ? "input" : "body"}
			style={{ flex: WIDTHS[name] }}
		/>
	));
	const submit = hasCode && (
		<IconButton
			icon="arrow-forward"
			size={24}
			label="Read this code"
			onPress={() => screen.press(() => screen.flow.enter("code"))}
		/>
	);
	return (
		<View style={styles.rows}>
			<View style={styles.row}>
				{first}
				<CardField
					screen={screen}
					name="code"
					hasPad
					size="body"
					trailing={submit}
					style={{ flex: WIDTHS.code }}
				/>
			</View>
			{others.length > 0 && <View style={styles.row}>{others}</View>}
		</View>
	);
}

const styles = StyleSheet.create({
	rows: { gap: 2, paddingTop: 4 },
	row: { flexDirection: "row", alignItems: "flex-end", gap: 12 },
});
