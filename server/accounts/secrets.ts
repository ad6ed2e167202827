import { createHash, randomBytes } from "node:crypto";

/** A secret's prefix says where to look it up, and lets a scanner for leaked secrets find it. */
export const SECRET_PREFIXES = {
	access: "sis_dev_",
	refresh: "sis_ref_",
	qr: "sis_qr_",
	administrator: "sis_adm_",
	apiKey: "sis_key_",
	setUp: "sis_set_",
} as const;

export function sha256(content: string | Uint8Array): string {
	return createHash("sha256").update(content).digest("hex");
}

/** It has too many bits to be guessed, so a quick hash without salt keeps it safe. */
export function newSecret(kind: keyof typeof SECRET_PREFIXES): { secret: string; hash: string } {
	const secret = SECRET_PREFIXES[kind] + randomBytes(20).toString("hex");
	return { secret, hash: sha256(secret) };
}

export function newId(): string {
	return randomBytes(5).toString("hex");
}
