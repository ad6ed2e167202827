import { z } from "zod";

export const MAX_PASSWORD_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;

/** PostgreSQL refuses NUL and half a surrogate pair, and SQLite cuts the text at NUL. */
export const UNSTORABLE = /[\0\p{Cs}]/u;

export const nameSchema = z
	.string()
	.trim()
	.min(1, "Expected some text")
	.max(100, "Expected at most 100 characters")
	.regex(/^[^\p{Cc}\p{Cs}]*$/u, "Expected one line of text");

/** It goes into folder and file names as it is. */
export const ID_PATTERN = /^[a-z0-9][a-z0-9-]{0,39}$/;

export const idSchema = z
	.string()
	.trim()
	.toLowerCase()
	.regex(ID_PATTERN, "Expected up to 40 letters from a to z, digits and hyphens");

export const emailSchema = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.pipe(z.email({ pattern: z.regexes.unicodeEmail, error: "Expected an email address" }))
	.pipe(z.string().regex(/^[^\p{Cc}\p{Cs}]*$/u, "Expected an email address"));

export const passwordSchema = z
	.string()
	.min(MIN_PASSWORD_LENGTH, `Expected at least ${MIN_PASSWORD_LENGTH} characters`)
	.max(MAX_PASSWORD_LENGTH, `Expected at most ${MAX_PASSWORD_LENGTH} characters`);

export const versionSchema = z
	.string()
	.trim()
	.max(40)
	.regex(/^\d+(\.\d+)*$/, "Expected a version such as 1.2.0");

export const wholeNumberSchema = z
	.string()
	.regex(/^\d{1,15}$/, "Expected a whole number")
	.transform(Number);

export const percentEncodedSchema = z.string().transform((text, context) => {
	try {
		return decodeURIComponent(text);
	} catch {
		context.addIssue("Expected percent-encoded UTF-8");
		return z.NEVER;
	}
});

export const isoTime = (time: number | null): string | null =>
	time === null ? null : new Date(time).toISOString();
