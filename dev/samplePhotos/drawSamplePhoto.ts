import { box, disc, repeat } from './shapes.ts'
import { SUBJECTS } from './subjects.ts'

const COLOURS = ['#3f6fb5', '#2f8577', '#a9553f', '#6b62ad', '#4c7d4a'] as const

const LIGHTING = `<defs>
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#0c1430"/><stop offset="1" stop-color="#3a4a7c"/></linearGradient>
<linearGradient id="ground" x2="0" y2="1"><stop stop-color="#252d42"/><stop offset="1" stop-color="#111624"/></linearGradient>
<linearGradient id="beam" x2="0" y2="1"><stop stop-color="#ffe2a1" stop-opacity=".42"/><stop offset="1" stop-color="#ffe2a1" stop-opacity="0"/></linearGradient>
<radialGradient id="glow"><stop stop-color="#ffe2a1" stop-opacity=".6"/><stop offset="1" stop-color="#ffe2a1" stop-opacity="0"/></radialGradient>
</defs>`

/** Whole numbers below a limit, seeded by the text. */
function createSeededRandom(text: string): (limit: number) => number {
    const modulus = 2 ** 31 - 1
    let state = Array.from(text).reduce(
        (sum, letter) => (sum * 31 + letter.charCodeAt(0)) % modulus,
        7,
    )
    return (limit) => {
        state = (state * 48_271) % modulus
        return state % limit
    }
}

function skyline(random: (limit: number) => number): string {
    return repeat(10, (block) => {
        const [left, top] = [block * 82, 270 + random(130)]
        const windows = repeat(4, () =>
            box(
                left + 12 + random(4) * 15,
                top + 14 + random(5) * 18,
                7,
                9,
                '#f6d98f8c',
            ),
        )
        return box(left, top, 76, 480 - top, '#1a2340') + windows
    })
}

/** A place at night as SVG, four wide by three high. The same subject always gives the same picture. */
export function drawSamplePhoto(subject: string, width = 800): string {
    const random = createSeededRandom(subject)
    const { draw } =
        SUBJECTS.find(({ pattern }) => pattern.test(subject)) ??
        SUBJECTS[random(SUBJECTS.length)] ??
        SUBJECTS[0]
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${width * 0.75}" viewBox="0 0 800 600">`,
        LIGHTING,
        box(0, 0, 800, 480, 'url(#sky)'),
        repeat(36, () =>
            disc(random(800), random(260), 1 + random(2) / 2, '#ffffff99'),
        ),
        disc(560 + random(180), 40 + random(24), 18, '#e8edfb'),
        skyline(random),
        box(0, 480, 800, 120, 'url(#ground)'),
        ...draw(COLOURS[random(COLOURS.length)] ?? COLOURS[0]),
        '</svg>',
    ].join('')
}
