import { type ReactElement, useEffect, useEffectEvent, useRef } from "react";
import { messageOf } from "@/contract/wording";
import type { CameraCode } from "@/core/codes/cameraCode";
import { logFailureOf } from "@/core/failures";
import { decodeFrame, loadDecoder } from "@/device/cameraDecoder";
import { setTorch, showCamera } from "@/device/cameraStream";
import type { FeedProps } from "./feedProps";

const BETWEEN_FRAMES_MS = 40;

/** expo-camera's web view misplaces a code's corners, and looks only three times a second. */
export function Feed({ types, torch, onReady, onCode, onFailure }: FeedProps): ReactElement {
	const video = useRef<HTMLVideoElement>(null);

	const start = useEffectEvent(onReady);
	const fail = useEffectEvent(onFailure);
	const decode = useEffectEvent((element: HTMLVideoElement) => decodeFrame(element, types));
	const report = useEffectEvent((codes: CameraCode[]) => codes.forEach((code) => onCode(code)));
	useEffect(() => {
		const element = video.current!;
		const stopper = new AbortController();
		const { signal } = stopper;
		async function run(): Promise<void> {
			await Promise.all([showCamera(element, signal), loadDecoder()]);
			start();
			while (!signal.aborted) {
				const codes = await decode(element);
				if (!signal.aborted) report(codes);
				await new Promise((resolve) => setTimeout(resolve, BETWEEN_FRAMES_MS));
			}
		}
		run().catch((error) => signal.aborted || fail(messageOf(error)));
		return () => stopper.abort();
	}, []);

	// Most cameras that a browser sees have no torch.
	useEffect(
		() => void setTorch(video.current!, torch).catch(logFailureOf("Switching the torch")),
		[torch],
	);

	return <video ref={video} muted playsInline style={FILL} />;
}

const FILL = { position: "absolute", width: "100%", height: "100%", objectFit: "cover" } as const;
