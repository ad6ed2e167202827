import { destination, type Logger, pino } from "pino";
import { causeOf, codeOf, ignore } from "./errors";

export type Log = Pick<Logger, "info" | "warn" | "error">;

/** JSON lines on stderr, or to `output`. */
export function createLog(output?: { write(line: string): void }): Log {
	return pino(
		{
			base: null,
			timestamp: pino.stdTimeFunctions.isoTime,
			formatters: { level: (level) => ({ level }) },
			// An error's other fields may hold a query's values or a request's headers.
			serializers: {
				err: (error) => ({ message: causeOf(error), code: codeOf(error), stack: error?.stack }),
			},
		},
		// A log on a full disk must not stop the server.
		output ?? destination({ fd: 2, sync: true, maxLength: 2 ** 20 }).on("error", ignore),
	);
}
