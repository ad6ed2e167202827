export function formatCount(value: number | string): string {
	const digits = String(value);
	return digits.length <= 3 ? digits : digits.replace(/\B(?=(\d{3})+$)/g, ",");
}

export function pluralise(count: number, noun: string): string {
	return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function truncate(text: string, length: number): string {
	return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}

export function withCause(what: string, cause: string): string {
	return `${what}: ${cause.replace(/^The /, "the ")}`;
}

export function messageOf(error: unknown): string {
	return error instanceof Error ? error.message : String(error);
}
