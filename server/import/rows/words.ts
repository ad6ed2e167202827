import { fold } from "@/contract/fold";

const wordSet = (list: string): ((text: string) => boolean) => {
	const words = new Set(list.split(",").map((word) => fold(word.trim())));
	return (text) => text.length < 30 && words.has(fold(text));
};

/** What systems and people write into a cell that has no value. */
export const meansNothing = wordSet("-, --, –, —, n/a, n.a., null, none, nan, false, \\n");

export const meansNoFigure = wordSet(
	"variable, variabel, variabile, open, unlimited, not stocked, parent",
);

export const meansYes = wordSet(
	"y, yes, true, 1, x, ja, j, wahr, oui, o, vrai, sì, s, vero, verdadero",
);

export const isNoVariant = wordSet("default title, default, regular");

const isKilogram =
	wordSet(`kg, kgs, kgm, kilo, kilos, kilogram, kilograms, kilogramm, kilogramme, kilogrammes,
	chilo, chili, chilogrammo, chilogrammi, kilogramo, kilogramos, кг`);

/** Also `€/kg`, `per kg` and `Kilogram (kg)`, but not `1 kg`, which is a pack. */
export function meansKilograms(text: string): boolean {
	const words = text.slice(0, 40).match(/[\p{L}\d]+/gu) ?? [];
	const named = words.filter((word) => !/^(per|pro|je|par|au|le|al|por|eur|s)$/i.test(word));
	return named.length > 0 && named.every(isKilogram);
}
