/** Plays a browser's camera in the element until `signal` aborts, even if that is before it starts. */
export async function showCamera(video: HTMLVideoElement, signal: AbortSignal): Promise<void> {
	const stream = await navigator.mediaDevices.getUserMedia({
		video: { facingMode: "environment" },
	});
	const [track] = stream.getVideoTracks();
	if (signal.aborted) track.stop();
	signal.throwIfAborted();
	signal.addEventListener("abort", () => track.stop());
	// A camera that faces its user, as a laptop's does without saying so, is aimed like a mirror.
	if (track.getSettings().facingMode !== "environment") video.style.transform = "scaleX(-1)";
	video.srcObject = stream;
	await video.play();
}

export async function setTorch(video: HTMLVideoElement, torch: boolean): Promise<void> {
	const track = (video.srcObject as MediaStream | null)?.getVideoTracks()[0];
	await track?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] });
}
