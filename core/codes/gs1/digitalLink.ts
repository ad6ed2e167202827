import { toGtin14 } from "@/core/codes/gtin";
import type { Elements } from "./elementString";
import { checked, MalformedGs1Error } from "./identifiers";

const LINK =
	/^https?:\/\/[^?#]*?(\/(?:01\/(?:\d{8}|\d{12,14})|00\/\d{18})(?:\/[^?#]*)?)(?:\?([^#]*))?(?:#|$)/i;

function unescaped(value: string): string {
	try {
		return decodeURIComponent(value);
	} catch {
		throw new MalformedGs1Error(`the link has a broken escape in "${value.slice(0, 40)}"`);
	}
}

/** Null when the text is no GS1 Digital Link. The link is only read, never opened. */
export function splitDigitalLink(text: string): Elements | null {
	const [, path, query = ""] = LINK.exec(text) ?? [];
	if (path === undefined) return null;
	const pairs = [...path.matchAll(/\/([^/]+)\/([^/]*)/g), ...query.matchAll(/([^&=]+)=([^&]*)/g)];
	return {
		elements: pairs
			.filter(([, ai]) => /^\d{2,4}$/.test(ai))
			.map(([, ai, value]) =>
				checked({ ai, value: ai === "01" ? toGtin14(value) : unescaped(value) }),
			),
	};
}
