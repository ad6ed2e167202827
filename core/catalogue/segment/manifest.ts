import type { Draft } from "@/core/catalogue/download/draft";
import type { CatalogueInfo } from "@/core/catalogue/types";
import { type Segment, verify } from "./format";

/** The one stored value that says which files are the catalogue. Changing it is the commit. */
export interface Manifest extends CatalogueInfo {
	segments: Segment[];
}

/** The segments' own digests vouch for the rest. */
function verifyShape({ companyId, version, segments }: Manifest | Draft, time: number): void {
	const numbers = segments.flatMap(({ id, rowCount, shardBits }) => [id, rowCount, shardBits]);
	verify(typeof companyId === "string" && [version, time, ...numbers].every(Number.isFinite));
}

export function readManifest(value: unknown): Manifest {
	const manifest = value as Manifest;
	verifyShape(manifest, manifest.refreshedAt);
	return manifest;
}

export function readDraft(value: unknown): Draft {
	const draft = value as Draft;
	verifyShape(draft, draft.startedAt);
	return draft;
}
