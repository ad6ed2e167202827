import path from "node:path";
import { serveFromCommandLine } from "./command";

// This file is bundled into dist/, beside the web build.
void serveFromCommandLine({ host: "127.0.0.1", webFolder: path.join(__dirname, "web") });
