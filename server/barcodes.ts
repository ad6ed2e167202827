import { toSVG } from "bwip-js/node";

/** With a white margin, which a reader needs. */
export function barcodeSvg(symbology: string, text: string): string {
	return toSVG({ bcid: symbology, text, backgroundcolor: "ffffff", padding: 10 });
}
