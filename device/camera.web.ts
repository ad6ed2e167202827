import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

let isHeld = false;
const streams: MediaStream[] = [];

function stopStreams(): void {
	for (const stream of streams.splice(0)) stream.getTracks().forEach((track) => track.stop());
}

export async function prepareCamera(): Promise<void> {
	// expo-camera leaves a stream running when it arrives after the view has gone.
	const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
	navigator.mediaDevices.getUserMedia = async (constraints) => {
		const stream = await getUserMedia(constraints);
		streams.push(stream);
		if (!isHeld) stopStreams();
		return stream;
	};
	// The decoder is fetched now, so that the first scan works offline too.
	const { uri } = Asset.fromModule(decoderAsset);
	await prepareZXingModule({ overrides: { locateFile: () => uri }, fireImmediately: true });
}

export function holdCamera(): () => void {
	isHeld = true;
	return () => {
		isHeld = false;
		stopStreams();
	};
}

export function openCameraSettings(): Promise<void> {
	return Promise.reject(
		new Error("Allow the camera in this site's settings, beside the address bar"),
	);
}
