import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { phone } from "./hardware";

const VIEW = { x: 0, y: 0, width: 360, height: 320 };

/** A symbol of 120 by 40 points, whose middle is `x` right of the preview's and `y` below it. */
interface Printed {
	text: string;
	type?: string;
	x?: number;
	y?: number;
}

export const hold = () => fireEvent(screen.getByTestId("scan-hold"), "responderGrant");
export const release = () => fireEvent(screen.getByTestId("scan-hold"), "responderRelease");

/** As expo-camera's Kotlin and Swift sources report it. */
function eventOf({ text, type = "ean13", x = 0, y = 0 }: Printed) {
	const cornerPoints = [
		[-60, -20],
		[60, -20],
		[60, 20],
		[-60, 20],
	].map(([right, down]) => ({ x: VIEW.width / 2 + x + right, y: VIEW.height / 2 + y + down }));
	if (Platform.OS === "android") return { type, data: "null", raw: text, cornerPoints };
	if (type === "code39") return { type: "org.iso.Code39", data: text };
	return { type, data: type === "ean13" ? text.replace(/^0/, "") : text, cornerPoints };
}

/** iOS reports each code of a frame by itself, and Android only the first. */
export async function showFrame(...symbols: Printed[]) {
	if (!phone.camera) return;
	act(() => screen.getByTestId("viewfinder").props.onLayout?.({ nativeEvent: { layout: VIEW } }));
	for (const symbol of Platform.OS === "android" ? symbols.slice(0, 1) : symbols)
		await act(async () => phone.camera?.onBarcodeScanned(eventOf(symbol)));
}

/** One press on a still scene, for long enough that CameraView repeats its events. */
export async function holdOver(...symbols: Printed[]) {
	hold();
	act(phone.camera.onCameraReady);
	for (let frame = 0; frame < 12 && phone.camera; frame++) {
		await showFrame(...symbols);
		await new Promise((resolve) => setTimeout(resolve, 100));
	}
	release();
}
