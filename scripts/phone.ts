import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { demoCommand, runCommand } from "@/server/cli/run";
import { serveDemo } from "@/server/cli/serving";
import { EXPO_CLI } from "./expo";

const ownAddress = Object.values(networkInterfaces())
	.flat()
	.find((each) => each?.family === "IPv4" && !each.internal)?.address;
const host = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? ownAddress;
if (!host) {
	console.error("This machine is on no network, so a phone can't reach it.");
	process.exit(1);
}

const command = demoCommand(async (options) => {
	const port = await serveDemo(options, { host: "0.0.0.0" });
	const SERVER_URL = `http://${host}:${port}/api`;
	console.log(`Server:   ${SERVER_URL}`);
	const env = {
		...process.env,
		SERVER_URL,
		REACT_NATIVE_PACKAGER_HOSTNAME: host,
		EXPO_NO_TELEMETRY: "1",
	};
	spawn(process.execPath, [EXPO_CLI, "start"], { stdio: "inherit", env }).on("exit", (code) =>
		process.exit(code),
	);
});

void runCommand(command, process.argv.slice(2));
