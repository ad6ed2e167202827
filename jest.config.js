const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

const phone = (platform) => ({
	...shared,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: "react-native-worklets/jest/resolver.js",
	// Node has no XMLHttpRequest, so these tests reach the server through axios's Node build.
	moduleNameMapper: {
		...shared.moduleNameMapper,
		"^axios$": require.resolve("axios"),
		// Metro takes this from its source, where Babel can find its worklets.
		"handler/ReanimatedSwipeable$":
			"react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
	},
	testMatch: ["<rootDir>/testing/phone/*.test.tsx"],
	setupFilesAfterEnv: ["<rootDir>/testing/phone/setup.ts"],
});

module.exports = {
	testTimeout: 60_000,
	// Many tests wait for a server, so two workers are quicker than one even on two cores.
	maxWorkers: Math.max(2, require("node:os").availableParallelism() - 1),
	globalTeardown: "<rootDir>/testing/saySkipped.js",
	projects: [
		{
			...shared,
			displayName: "node",
			testEnvironment: "node",
			// Those four come only as ES modules.
			transform: { "\\.m?[jt]sx?$": "babel-jest" },
			transformIgnorePatterns: ["/node_modules/(?!(s3mini|iconv-lite|saxen|entities)/)"],
			testMatch: ["<rootDir>/{api,contract,core,device,plugins,server}/**/*.test.ts"],
		},
		phone("ios"),
		phone("android"),
	],
};
