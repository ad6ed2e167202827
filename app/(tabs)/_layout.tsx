import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { IconBar } from "@/components/shell/IconBar";

export default function TabsLayout(): ReactElement {
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={({ state, navigation }) => (
				<IconBar current={state.routes[state.index].name} onChoose={navigation.navigate} />
			)}
		/>
	);
}
