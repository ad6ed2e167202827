import { router } from "expo-router";

/** After a reload in a browser there is no screen to go back to. */
export function goHome(): void {
	if (router.canDismiss()) router.dismissAll();
	else router.replace("/");
}
