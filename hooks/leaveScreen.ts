import { router } from "expo-router";

export function goHome(): void {
	router.dismissTo("/");
}

/** To the tab from which the operator came. */
export function goBackToTab(): void {
	if (router.canDismiss()) router.dismissAll();
	else goHome();
}
