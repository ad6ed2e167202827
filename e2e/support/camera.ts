import type { Page } from "@playwright/test";
import { toBuffer } from "bwip-js/node";

/** Puts a canvas behind getUserMedia, so that the real decoder reads whatever is drawn on it. */
export function installCamera(page: Page) {
	return page.addInitScript(() => {
		const canvas = Object.assign(document.createElement("canvas"), { width: 960, height: 720 });
		const camera = {
			picture: null as ImageBitmap | null,
			tracks: [] as MediaStreamTrack[],
			startMs: 0,
			canvas,
		};
		Object.assign(window, { camera });
		navigator.mediaDevices.getUserMedia = async () => {
			if ((await navigator.permissions.query({ name: "camera" })).state !== "granted") {
				throw new DOMException("Permission denied", "NotAllowedError");
			}
			await new Promise((resolve) => setTimeout(resolve, camera.startMs));
			const stream = canvas.captureStream();
			const [track] = stream.getTracks();
			camera.tracks.push(track);
			const draw = () => {
				const context = canvas.getContext("2d")!;
				context.fillStyle = "white";
				context.fillRect(0, 0, canvas.width, canvas.height);
				const { picture } = camera;
				if (picture)
					context.drawImage(
						picture,
						(canvas.width - picture.width) >> 1,
						(canvas.height - picture.height) >> 1,
					);
				if (track.readyState === "live") setTimeout(draw, 50);
			};
			draw();
			return stream;
		};
	});
}

export function showPicture(page: Page, image: Buffer, margin = 0) {
	return page.evaluate(
		async ([base64, around]) => {
			const picture = await createImageBitmap(
				new Blob([Uint8Array.from(atob(base64), (c) => c.charCodeAt(0))]),
			);
			Object.assign(window.camera.canvas, {
				width: picture.width + around,
				height: picture.height + around,
			});
			window.camera.picture = picture;
		},
		[image.toString("base64"), margin] as const,
	);
}

export async function showBarcode(page: Page, bcid: string, text: string) {
	await showPicture(page, await toBuffer({ bcid, text, scale: 4, backgroundcolor: "FFFFFF" }), 240);
}

/**
 * Puts symbols in a frame of 1600 by 720, each with its middle `x` right of the frame's and `y` below
 * it. An EAN-13 is 190 by 57. On a phone the ring's radius is about 110, and the preview ends 350 to
 * each side.
 */
export async function showScene(page: Page, ...symbols: [text: string, x: number, y: number][]) {
	const drawn = [];
	for (const [text, x, y] of symbols) {
		const png = await toBuffer({ bcid: "ean13", text, scale: 2, height: 10 });
		drawn.push({ bytes: [...png], x, y });
	}
	await page.evaluate(async (all) => {
		const scene = new OffscreenCanvas(1600, 720);
		for (const { bytes, x, y } of all) {
			const symbol = await createImageBitmap(new Blob([Uint8Array.from(bytes)]));
			scene
				.getContext("2d")!
				.drawImage(symbol, 800 + x - (symbol.width >> 1), 360 + y - (symbol.height >> 1));
		}
		Object.assign(window.camera.canvas, { width: 1600, height: 720 });
		window.camera.picture = scene.transferToImageBitmap();
	}, drawn);
}

export function runningCameras(page: Page): Promise<number> {
	return page.evaluate(
		() => window.camera.tracks.filter((track) => track.readyState === "live").length,
	);
}
