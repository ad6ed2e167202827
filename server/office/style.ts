import { FONT_PATH } from "./paths";

export const STYLE = `
@font-face { font-family: "Public Sans"; src: url(${FONT_PATH}); font-display: swap }
:root { --ground: #000; --ink: #fff; --muted: #888; --rule: #333; --saved: #4cd97b; --problem: #ff7062; color-scheme: dark }
* { box-sizing: border-box; font: inherit; color: inherit }
html { font: 16px/1.5 "Public Sans", system-ui, sans-serif; font-variant-numeric: tabular-nums; color: var(--ink); background: var(--ground) }
body { max-width: 76rem; margin: 0 auto; padding: .5rem clamp(24px, 6vw, 37px) 3rem; overflow-wrap: anywhere }
h1 { font-size: 30px; line-height: 1.2; margin: 1.5rem 0 1rem }
h2 { font-size: 24px; line-height: 1.2; margin: 3rem 0 .75rem }
li { padding: 12px 0 }
p, ol { margin: .75rem 0; max-width: 44rem }
a { text-underline-offset: .2em; text-decoration-thickness: 1px }
a:active, button:active, summary:active, form[aria-busy] button { opacity: .5 }
:focus-visible { outline: 2px solid var(--ink); outline-offset: 3px }
[role=status]:focus-visible { outline: none }
.field > :focus-visible { outline-color: transparent; box-shadow: 0 3px var(--ink) }
.field > div { margin-top: .25rem }
small { display: block; font-size: 13px; color: var(--muted) }
code { font-family: ui-monospace, monospace; user-select: all }
.muted { color: var(--muted) } .saved { color: var(--saved) } .problem { color: var(--problem) }
.unseen { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }

.words { display: flex; flex-wrap: wrap; align-items: center; column-gap: clamp(1.25rem, 4vw, 2rem); max-width: none }
.words > a, .words > span { display: inline-flex; align-items: center; min-height: 48px }
header > .words:first-child { justify-content: space-between; flex-wrap: nowrap }
header { margin-bottom: .5rem; border-bottom: 1px solid var(--rule) }
header nav { font-size: 20px }
header form { flex: none }
footer { margin-top: 4rem }
.tabs a { color: var(--muted); text-decoration: none }
.tabs a:hover, .tabs [aria-current] { color: var(--ink) }
.tabs [aria-current] { text-decoration: underline 1px; text-underline-offset: .4em }

button { min-height: 48px; padding: 0; text-align: left; background: none; border: 0; cursor: pointer; text-decoration: underline 1px; text-underline-offset: .2em }
.main { display: flex; align-items: center; width: fit-content; min-height: 48px; margin: 1rem 0; font-size: 30px; line-height: 1.2 }
form, fieldset { margin: 0; padding: 0; border: 0; min-width: 0 }
fieldset { margin-top: 1.5rem }
legend { padding: 0; color: var(--muted) }
.fields { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 20rem), 1fr)); column-gap: 2rem }
.fields.short { grid-template-columns: repeat(auto-fit, minmax(min(100%, 8rem), 1fr)); column-gap: 1rem }
.field { margin: .75rem 0; max-width: 36rem }
.field > label { display: block; color: var(--muted) }
input, select { width: 100%; min-height: 48px; padding: 0; font-size: 24px; background: var(--ground); border: 0; border-bottom: 1px solid; border-radius: 0 }
.short input, .short select, td select { font-size: 16px }
[aria-invalid=true] { border-color: var(--problem) }
::placeholder { color: var(--muted) }
::file-selector-button { min-height: 48px; margin-right: 1rem; padding: 0; font: inherit; color: inherit; background: none; border: 0; text-decoration: underline 1px; text-underline-offset: .2em; cursor: pointer }
[type=file] { font-size: 20px }
.switches { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(100%, 15rem), 1fr)); column-gap: 1rem }
.choice { display: flex; align-items: center; gap: 1rem; min-height: 48px; min-width: 48px; cursor: pointer }
.choice input { flex: none; width: 20px; height: 20px; min-height: 0; margin: 0; accent-color: var(--ink); cursor: pointer }
@media (forced-colors: none) {
	.choice .switch { appearance: none; width: 32px; border: 0; background: radial-gradient(circle at 7px, var(--ground) 4.5px, var(--muted) 5px 6.5px, transparent 7px), linear-gradient(var(--muted) 0 0) center / 100% 2px no-repeat }
	.choice .switch:checked { background: radial-gradient(circle at 25px, var(--ink) 6.5px, transparent 7px), linear-gradient(var(--ink) 0 0) center / 100% 2px no-repeat }
}
details { border-bottom: 1px solid var(--rule) }
details[open] { padding-bottom: 1rem }
summary { padding: 9px 0; font-size: 20px; cursor: pointer }
details[open] summary span, form:not([aria-busy]) .while-busy { display: none }
.question { font-size: 20px; color: inherit; max-width: 44rem }
.pinned { position: sticky; top: 0; z-index: 1; background: var(--ground) }
[role=search] { display: flex; align-items: end; gap: 1.5rem } [role=search] .field { flex: 1 }
[role=search] button, .fields > button { align-self: end; justify-self: start; margin: .75rem 0 }
summary span { font-size: 16px; margin-left: .5rem }
progress { width: min(100%, 36rem); accent-color: var(--ink) }

dl { display: flex; flex-wrap: wrap; gap: 1rem 3rem; margin: 1.5rem 0 }
dt { color: var(--muted) } dd { margin: 0; font-size: 24px }
table { width: 100%; margin: .5rem 0; border-collapse: collapse }
th { font-size: 13px; color: var(--muted); text-align: left; white-space: nowrap }
th, td { padding: .5rem 1.5rem .5rem 0 } th:last-child, td:last-child { padding-right: 0 }
tr { border-bottom: 1px solid var(--rule) }
td > a, li > a { display: inline-block; min-width: 48px; padding: 12px 0; margin: -12px 0; position: relative }
td .choice, td button { margin: -.5rem 0 }
.tick { width: 48px; padding-right: 0 }
.qr svg { display: block; width: min(100%, 20rem); margin: 1rem 0 }
@media (min-width: 60rem) {
	.number { text-align: right }
	.number, .brief { white-space: nowrap }
	td { min-width: 7rem } .tick, .number { min-width: 0 } .lead, .wide { min-width: 11rem } .email { min-width: 15rem }
}
@media screen and (max-width: 59.99rem) {
	header nav { font-size: 16px }
	thead { display: none }
	tr { position: relative; display: flex; flex-wrap: wrap; gap: .25rem 1.25rem; padding: .75rem 0 }
	td { padding: 0 } td:empty { display: none }
	td:not(.lead, .tick)::before { content: attr(data-label); display: block; font-size: 13px; color: var(--muted) }
	.lead { width: 100%; font-size: 20px }
	tr:has(.tick) { padding-left: 48px } .tick { position: absolute; left: 0 }
}
@media print {
	:root { --ground: #fff; --ink: #000; --muted: #6b6b6b; --rule: #ccc; --saved: #0a7233; --problem: #c01d0b; color-scheme: light }
	header, footer, .words, button, .unprinted, main:has(.qr) > :not(.qr, h1) { display: none !important }
}`;
