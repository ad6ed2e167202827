/**
 * Where a business system picks files up. A file is first staged out of sight and then revealed,
 * which uses the staged copy up. So after a kill at any point it can be told whether the file has
 * appeared, even if the business system has taken it away since.
 */
export interface Destination {
	/** For people. It has no secret in it. */
	name: string;
	/** Gives a ticket for the staged copy. */
	stage(fileId: number, path: string, bytes: Uint8Array): Promise<string>;
	/** It is safe to repeat. False if the staged copy is elsewhere or lost, so the file must be staged again. */
	reveal(ticket: string): Promise<boolean>;
	/** Removes what is left of a file's staging. */
	tidy(fileId: number, ticket: string): Promise<void>;
}
