import { type ReactElement, useEffect, useState } from "react";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { TextField } from "@/components/scanner/TextField";
import { WordButton } from "@/components/WordButton";
import { attempt } from "@/hooks/attempt";
import { pinGate } from "@/stores/account";
import { useNow } from "@/stores/gates";

interface PinFormProps {
	pinHash: string;
	onUnlock(): void;
}

export function PinForm({ pinHash, onUnlock }: PinFormProps): ReactElement {
	const [pin, setPin] = useState("");
	const [refusal, setRefusal] = useState<string | null>(null);
	const [lock, setLock] = useState<string | null>(null);
	const now = useNow();
	useEffect(() => void attempt(() => pinGate.describeLock().then(setLock)), [now]);

	async function submit(typed: string): Promise<void> {
		setPin("");
		const answer = await pinGate.check(typed, pinHash);
		if (answer === null) return onUnlock();
		const locked = await pinGate.describeLock();
		setLock(locked);
		setRefusal(locked ? null : answer);
	}

	return (
		<Column>
			<TextField
				testID="pin"
				label="PIN"
				inputMode="numeric"
				secureTextEntry
				value={pin}
				onText={setPin}
				onEnter={submit}
			/>
			<Notice>{lock ?? refusal}</Notice>
			<WordButton testID="unlock" word="Unlock" onPress={() => submit(pin)} />
		</Column>
	);
}
