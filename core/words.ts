import { format } from "date-fns/format";

export function wholeNumber(value: number | string): string {
	const digits = String(value);
	return digits.length <= 3 ? digits : digits.replace(/\B(?=(\d{3})+$)/g, ",");
}

export function counted(count: number, noun: string): string {
	return `${wholeNumber(count)} ${noun}${count === 1 ? "" : "s"}`;
}

export function dayInWords(time: number | Date): string {
	return format(time, "d MMM yyyy");
}

export function momentInWords(time: number): string {
	return format(time, "d MMM yyyy, HH:mm");
}

export function shortened(text: string, length: number): string {
	return text.length > length ? `${text.slice(0, length - 1)}…` : text;
}
