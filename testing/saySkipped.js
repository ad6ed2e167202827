const NEEDS = {
	TEST_DATABASE_URL: "the server's tests on PostgreSQL",
	TEST_S3_URL: "the hand-over's tests on an S3 bucket",
};

module.exports = () => {
	for (const [name, tests] of Object.entries(NEEDS))
		if (!process.env[name]) console.log(`Skipped ${tests}: ${name} is not set.`);
};
