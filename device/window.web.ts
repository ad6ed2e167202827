export const reportsKeyPresses = true;
export const inputsRace = false;

const WAIT_NOTICE_MS = 1000;

document.head.insertAdjacentHTML(
	"beforeend",
	"<style>* { scrollbar-width: thin; scrollbar-color: #888 transparent } input:focus { outline: none }</style>",
);

// As on a phone, a tap leaves the focus in its input, so a scanner's Enter never lands on a button.
document.addEventListener("mousedown", (event) => {
	if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
});

/** Two tabs would overwrite each other's lines, so a second one waits until the first is closed. */
export function claimWindow(onWait: () => void): Promise<void> {
	const notice = setTimeout(onWait, WAIT_NOTICE_MS);
	return new Promise((resolve) => {
		void navigator.locks.request("store-inventory", () => {
			clearTimeout(notice);
			resolve();
			return new Promise(() => undefined);
		});
	});
}
