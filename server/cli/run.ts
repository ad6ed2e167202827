import { parseArgs } from "node:util";
import { causeOf, codeOf } from "@/server/errors";
import { backUpTo, resetPasswordOf, restoreFrom } from "./maintenance";
import { DEFAULT_PORT, LOOPBACK, type Options } from "./options";
import { serveDemo, serveLive } from "./serving";

const USAGE = `Commands:
  (none)                the demo       [--port N] [--data DIR] [--catalogue FILE]
  serve                 real use       [--port N] [--data DIR] [--url URL] [--host ADDRESS]
  backup FILE           copies the SQLite database, also while it is served   [--data DIR]
  restore BACKUP        goes back to a backup, while the server is stopped    [--data DIR]
  reset-password EMAIL  gives an administrator a new password                 [--data DIR]

Options:
  --port N          the port to listen on (default ${DEFAULT_PORT}; 0 takes a free one)
  --data DIR        the data folder (default ./data/demo or ./data/live); :memory: keeps nothing
  --catalogue FILE  an item list as CSV, XLSX or JSON, in place of the demo grocer's
  --url URL         the address of the HTTPS proxy in front of the server
  --host ADDRESS    where to listen, if that proxy is on another machine (default ${LOOPBACK})

Environment: DATA_DIR, DATABASE_URL for PostgreSQL, and S3_URL for a bucket.`;

interface Command {
	options: (keyof Options)[];
	/** The name of its one argument. */
	argument?: string;
	run(options: Options, argument: string): Promise<unknown>;
}

class UsageError extends Error {}

export function demoCommand(run: Command["run"]): Command {
	return { options: ["port", "data", "catalogue"], run };
}

/** Exits with the cause if the command fails. */
export async function runCommand(command: Command, args: string[]): Promise<void> {
	try {
		const options = Object.fromEntries(
			command.options.map((name) => [name, { type: "string" } as const]),
		);
		const { values, positionals } = parseArgs({
			args,
			options: { ...options, help: { type: "boolean" } },
			allowPositionals: true,
		});
		if (values.help) return console.log(USAGE);
		const wanted = command.argument ? 1 : 0;
		if (positionals.length < wanted) throw new UsageError(`${command.argument} is missing`);
		if (positionals.length > wanted)
			throw new UsageError(`"${positionals[wanted]}" is not expected here`);
		await command.run(values as Options, positionals[0]);
	} catch (error) {
		const isMisuse = error instanceof UsageError || codeOf(error).startsWith("ERR_PARSE_ARGS");
		console.error(isMisuse ? `${causeOf(error)}\n\n${USAGE}` : causeOf(error));
		process.exit(1);
	}
}

export function runCommandLine(args: string[], webFolder: string): Promise<void> {
	const named = new Map<string, Command>([
		[
			"serve",
			{ options: ["port", "data", "url", "host"], run: (options) => serveLive(options, webFolder) },
		],
		["backup", { options: ["data"], argument: "FILE", run: backUpTo }],
		["restore", { options: ["data"], argument: "BACKUP", run: restoreFrom }],
		["reset-password", { options: ["data"], argument: "EMAIL", run: resetPasswordOf }],
	]).get(args[0]);
	if (named) return runCommand(named, args.slice(1));
	return runCommand(
		demoCommand((options) => serveDemo(options, { host: LOOPBACK, webFolder })),
		args,
	);
}
