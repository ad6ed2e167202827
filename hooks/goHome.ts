import { router } from "expo-router";

/** Back to the tab from which the operator came. */
export function goHome(): void {
	if (router.canDismiss()) router.dismissAll();
	else router.replace("/");
}
