export type Tone = 'neutral' | 'primary' | 'good' | 'warn' | 'bad' | 'emergency'

/** `ink` is for text and icons, and keeps its contrast on `fill`. Except for an emergency's, it does on the page and on cards too. */
export interface Tint {
    readonly ink: string
    readonly fill: string
}

export interface Palette extends Record<Tone, Tint> {
    readonly page: string
    readonly card: string
    readonly raised: string
    /** The map's background. */
    readonly ground: string
    readonly text: string
    readonly muted: string
    readonly hairline: string
    readonly onPrimary: string
}

const emergency = { ink: '#FFFFFF', fill: '#D11F2F' }

export const lightPalette: Palette = {
    page: '#F6F8FD',
    card: '#FFFFFF',
    raised: '#EBEFF9',
    ground: '#EBEFF9',
    text: '#141B2D',
    muted: '#515D78',
    hairline: '#D3DAEA',
    onPrimary: '#FFFFFF',
    neutral: { ink: '#515D78', fill: '#EBEFF9' },
    primary: { ink: '#2450C8', fill: '#DCE5FF' },
    good: { ink: '#116B3B', fill: '#D7F3E1' },
    warn: { ink: '#7D5200', fill: '#FFEBC2' },
    bad: { ink: '#AD2420', fill: '#FFE0DC' },
    emergency,
}

export const darkPalette: Palette = {
    page: '#0D1220',
    card: '#151C2E',
    raised: '#1E273D',
    ground: '#111828',
    text: '#E6EAF5',
    muted: '#A3AEC7',
    hairline: '#2E3A56',
    onPrimary: '#0A2466',
    neutral: { ink: '#A3AEC7', fill: '#1E273D' },
    primary: { ink: '#9DB8FF', fill: '#22386F' },
    good: { ink: '#6FD99B', fill: '#123826' },
    warn: { ink: '#FFC457', fill: '#42300A' },
    bad: { ink: '#FFA79E', fill: '#4A1A1A' },
    emergency,
}

/** In points. Each is a Tailwind size too: `p-gutter`, `min-h-target`, `max-w-form`, `w-pane`. */
export const measures = {
    gutter: 16,
    radius: 16,
    target: 48,
    /** A list beside its detail. */
    pane: 360,
    form: 640,
    sheet: 1120,
    /** From here on, tabs become a rail. */
    wide: 900,
} as const
