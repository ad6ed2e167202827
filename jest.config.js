const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

const phone = (platform) => ({
	...shared,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: "react-native-worklets/jest/resolver.js",
	// Node has no XMLHttpRequest, so these tests reach the stand-in through axios's Node build.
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
	projects: [
		{
			...shared,
			displayName: "node",
			testEnvironment: "node",

			testMatch: ["<rootDir>/{api,contract,core,device,plugins,stand-in}/**/*.test.ts"],
		},
		phone("ios"),
		phone("android"),
	],
};
