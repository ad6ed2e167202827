const shared = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/dist/"],
};

const phone = (platform) => ({
	...shared,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	resolver: "react-native-worklets/jest/resolver.js",
	testMatch: ["<rootDir>/{components,device,hooks,stores,testing}/**/*.test.{ts,tsx}"],
	setupFilesAfterEnv: ["<rootDir>/testing/phone/setup.ts"],
});

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			...shared,
			displayName: "node",
			testEnvironment: "node",
			transform: { "\\.tsx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
			testMatch: ["<rootDir>/{api,core,plugins,scripts,stand-in}/**/*.test.ts"],
		},
		phone("ios"),
		phone("android"),
	],
};
