import { CaptureFlow } from "@/core/capture/flow";
import { ReservedStore } from "@/core/reservedStore";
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
	wireItem(CRACKERS, { description: "Crackers", altCodes: ["77", "4711"] }),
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

export function openSessions(storage, clock = () => NOW) {
	return Sessions.open({ storage, clock, newId: () => `id-${Math.random()}`, onChange() {} });
}

/** The storage of one run of the app. Once that is killed, nothing that it still attempts happens. */
function mortal(keyValues) {
	let isDead = false;
	const guard =
		(name) =>
		(...args) =>
			isDead ? new Promise(() => undefined) : keyValues[name](...args);
	const [get, set, remove, keys] = ["get", "set", "remove", "keys"].map(guard);
	return { get, set, remove, keys, kill: () => (isDead = true) };
}

/**
 * A capture flow on the real catalogue and sessions, over storage that can be made to fail.
 * It needs jest's fake timers, which also are its clock.
 */
export async function captureRig({ type = {}, items = ITEMS, ...ruleChanges } = {}) {
	const faults = new Faults();
	const keyValues = memoryKeyValues(faults);
	const catalogue = await catalogueWith(items);
	const rules = {
		type: captureType(type),
		weightRules: [],
		scannerPrefix: "",
		scannerSuffix: "",
		monthFirst: false,
		blocked: null,
		...ruleChanges,
	};
	let storage;
	const send = (kind, fields = {}) => rig.flow.send({ kind, ...fields });
	const rig = {
		faults,
		keyValues,
		rules,
		signals: [],
		stored: null,
		flow: null,
		send,
		/** Kills the app where it stands, and starts it again. */
		async launch() {
			storage?.kill();
			jest.clearAllTimers();
			faults.heal();
			const sessions = await openSessions(new ReservedStore((storage = mortal(keyValues))));
			rig.stored = sessions.linesOf(sessions.openFor(rules.type, OWNER).id);
			const flow = new CaptureFlow({
				lines: rig.stored,
				rules: () => rules,
				lookUp: (code) => catalogue.lookUp(code),
				clock: () => Date.now(),
				signal: (signal) => rig.flow === flow && rig.signals.push(signal),
				onChange() {},
			});
			rig.flow = flow;
			await send("open");
		},
		/** Lets the queue run dry, and then this much time pass. */
		async wait(ms = 0) {
			await rig.flow.pressKeypad([]);
			jest.advanceTimersByTime(ms);
			await rig.flow.pressKeypad([]);
		},
		scan: (...codes) =>
			Promise.all(codes.map((text) => rig.flow.read({ text, source: "scanner" }))),
		type: (texts) => Object.entries(texts).forEach(([name, text]) => rig.flow.edit(name, text)),
		pad: (keys) => Promise.all([...keys].map((key) => rig.flow.pressKey(key))),
		save: () => rig.flow.saveLine(),
		undo: () => send("undo"),
		leave: () => send("leave"),
		view: () => rig.flow.view(),
		choose(label) {
			const { cardId, question, itemView } = rig.view();
			const choices = [...(question?.choices ?? []), itemView?.lastLot];
			const { answer } = choices.find((choice) => choice?.label === label);
			return send("answer", { cardId, answer });
		},
		lines: () =>
			rig.stored
				.lines()
				.map(({ seq, code, qty, lot, expiry, note }) =>
					[`#${seq}`, code, qty / 1000, lot, expiry, note]
						.filter((part) => part !== null)
						.join(" "),
				),
		entries: () => rig.stored.entries().map(({ title, why }) => `${title}: ${why}`),
	};
	await rig.launch();
	return rig;
}
