import { expect, test } from '@jest/globals'
import { metresBetween, offsetPoint } from '@wardline/domain/geo/distance'
import * as fc from 'fast-check'
import { groupForView, groupMarkers, nextMember } from './clusters'
import { getLabelAlign, MARKER_SIZES, placeMarkers } from './placement'
import {
    fitCamera,
    isInside,
    metresPerPixel,
    toPixel,
    toPoint,
    ZOOM,
    zoomCamera,
} from './viewport'

const size = { width: 390, height: 260 }
const anywhere = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lng: fc.constantFrom(-180, -73.9, 0, 139.7, 179.9999),
})
const around = fc.array(fc.tuple(fc.nat(5000), fc.nat(359)), {
    minLength: 1,
    maxLength: 20,
})
const spot = { lat: 51.5, lng: 0 }
const marker = (id, kind = 'patroller', point = spot) => ({
    id,
    kind,
    point,
    tone: 'primary',
    label: `Guard ${id}`,
})

test('fitting shows every point, on the date line too', async () => {
    await fc.assert(
        fc.property(anywhere, around, (centre, offsets) => {
            const points = offsets.map(([metres, bearing]) =>
                offsetPoint(centre, metres, bearing),
            )
            const view = { ...fitCamera(points, size), ...size }

            expect(
                points.filter(
                    (point) => !isInside(view, toPixel(view, point), 20),
                ),
            ).toEqual([])
            expect(view.zoom).toBeGreaterThan(9)
        }),
        { seed: 4 },
    )
})

test('zooming keeps what is under the finger, and the scale is true', async () => {
    await fc.assert(
        fc.property(
            anywhere,
            fc.nat(390),
            fc.integer({ min: -2, max: 5 }),
            (centre, x, levels) => {
                const view = { centre, zoom: 17, ...size }
                const after = {
                    ...zoomCamera(view, levels, { x, y: 40 }),
                    ...size,
                }

                expect(
                    metresBetween(
                        toPoint(view, { x, y: 40 }),
                        toPoint(after, { x, y: 40 }),
                    ),
                ).toBeLessThan(0.01)
                expect(
                    metresBetween(centre, toPoint(view, { x: 295, y: 130 })) /
                        metresPerPixel(view),
                ).toBeCloseTo(100, 0)
            },
        ),
        { seed: 5 },
    )
})

test.each([ZOOM.min, 12, ZOOM.max])(
    'at zoom %i, patrollers on one spot cluster, but not an emergency or the selected one',
    (level) => {
        const { singles, clusters } = groupMarkers(
            [marker('a'), marker('b'), marker('c'), marker('sos', 'emergency')],
            level,
            'b',
        )

        expect(singles.map(({ id }) => id)).toEqual(['b', 'sos'])
        expect(clusters.map(({ members }) => members.length)).toEqual([2])
        expect(nextMember(clusters[0], 'b').id).toBe('c')
    },
)

test('where labels would cover each other, the emergency keeps its own and is drawn last', () => {
    const placed = placeMarkers(
        {
            circles: [],
            routes: [],
            markers: [
                marker('sos', 'emergency'),
                marker('a'),
                marker('gate', 'checkpoint'),
            ],
        },
        { centre: spot, zoom: 17, ...size },
    )

    expect(
        placed.map(({ marker: { id }, labelBox }) => [
            id,
            labelBox !== undefined,
        ]),
    ).toEqual([
        ['gate', false],
        ['a', true],
        ['sos', true],
    ])
})

test('a thousand patrollers across a city are a few dozen dots that add up to a thousand', () => {
    const markers = Array.from({ length: 1000 }, (_, index) =>
        marker(
            String(index),
            'patroller',
            offsetPoint(spot, 300 * Math.sqrt(index), index * 137.5),
        ),
    )
    const monitor = { width: 1000, height: 900 }

    const { singles, clusters } = groupForView(markers, {
        ...fitCamera(
            markers.map(({ point }) => point),
            monitor,
        ),
        ...monitor,
    })

    expect(singles.length + clusters.length).toBeLessThanOrEqual(50)
    expect([
        ...singles,
        ...clusters.flatMap(({ members }) => members),
    ]).toHaveLength(1000)
})

test('a label avoids a route that runs straight through its place', () => {
    const points = [offsetPoint(spot, 80, 0), spot, offsetPoint(spot, 80, 180)]
    const scene = {
        markers: [marker('gate', 'checkpoint')],
        circles: [],
        routes: [{ id: 'planned', kind: 'planned', points }],
    }

    const [{ at, labelBox }] = placeMarkers(scene, {
        centre: spot,
        zoom: 17,
        ...size,
    })

    expect(labelBox.left).toBeGreaterThan(at.x)
    expect(getLabelAlign(labelBox, at)).toBe('left')
})

test.each([5, 25, 40, 200])(
    'a label stays by its checkpoint, with a radius of %i m',
    (radiusM) => {
        const scene = {
            markers: [marker('gate', 'checkpoint')],
            circles: [{ id: 'gate', centre: spot, radiusM, tone: 'neutral' }],
            routes: [],
        }

        const [{ at, labelBox }] = placeMarkers(scene, {
            centre: spot,
            zoom: 17,
            ...size,
        })

        expect(
            Math.abs(labelBox.top + labelBox.height / 2 - at.y),
        ).toBeLessThanOrEqual(MARKER_SIZES.checkpoint)
    },
)
