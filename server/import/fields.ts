/** What a column can mean, in the order in which the guess gives the meanings out. */
export const FIELD_NAMES = {
	code: "Code",
	barcode: "Barcode",
	description: "Name",
	variant: "Variant",
	salePrice: "Sale price",
	localPrice: "Location's own price",
	regularPrice: "Price before promotion",
	promoPrice: "Promo price",
	costPrice: "Cost",
	stock: "Stock",
	unit: "Unit",
	byWeight: "Sold by weight",
	packCode: "Pack code",
	packQty: "Pack quantity",
	handle: "Product's handle",
	parent: "Parent product",
} as const;

export type Field = keyof typeof FIELD_NAMES;

export const FIELDS = Object.keys(FIELD_NAMES) as Field[];

export const takesSeveral = (field: Field): boolean =>
	["barcode", "variant", "packCode", "packQty"].includes(field);

/** The names of each field's columns. An empty list says that it has none. */
export type Mapping = Partial<Record<Field, string[]>>;
