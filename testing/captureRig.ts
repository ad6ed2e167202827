import { CaptureFlow } from "@/core/capture/flow";
import { Sessions } from "@/core/sessions/sessions";
import { catalogueWith, wireItem } from "./catalogueServer";
import { Faults, memoryKeyValues } from "./memoryStores";

export const NOW = Date.parse("2027-01-06T10:00:00Z");
export const OWNER = {
	companyId: "grocer",
	companyName: "Demo Grocer",
	deviceId: "device-01",
	userId: "user",
};
export const [PASSATA, CASE, CRACKERS, CHEESE] = [
	"5901111222334",
	"15901111222331",
	"4005555666776",
	"2012345",
];

export const ITEMS = [
	wireItem(PASSATA, { description: "Passata", packs: [{ code: CASE, qty: "12" }] }),
	wireItem(CRACKERS, { description: "Crackers", altCodes: ["77"] }),
	wireItem(CHEESE, {
		description: "Cheese",
		unit: "kg",
		salePrice: "12.00",
		altCodes: ["9520123456788"],
	}),
	wireItem("2054321", { description: "Roll" }),
	wireItem("P-1", { altCodes: ["777"] }),
	wireItem("P-2", { altCodes: ["777"] }),
];

export const captureType = (change = {}) => ({
	id: "inventory",
	enabled: true,
	allowUnknown: true,
	repeatAdds: true,
	filePrefix: "INV",
	...change,
	fields: { qty: true, note: true, lot: true, expiry: true, ...change.fields },
});

export function openSessions(keyValues, clock = () => NOW) {
	return Sessions.open({ keyValues, clock, newId: () => `id-${Math.random()}`, onChange() {} });
}

/** A capture flow on the real catalogue and sessions, over storage that can be made to fail. */
export async function captureRig({ type = {}, items = ITEMS, ...ruleChanges } = {}) {
	const faults = new Faults();
	const keyValues = memoryKeyValues(faults);
	const catalogue = await catalogueWith(items);
	const rules = {
		type: captureType(type),
		weightRules: [],
		scannerSuffix: "",
		monthFirst: false,
		blocked: null,
		...ruleChanges,
	};
	const rig = {
		faults,
		keyValues,
		rules,
		signals: [],
		sheet: null,
		flow: null,
		async launch() {
			faults.heal();
			const sessions = await openSessions(keyValues);
			rig.sheet = sessions.sheet(sessions.openFor(rules.type, OWNER).id);
			rig.flow = new CaptureFlow({
				sheet: rig.sheet,
				rules: () => rules,
				lookUp: (code) => catalogue.lookUp(code),
				clock: () => NOW,
				signal: (signal) => rig.signals.push(signal),
				onView() {},
			});
			await rig.flow.start();
		},
		scan: (...codes) =>
			Promise.all(codes.map((text) => rig.flow.read({ text, source: "scanner" }))),
		type: (texts) => Object.entries(texts).forEach(([name, text]) => rig.flow.edit(name, text)),
		view: () => rig.flow.view(),
		lines: () =>
			rig.sheet
				.lines()
				.map(({ seq, code, qty, lot, expiry, note }) =>
					[`#${seq}`, code, qty / 1000, lot, expiry, note]
						.filter((part) => part !== null)
						.join(" "),
				),
		misses: () => rig.sheet.misses().map(({ what, why }) => `${what}: ${why}`),
	};
	await rig.launch();
	return rig;
}
