const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const PLATFORM = ["react", "react-*", "expo", "expo-*", "@expo/*", "@react-native*/*", "zustand"];
const LAYERS = [
	"app",
	"components",
	"hooks",
	"stores",
	"core",
	"api",
	"device",
	"contract",
	"server",
];

/** Lets the files of `layer` import only from `allowed`, and none of the `banned` packages. */
function layerRule(layer, allowed, banned = []) {
	const open = [...new Set([layer, ...allowed, ...(layer === "app" ? [] : ["contract"])])];
	const others = LAYERS.filter((other) => !open.includes(other));
	const patterns = [
		{
			group: others.map((other) => `@/${other}/*`),
			// Screens hold no rules, but they pass the rules' values along.
			allowTypeImports: layer === "app",
			message: `${layer}/ may import only from: ${open.join(", ")}.`,
		},
		{ group: ["../*"], message: "Use @/ for anything outside this folder." },
		...(banned.length > 0 ? [{ group: banned, message: `${layer}/ stays free of these.` }] : []),
	];
	return {
		files: [`${layer}/**`],
		ignores: ["**/*.test.*"],
		rules: { "no-restricted-imports": ["error", { patterns }] },
	};
}

module.exports = defineConfig([
	{ ignores: ["data", "dist", ".expo", "android", "ios", "test-results", "expo-env.d.ts"] },
	expo,
	{
		files: ["**/*.ts", "**/*.tsx"],
		ignores: ["**/*.test.*", "testing/**", "e2e/**"],
		rules: {
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
		},
	},
	// Playwright reads a fixture's needs from its first parameter, which must be a pattern.
	{
		files: ["e2e/**"],
		rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
	},
	layerRule("app", ["components", "hooks", "stores"]),
	layerRule("components", ["hooks", "stores", "core", "device"]),
	layerRule("hooks", ["components", "stores", "core", "device"]),
	layerRule("stores", ["core", "api", "device"]),
	layerRule("core", [], [...PLATFORM, "axios", "node:*"]),
	layerRule("contract", [], [...PLATFORM, "axios", "node:*"]),
	layerRule("api", ["core"], PLATFORM),
	layerRule("device", ["core"]),
	layerRule("server", ["core"], [...PLATFORM, "@/core/*", "!@/core/codes"]),
]);
