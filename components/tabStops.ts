import { Platform, type ViewProps } from "react-native";

/**
 * For a view that a screen reader stops at, but a scanner's Tab must not: keys that land on it are
 * lost. On Android, `accessible` makes a Tab stop whatever `focusable` says.
 */
export const NO_TAB_STOP: ViewProps = {
	accessible: Platform.OS !== "android",
	screenReaderFocusable: true,
	collapsable: false,
	focusable: false,
	tabIndex: -1,
};
