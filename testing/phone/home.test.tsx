import { layOutGrid } from "@/components/home/gridLayout";

test.each([
	// "Competitor" is 126 wide at size 24.
	[320, 24, 128],
	[390, 37, 150],
	[480, 37, 124],
])(
	"with the largest text at %i wide, Home's words grow as far as they stay whole",
	(width, margin, room) => {
		const { fontSize } = layOutGrid({ width, height: 700, margin, fontScale: 3, count: 12 });
		expect(room - (fontSize * 126) / 24).toBeGreaterThanOrEqual(0);
		expect(room - (fontSize * 126) / 24).toBeLessThan(10);
	},
);
