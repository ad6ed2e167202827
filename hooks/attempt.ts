import Toast from "react-native-toast-message";
import { messageOf } from "@/contract/wording";

export function showRemark(text: string): void {
	Toast.show({ type: "info", text1: text, visibilityTime: 2500 });
}

export function showProblem(text: string): void {
	Toast.show({
		type: "error",
		text1: text.charAt(0).toUpperCase() + text.slice(1),
		visibilityTime: 7000,
	});
}

export function hideToast(): void {
	Toast.hide();
}

/** Runs what the operator asked for, and shows the cause if it fails. */
export async function attempt(action: () => unknown): Promise<void> {
	try {
		await action();
	} catch (error) {
		showProblem(messageOf(error));
	}
}
