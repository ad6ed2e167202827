import { uploadHeldBecause } from "@/core/account/gates";
import { Archive } from "@/core/exports/archive";
import { ExportQueue } from "@/core/exports/queue";
import { ReservedStore } from "@/core/reservedStore";
import { captureType, NOW, openSessions, OWNER } from "./captureRig";
import { Faults, memoryFiles, memoryKeyValues, sha256 } from "./memoryStores";

export const LINE = {
	seq: 1,
	code: "A",
	description: "",
	unit: "pc",
	itemKnown: true,
	salePrice: 200,
	qty: 2000,
	note: null,
	lot: null,
	expiry: null,
	scannedAt: NOW,
	source: "scanner",
};
export const CSV =
	"seq;code;qty;note;lot;expiry;scannedAt;source\r\n1;A;2.000;;;;2027-01-06T10:00:00.000Z;scanner\r\n";

export const manyLines = (length) =>
	Array.from({ length }, (_, at) => ({ ...LINE, seq: at + 1, code: `C${at}` }));

/** A phone's sessions, copies and queue, on storage that can be made to fail, sending to this `signedInDemo`. */
export async function queueRig(demo) {
	const faults = new Faults();
	const whileAlive =
		(call) =>
		async (...args) => {
			faults.check();
			const answer = await demo.api[call](...args);
			faults.check();
			return answer;
		};
	const rig = {
		faults,
		now: new Date(2027, 0, 7, 10).getTime(),
		isOnline: true,
		keyValues: memoryKeyValues(faults),
		documents: memoryFiles(faults),
		privateFiles: memoryFiles(faults),
		async launch() {
			faults.heal();
			rig.storage = new ReservedStore(rig.keyValues);
			rig.sessions = await openSessions(rig.storage, () => rig.now);
			rig.archive = new Archive({ ...rig, sha256 });
			rig.queue = new ExportQueue({
				...rig,
				sha256,
				clock: () => rig.now,
				server: { upload: whileAlive("upload"), storedMeta: whileAlive("storedMeta") },
				isOnline: () => rig.isOnline,
				pullSettings: async () => undefined,
				heldBecause: (session) => uploadHeldBecause(session, demo.settings),
			});
			await rig.queue.recover();
		},
		async capture(lines = [LINE], type = {}) {
			const { id } = rig.sessions.openFor(captureType(type), OWNER);
			for (const line of lines)
				await rig.sessions.linesOf(id).commit([{ kind: "line", key: line.seq, value: line }]);
			return id;
		},
		async send(...args) {
			const id = await rig.capture(...args);
			await rig.queue.send(id, OWNER);
			await rig.queue.run();
			return id;
		},
		file: (id) => rig.sessions.get(id).file,
		copies: () =>
			[...rig.documents.contents.values()].map((bytes) => Buffer.from(bytes).toString()),
		keysLike: (pattern) => [...rig.keyValues.values.keys()].filter((key) => pattern.test(key)),
	};
	await rig.launch();
	return rig;
}
