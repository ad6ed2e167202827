/** Germany's pharmacy number, which Code 39 carries behind a minus. The older form has 7 digits. */
export function readPzn(text: string): string | null {
	const pzn = /^(?:PZN ?)?- ?(\d{7,8})$/i.exec(text)?.[1].padStart(8, "0");
	if (!pzn) return null;
	const sum = [...pzn.slice(0, 7)].reduce(
		(total, digit, at) => total + Number(digit) * (at + 1),
		0,
	);
	return sum % 11 === Number(pzn[7]) ? pzn : null;
}
