import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { ScreenListener } from "@/components/scanner/KeyRouter";
import type { FlowView } from "@/core/capture/flow";
import { isCardInput } from "@/core/capture/inputs";
import type { KeyListener } from "@/core/capture/keys/keyStream";
import type { CaptureEvent } from "@/core/capture/machine/events";
import type { Capture } from "@/stores/capture";
import { keyRouter, useKeyListener } from "./keyRouting";

/** A session's capture, as one screen works it. */
export interface SessionScreen extends Capture {
	/** For a press: whatever it does, the next keys are the scanner's again. */
	press(action: CaptureEvent | (() => Promise<void>)): Promise<void>;
	/** For a press on a list, where no card would show a problem: rejects with it. */
	review(event: CaptureEvent): Promise<void>;
}

/** Joins a screen's inputs to a session's flow. `listen` is called once. */
export function useSessionScreen(capture: Capture, listen: () => KeyListener): SessionScreen {
	const [screen] = useState((): SessionScreen => {
		const { flow } = capture;
		const press: SessionScreen["press"] = (action) => {
			const done = typeof action === "function" ? action() : flow.send(action);
			keyRouter.focusScanner();
			return done;
		};
		async function review(event: CaptureEvent): Promise<void> {
			await press(event);
			const { problem } = capture.view.getState();
			if (problem) throw new Error(problem);
		}
		return { ...capture, press, review };
	});
	const [listener] = useState((): ScreenListener => ({
		...listen(),
		onFocus: (name) =>
			void capture.flow.send({ kind: "focus", name: isCardInput(name) ? name : null }),
	}));
	useKeyListener(listener);
	useEffect(() => screen.attach(), [screen]);
	return screen;
}

/** Draws again only when the chosen parts change, since every read makes a new view. */
export function useView<Part>({ view }: Capture, choose: (view: FlowView) => Part): Part {
	return useStore(view, useShallow(choose));
}
