/** The four rows of a keyboard, and the same with Shift. A space is a key that types nothing by itself. */
type Layout = [plain: string[], shifted: string[]];

const US: Layout = [
	["`1234567890-=", "qwertyuiop[]\\", "asdfghjkl;'", "zxcvbnm,./"],
	["~!@#$%^&*()_+", "QWERTYUIOP{}|", 'ASDFGHJKL:"', "ZXCVBNM<>?"],
];

const LAYOUTS = {
	french: [
		["²&é\"'(-è_çà)=", "azertyuiop^$*", "qsdfghjklmù", "wxcvbn,;:!"],
		[" 1234567890°+", "AZERTYUIOP¨£µ", "QSDFGHJKLM%", "WXCVBN?./§"],
	],
	/** Apple's, which differs in a few keys, the 6 and the 8 among them. */
	frenchApple: [
		["<&é\"'(§è!çà)-", "azertyuiop^$`", "qsdfghjklmù", "wxcvbn,;:="],
		[">1234567890°_", "AZERTYUIOP¨*£", "QSDFGHJKLM%", "WXCVBN?./+"],
	],
	german: [
		["^1234567890ß´", "qwertzuiopü+#", "asdfghjklöä", "yxcvbnm,.-"],
		['°!"§$%&/()=?`', "QWERTZUIOPÜ*'", "ASDFGHJKLÖÄ", "YXCVBNM;:_"],
	],
	russian: [
		["ё1234567890-=", "йцукенгшщзхъ\\", "фывапролджэ", "ячсмитьбю."],
		['Ё!"№;%:?*()_+', "ЙЦУКЕНГШЩЗХЪ/", "ФЫВАПРОЛДЖЭ", "ЯЧСМИТЬБЮ,"],
	],
} satisfies Record<string, Layout>;

export type LayoutName = keyof typeof LAYOUTS;
export const LAYOUT_NAMES = Object.keys(LAYOUTS) as LayoutName[];

const signsOf = (layout: Layout): string => layout.flat().join("");

function translator(from: Layout, to: Layout): (text: string) => string {
	const [fromSigns, toSigns] = [signsOf(from), signsOf(to)];
	return (text) =>
		[...text].map((sign) => (sign !== " " && toSigns[fromSigns.indexOf(sign)]) || sign).join("");
}

/** What a scanner that is set to a US keyboard meant, when a device with this layout got `text`. */
export function asScanned(text: string, layout: LayoutName): string {
	return translator(LAYOUTS[layout], US)(text);
}

export function asReceived(text: string, layout: LayoutName): string {
	return translator(US, LAYOUTS[layout])(text);
}
