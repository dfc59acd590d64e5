/** A point in the drawing: along its two ground axes, and above the ground. */
export type Point3D = readonly [x: number, y: number, z?: number]

export function project([x, y, z = 0]: Point3D): { cx: number; cy: number } {
    return { cx: (x - y) * 30, cy: (x + y) * 17 - z * 34 }
}

export function toSvgPoints(...points: Point3D[]): string {
    return points
        .map(project)
        .map(({ cx, cy }) => `${cx.toFixed(1)},${cy.toFixed(1)}`)
        .join(' ')
}
