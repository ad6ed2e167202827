// At a release with a new migration, `npx tsx testing/pinSchema.ts` writes testing/schema<N>.json.
import fs from "node:fs";
import { newSecret } from "@/server/accounts/secrets";
import { SET_UP_LINK_MS } from "@/server/accounts/setUp";
import { MIGRATIONS } from "@/server/database/migrate";
import { postgresEngine } from "@/server/database/postgres";
import { addCompany, addDevice, download } from "./apiCaller";
import { sendCount } from "./counts";
import { dumpRows } from "./databaseDump";
import { eventually, liveServer } from "./liveServer";
import { signInToOffice } from "./officeCaller";

const HEADER = "SKU;Barcode;Waar;Price;Cost;Stock;Unit;Pack code;Pack quantity";
const ITEMS = [
	"007;4006381333931;Crème fraîche 200 g;1,20;0,80;10;pc;14006381333938;12",
	"2012345;;Äpfel, lose;2,99;1,50;12,5;kg;;",
	"BOLT-8;5449000000996;Bolt M8;;0,05;-3;pc;;",
];
const TILL = { email: "till@example.com", password: "the till's password" };
const MANAGER = { email: "manager@example.com", password: "the manager's password" };

/** Gives the secrets that were handed out. */
async function fillEveryTable(live) {
	const token = live.reseller;
	const manage = (request, body?) => live.get(request, { token, body });
	const shop = await addCompany(live, token, "shop");
	await manage("POST /api/companies", { id: "depot", name: "Dépôt" });
	await manage(`PATCH ${shop.path}`, {
		exportPath: "Lager Süd/in",
		captureTypes: [{ id: "goodsIn", filePrefix: "WE" }],
		weightRules: [{ prefixes: ["21"], itemDigits: 5, valueKind: "price", decimals: 2 }],
	});
	// Setting up ends every link, but a second server that starts just then can leave one.
	const link = { hash: newSecret("setUp").hash, expiresAt: Date.now() + SET_UP_LINK_MS };
	await live.database.insertInto("setUpLinks").values(link).execute();
	await manage("PATCH /api/app-info", { latestVersion: "1.1.0" });
	await manage("POST /api/administrators", { ...MANAGER, companyIds: ["shop"] });
	const fields = { id: "till-1", login: TILL, captureTypeIds: ["inventory", "goodsIn"] };
	const till = await addDevice(live, token, "shop", fields);
	await manage(`POST ${shop.device.path}/move`, { companyId: "depot", pin: "987654" });
	await live.ask("POST /api/auth/login", { body: { ...TILL, password: "a wrong password" } });

	const list = (...rows) => [HEADER, ...rows].join("\r\n");
	const office = await signInToOffice(live, MANAGER);
	const settled = async (page) => (page.isWorking ? settled(await office.open(page.path)) : page);
	const preview = (...rows) => office.upload("shop", list(...rows)).then(settled);
	const guessed = await preview(...ITEMS, "OLD;;Old;1,00;;1;pc;;");
	const chosen = await guessed.press("Preview again", { "column.2": "description" }).then(settled);
	await chosen.press("Publish").then(settled);
	const { version: firstVersion } = await download([live], till.token);
	await manage(
		`POST ${shop.path}/imports?name=second.csv&mode=replace&confirmRemovals=true`,
		list(...ITEMS, "BAD;;Bad;ask;;1;pc;;").replace("1,20", "1,35"),
	);
	await preview("NEW;;New;4,00;;1;pc;;");

	const session = { id: "0f40af63", reference: "Gang 7 – Süd", notCounted: 1 };
	await sendCount(live, till, "INV_1.csv", [{ code: "007", qty: 7, note: "é; dented" }], session);
	await manage(`PUT ${shop.path}/files/INV_1.csv/imported`);
	const incoming = `${live.storage.folder}/exports/shop/Lager Süd/in`;
	await eventually(() => fs.statSync(`${incoming}/INV_1.csv`));
	// A folder in its place leaves the second file staged, but not handed over.
	fs.mkdirSync(`${incoming}/INV_2.csv`);
	await sendCount(live, till, "INV_2.csv", [{ code: "2012345", qty: 11.25 }], { id: "7c1d02be" });
	await eventually(() => JSON.parse(live.logged[0]));

	const { qr, token: accessToken, refreshToken } = till;
	const logins = { till: TILL, manager: MANAGER };
	return { ...logins, reseller: token, key: shop.key, qr, accessToken, refreshToken, firstVersion };
}

async function pin() {
	const live = await liveServer("sqlite");
	try {
		const given = await fillEveryTable(live);
		const statementsFor = ({ ddl }) => MIGRATIONS.flatMap((migration) => migration(ddl));
		const [sqlite, postgres] = [live.database.engine, postgresEngine("")].map(statementsFor);
		const tables = await dumpRows(live.database, sqlite);
		const pinned = { writtenAt: Date.now(), given, statements: { sqlite, postgres }, tables };
		const file = `testing/schema${MIGRATIONS.length}.json`;
		fs.writeFileSync(file, JSON.stringify(pinned), { flag: "wx" });
	} finally {
		await live.close();
	}
}

pin();
