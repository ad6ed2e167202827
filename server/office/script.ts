import { OFFICE } from "./paths";

export const TIME_ZONE_COOKIE = "timeZone";

/** The pages work without it. It names the time zone, prints, and drops the second tap of a double tap. */
export const SCRIPT = `
document.cookie = "${TIME_ZONE_COOKIE}=" + Intl.DateTimeFormat().resolvedOptions().timeZone + "; path=${OFFICE}; max-age=31536000; samesite=lax";
const release = () => document.querySelectorAll("form").forEach((form) => form.removeAttribute("aria-busy"));
addEventListener("submit", (event) => {
	if (event.target.hasAttribute("aria-busy")) return event.preventDefault();
	event.target.setAttribute("aria-busy", "true");
	setTimeout(release, 5000);
});
addEventListener("pageshow", release);
addEventListener("click", (event) => event.target.id === "print" && print());`;
