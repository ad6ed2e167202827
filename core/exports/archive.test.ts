import { LINE, queueRig } from "@/testing/queueRig";
import { signedInDemo } from "@/testing/signedInDemo";
import { MAX_SENT_SESSIONS } from "./archive";

test("past the limit the oldest sent sessions go, with their local copies, and every backup stays", async () => {
	const demo = await signedInDemo();
	const rig = await queueRig(demo);
	rig.isOnline = false;
	const open = await rig.capture([LINE], { id: "sale" });
	rig.isOnline = true;
	const sent = [];
	for (; sent.length < MAX_SENT_SESSIONS + 3; rig.now += 1000) sent.push(await rig.send());
	await demo.close();
	const names = sent.map((id) => rig.file(id).name);
	rig.documents.contents.delete(`backup/grocer/${names[0]}`);

	await rig.archive.tidy(({ id }) => id !== sent[1]);
	await rig.launch();
	const kept = (all) => all.filter((_each, at) => at !== 0 && at !== 2).sort();
	expect(
		rig.sessions
			.all()
			.map(({ id }) => id)
			.sort(),
	).toEqual(kept([...sent, open]));
	expect((await rig.documents.list("exports/grocer")).sort()).toEqual(kept(names));
	expect((await rig.documents.list("backup/grocer")).sort()).toEqual(names);
	expect(await rig.archive.loneBackups()).toMatchObject([{ name: names[2] }, { name: names[0] }]);
});
