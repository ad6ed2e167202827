import { createHash } from "node:crypto";
import fs from "node:fs";
import { buildSync } from "esbuild";
import { FONT_PATH } from "@/server/office/paths";
import { runExpo } from "./expo";
import { buildServiceWorker } from "./serviceWorker";

const STAMP = "dist/sources.sha256";
const FONT = require.resolve("@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf");
const SOURCE_FOLDERS = [
	"api",
	"app",
	"assets",
	"components",
	"contract",
	"core",
	"device",
	"hooks",
	"public",
	"server",
	"stores",
];
const SOURCE_FILES = [
	"app.config.ts",
	"babel.config.js",
	"metro.config.js",
	"package.json",
	"package-lock.json",
	"scripts/build.ts",
	"scripts/serviceWorker.ts",
];

function fingerprint(): string {
	const files = SOURCE_FOLDERS.flatMap((folder) =>
		fs
			.readdirSync(folder, { recursive: true, encoding: "utf8" })
			.map((name) => `${folder}/${name}`),
	).filter((file) => !file.includes(".test.") && fs.statSync(file).isFile());
	const hash = createHash("sha256");
	for (const file of [...files.sort(), ...SOURCE_FILES])
		hash.update(file).update(fs.readFileSync(file));
	return hash.digest("hex");
}

const sources = fingerprint();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, "utf8") !== sources) {
	fs.rmSync(STAMP, { force: true });
	runExpo(["export", "--platform", "web", "--output-dir", "dist/web"]);
	fs.copyFileSync("assets/images/icon.png", "dist/web/icon.png");
	buildServiceWorker("dist/web");
	fs.copyFileSync(FONT, `dist/web${FONT_PATH}`);
	buildSync({
		entryPoints: ["server/main.ts"],
		outfile: "dist/server.cjs",
		bundle: true,
		platform: "node",
		packages: "external",
		banner: { js: "#!/usr/bin/env node" },
	});
	fs.writeFileSync(STAMP, sources);
}
