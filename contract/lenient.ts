import { z } from "zod";

/** Many systems number their users, devices and companies. */
export const idSchema = z.union([z.string().min(1), z.int().transform(String)], "Expected an id");

/** For a value that the app can do without. */
export const spareTextSchema = z.union([z.string(), z.number().transform(String)]).catch("");

/** The entries of a list that can be read. One from a later release must not void the others. */
export function readableOf<T>(entry: z.ZodType<T>): z.ZodType<T[]> {
	return z
		.array(z.unknown())
		.transform((all) => all.flatMap((each) => entry.safeParse(each).data ?? []));
}
