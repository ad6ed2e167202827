import fs from "node:fs";
import type { Signal } from "@/core/capture/machine/state";

const RATE = 22_050;
/** Android may not start a clip that is shorter than its audio buffer, so silence fills each up. */
const SHORTEST_MS = 400;

/** Pitch and rhythm both differ, so that they can be told apart in a noisy room. Pitch 0 is a rest. */
const TUNES: Record<Signal, [hertz: number, ms: number][]> = {
	saved: [[2093, 120]],
	waiting: [
		[784, 90],
		[0, 50],
		[1175, 130],
	],
	problem: [
		[262, 130],
		[0, 40],
		[262, 130],
		[0, 40],
		[196, 200],
	],
};

function samplesOf(hertz: number, ms: number): number[] {
	const length = Math.round((RATE * ms) / 1000);
	return Array.from({ length }, (_, at) => {
		const phase = (2 * Math.PI * hertz * at) / RATE;
		const fade = Math.min(1, at / 60, (length - at) / 60);
		// A phone's speaker plays low notes only through their overtones.
		return 24_000 * fade * (Math.sin(phase) + Math.sin(3 * phase) / 3 + Math.sin(5 * phase) / 5);
	});
}

function wavOf(samples: number[]): Buffer {
	const data = Buffer.from(Int16Array.from(samples).buffer);
	const numbers = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
	const [monoPcm, twoBytesOf16Bits] = [0x0001_0001, 0x0010_0002];
	const format = numbers(16, monoPcm, RATE, RATE * 2, twoBytesOf16Bits);
	const parts = [
		"RIFF",
		numbers(36 + data.length),
		"WAVEfmt ",
		format,
		"data",
		numbers(data.length),
		data,
	];
	return Buffer.concat(parts.map((part) => (typeof part === "string" ? Buffer.from(part) : part)));
}

for (const [name, tune] of Object.entries(TUNES)) {
	const samples = tune.flatMap(([hertz, ms]) => samplesOf(hertz, ms));
	const silence = samplesOf(0, SHORTEST_MS).slice(samples.length);
	fs.writeFileSync(`assets/sounds/${name}.wav`, wavOf([...samples, ...silence]));
}
