import { Redirect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { SummaryScreen } from "@/components/summary/SummaryScreen";
import { sessions } from "@/stores/sessions";

export default function SummaryRoute(): ReactElement {
	const { session: id } = useLocalSearchParams<{ session: string }>();
	const [{ session, sheet }] = useState(() => ({
		session: sessions.get(id),
		sheet: sessions.sheet(id),
	}));
	return session && sheet && !session.file ? (
		<SummaryScreen session={session} sheet={sheet} />
	) : (
		<Redirect href="/" />
	);
}
