import { prepareZXingModule } from "barcode-detector";
import { Asset } from "expo-asset";
import decoderAsset from "zxing-wasm/reader/zxing_reader.wasm";

const decoder = Asset.fromModule(decoderAsset);
// Fetched at launch, so that the first scan works offline too.
prepareZXingModule({ overrides: { locateFile: () => decoder.uri }, fireImmediately: true }).catch(
	() => undefined,
);

let isHeld = false;
const streams: MediaStream[] = [];

function stopStreams(): void {
	for (const stream of streams.splice(0)) stream.getTracks().forEach((track) => track.stop());
}

// expo-camera leaves a stream running when it arrives after the view has gone.
const { mediaDevices } = navigator;
const getUserMedia = mediaDevices?.getUserMedia.bind(mediaDevices);
if (getUserMedia) {
	mediaDevices.getUserMedia = async (constraints) => {
		const stream = await getUserMedia(constraints);
		streams.push(stream);
		if (!isHeld) stopStreams();
		return stream;
	};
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
