import type { CameraCode, CodeType } from "@/core/codes/cameraCode";

export interface FeedProps {
	types: readonly CodeType[];
	torch: boolean;
	onReady(): void;
	onCode(code: CameraCode): void;
	onFailure(cause: string): void;
}
