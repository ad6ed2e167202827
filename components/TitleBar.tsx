import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { PressTarget } from "./PressTarget";
import { FIXED_ROW_SCALE, TOUCH } from "./theme";

export interface TitleBarProps {
	title: string;
	subtitle?: ReactNode;
	onTitlePress?(): unknown;
	onBack?(): unknown;
	/** In place of the back chevron. */
	leading?: ReactNode;
	action?: ReactNode;
}

export function TitleBar({
	title,
	subtitle,
	onTitlePress,
	onBack,
	leading,
	action,
}: TitleBarProps): ReactElement {
	const heading = (
		<>
			<AppText
				role="heading"
				size="title"
				numberOfLines={1}
				maxFontSizeMultiplier={FIXED_ROW_SCALE}
			>
				{title}
			</AppText>
			{subtitle}
		</>
	);
	return (
		<View style={styles.bar}>
			<View style={styles.side}>
				{onBack ? (
					<IconButton icon="arrow-back-ios-new" size={24} label="Back" onPress={onBack} />
				) : (
					leading
				)}
			</View>
			{onTitlePress ? (
				<PressTarget onPress={onTitlePress} style={styles.middle}>
					{heading}
				</PressTarget>
			) : (
				<View style={styles.middle}>{heading}</View>
			)}
			<View style={styles.side}>{action}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", alignItems: "center", minHeight: TOUCH, paddingHorizontal: 8 },
	side: { width: TOUCH },
	middle: { flex: 1, alignItems: "center" },
});
