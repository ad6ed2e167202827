import path from "node:path";
import { runCommandLine } from "./cli/run";

// This file is bundled into dist/, beside the web build.
void runCommandLine(process.argv.slice(2), path.join(__dirname, "web"));
