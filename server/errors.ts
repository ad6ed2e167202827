import { ZodError } from "zod";
import { RefusedError } from "@/contract/refusal";
import { messageOf, truncate } from "@/contract/wording";

const MAX_ISSUES_NAMED = 5;
/** SQLite's, PostgreSQL's and the system's. A quota or a cap on file size fails SQLite's write. */
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|53100|ENOSPC|EDQUOT)$/;
const NO_CONNECTION =
	/^(SQLITE_BUSY.*|ECONN.*|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg gives these no code. */
const LOST_CONNECTION =
	/^(Connection terminated|timeout exceeded|Client has encountered a connection)/;

export const ignore = (): void => undefined;

export const codeOf = (error: unknown): string => String((error as { code?: string })?.code ?? "");

/** Node gives no message when every address of a host has failed. */
export const causeOf = (error: unknown): string => messageOf(error) || codeOf(error);

export function refuse(status: number, message: string): never {
	throw new RefusedError(message, status);
}

/** A form shows it beside that field. */
export class FieldError extends RefusedError {
	constructor(
		readonly field: string,
		message: string,
		status = 400,
	) {
		super(message, status);
	}
}

export class TooManyTriesError extends RefusedError {
	constructor(
		message: string,
		readonly waitSeconds: number,
	) {
		super(message, 429);
	}
}

function describeIssues({ issues }: ZodError): string {
	return issues
		.slice(0, MAX_ISSUES_NAMED)
		.map(({ path, message }) => truncate([path.join("."), message].filter(Boolean).join(": "), 300))
		.join("; ");
}

function isDatabaseAway(error: unknown): boolean {
	const endedByPostgres = (error as { severity?: string })?.severity === "FATAL";
	return (
		endedByPostgres || NO_CONNECTION.test(codeOf(error)) || LOST_CONNECTION.test(messageOf(error))
	);
}

/** What a caller is told of any failure. It shows no internals. */
export function refusalOf(error: unknown): RefusedError {
	if (error instanceof RefusedError) return error;
	if (error instanceof ZodError) return new RefusedError(describeIssues(error), 400);
	if (DISK_FULL.test(codeOf(error)))
		return new RefusedError("The server's disk is full, so nothing was stored", 507);
	if (isDatabaseAway(error))
		return new RefusedError("The server can't reach its database. Try again soon.", 503);
	return new RefusedError("The server has a fault, which is in its log", 500);
}
