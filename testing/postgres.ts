import { randomBytes } from "node:crypto";
import { Client } from "pg";

/** A PostgreSQL on which tests may create databases. `.ci/with-services` starts one. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, statement: string) {
	const client = new Client(url);
	await client.connect();
	return (await client.query(statement).finally(() => client.end())).rows;
}

export async function createPostgresDatabase() {
	const url = new URL(postgresUrl!);
	const name = `test_${randomBytes(6).toString("hex")}`;
	await runSql(url.href, `create database ${name}`);
	url.pathname = name;
	return {
		name,
		url: url.href,
		drop: () => runSql(postgresUrl!, `drop database ${name} with (force)`),
	};
}
