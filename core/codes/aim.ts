export interface Point {
	x: number;
	y: number;
}

/** The aiming mark, in the preview's coordinates. */
export interface Ring {
	centre: Point;
	radius: number;
}

function distanceToEdge([from, to]: [Point, Point]): number {
	const [dx, dy] = [to.x - from.x, to.y - from.y];
	// A decoder may give a linear code as a line, two of whose edges have no length.
	const along = -(from.x * dx + from.y * dy) / (dx * dx + dy * dy || 1);
	const share = Math.max(0, Math.min(1, along));
	return Math.hypot(from.x + share * dx, from.y + share * dy);
}

function crossesRightward([from, to]: [Point, Point]): boolean {
	return from.y > 0 !== to.y > 0 && from.x - (from.y * (to.x - from.x)) / (to.y - from.y) > 0;
}

/**
 * How far a code lies from the ring's centre, in radii: 0 if it covers the centre, and over 1 if it
 * misses the ring. Null if it has no corners.
 */
export function offAimOf(corners: readonly Point[], { centre, radius }: Ring): number | null {
	if (corners.length === 0) return null;
	const around = corners.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
	const edges = around.map((from, at): [Point, Point] => [from, around[at + 1] ?? around[0]]);
	const coversCentre = edges.filter(crossesRightward).length % 2 === 1;
	return coversCentre ? 0 : Math.min(...edges.map(distanceToEdge)) / radius;
}
