import NetInfo from "@react-native-community/netinfo";

// Its probe asks a Google address, and a shop's network may reach only the company's server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls the listener with the present state, and then with each change. Unknown counts as connected. */
export function onConnectionChange(listener: (isConnected: boolean) => void): () => void {
	return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
