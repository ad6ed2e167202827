import { MAX_DESCRIPTION_LENGTH } from "@/contract/limits";
import { truncate } from "@/contract/wording";
import { forEachInTurns } from "@/server/turns";
import type { ListedItem } from "./listing";

export type Parent = Pick<ListedItem, "description" | "unit" | "salePrice" | "costPrice">;

export function variantName(name: string | undefined, variant: string): string | undefined {
	const hasIt = !variant || [" / ", " - ", ", "].some((joint) => name?.endsWith(joint + variant));
	return name && truncate(hasIt ? name : `${name}, ${variant}`, MAX_DESCRIPTION_LENGTH);
}

/** Products and their variants. A variant's row leaves out what its product's row says, which may come later. */
export class Families {
	private readonly parents = new Map<string, Parent>();
	private readonly members: { item: ListedItem; key: string; variant: string; isChild: boolean }[] =
		[];

	/** The first row with a name stands for the product. */
	addParent(key: string, parent: Parent): void {
		if (key && parent.description && !this.parents.has(key)) this.parents.set(key, parent);
	}

	/** A child names its parent, and takes its prices too. Rows that share a handle each have their own. */
	addMember(item: ListedItem, key: string, variant: string, isChild: boolean): void {
		this.members.push({ item, key: key.replace(/^id:/, ""), variant, isChild });
	}

	handDown(): Promise<void> {
		return forEachInTurns(this.members, ({ item, key, variant, isChild }) => {
			const parent = this.parents.get(key);
			if (!parent) return;
			if (item.description === undefined && parent.unit === "kg") item.unit = "kg";
			item.description ??= variantName(parent.description, variant);
			if (!isChild) return;
			item.salePrice ??= parent.salePrice;
			item.costPrice ??= parent.costPrice;
		});
	}
}
