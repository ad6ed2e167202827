import { Redirect } from "expo-router";
import type { ReactElement } from "react";

export default function NotFoundRoute(): ReactElement {
	return <Redirect href="/" />;
}
