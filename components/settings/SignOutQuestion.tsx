import type { ReactElement } from "react";
import { Confirmation } from "@/components/Confirmation";
import { useSignOutWarning } from "@/hooks/useSignOutWarning";
import { signOut } from "@/stores/account";

interface SignOutQuestionProps {
	isTab?: boolean;
	onClose(): void;
}

export function SignOutQuestion(props: SignOutQuestionProps): ReactElement {
	return (
		<Confirmation
			{...props}
			question="Sign out?"
			warning={useSignOutWarning()}
			detail="Sessions and unsent files stay on this device. Signing in again needs the network."
			verb="Sign out"
			onConfirm={signOut}
		/>
	);
}
