import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { Column } from "@/components/Column";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { UnderlinedInput } from "@/components/UnderlinedInput";
import { WordButton } from "@/components/WordButton";
import { useTask } from "@/hooks/useTask";
import { signInWithPassword, useAccount } from "@/stores/account";

export default function SignInScreen(): ReactElement {
	const [email, setEmail] = useState("");
	const [password, setPassword] = useState("");
	const passwordInput = useRef<TextInput>(null);
	const wasDismissed = useAccount((account) => account.wasDismissed);
	const { run, isBusy, failure } = useTask();
	const submit = (): Promise<void> => run(() => signInWithPassword(email, password));
	return (
		<Screen title="Store Inventory">
			<Column>
				<UnderlinedInput
					testID="email"
					label="Email"
					inputMode="email"
					autoComplete="email"
					enterKeyHint="next"
					value={email}
					onChangeText={setEmail}
					onSubmitEditing={() => passwordInput.current?.focus()}
				/>
				<UnderlinedInput
					ref={passwordInput}
					testID="password"
					label="Password"
					secureTextEntry
					autoComplete="current-password"
					enterKeyHint="go"
					value={password}
					onChangeText={setPassword}
					onSubmitEditing={submit}
				/>
				<Notice>
					{failure ??
						(wasDismissed ? "The server asks you to sign in again. All your work is kept." : null)}
				</Notice>
				<WordButton
					testID="sign-in"
					word={isBusy ? "Signing in…" : "Sign in"}
					disabled={isBusy}
					onPress={submit}
				/>
				<WordButton word="Scan device QR" onPress={() => router.navigate("/sign-in/qr")} />
			</Column>
		</Screen>
	);
}
