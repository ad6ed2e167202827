import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { formatExpiry, hasExpired, parseExpiry } from "@/core/capture/fields/expiry";
import { monthFirst } from "@/device/system";
import { useNow } from "@/stores/gates";

interface ExpiryEchoProps {
	text: string;
}

/** Says in words which day was understood. */
export function ExpiryEcho({ text }: ExpiryEchoProps): ReactElement | null {
	const expiry = parseExpiry(text, monthFirst);
	const isPast = useNow((now) => expiry !== null && hasExpired(expiry, now));
	if (!expiry) return null;
	return (
		<Notice tone={isPast ? "problem" : "ink"}>
			{isPast ? `Expiry ${formatExpiry(expiry)} is in the past` : `Expires ${formatExpiry(expiry)}`}
		</Notice>
	);
}
