export type Tone = 'neutral' | 'primary' | 'good' | 'warn' | 'bad' | 'emergency'

/** `foreground` is for text and icons, and keeps its contrast on `background`. Except for an emergency's, it does on the page and on cards too. */
export interface ToneColours {
    readonly foreground: string
    readonly background: string
}

export interface Palette extends Record<Tone, ToneColours> {
    readonly page: string
    readonly card: string
    readonly raised: string
    readonly mapBackground: string
    readonly text: string
    readonly muted: string
    readonly hairline: string
    readonly onPrimary: string
}

const emergency = { foreground: '#FFFFFF', background: '#D11F2F' }

export const lightPalette: Palette = {
    page: '#F6F8FD',
    card: '#FFFFFF',
    raised: '#EBEFF9',
    mapBackground: '#EBEFF9',
    text: '#141B2D',
    muted: '#515D78',
    hairline: '#D3DAEA',
    onPrimary: '#FFFFFF',
    neutral: { foreground: '#515D78', background: '#EBEFF9' },
    primary: { foreground: '#2450C8', background: '#DCE5FF' },
    good: { foreground: '#116B3B', background: '#D7F3E1' },
    warn: { foreground: '#7D5200', background: '#FFEBC2' },
    bad: { foreground: '#AD2420', background: '#FFE0DC' },
    emergency,
}

export const darkPalette: Palette = {
    page: '#0D1220',
    card: '#151C2E',
    raised: '#1E273D',
    mapBackground: '#111828',
    text: '#E6EAF5',
    muted: '#A3AEC7',
    hairline: '#2E3A56',
    onPrimary: '#0A2466',
    neutral: { foreground: '#A3AEC7', background: '#1E273D' },
    primary: { foreground: '#9DB8FF', background: '#22386F' },
    good: { foreground: '#6FD99B', background: '#123826' },
    warn: { foreground: '#FFC457', background: '#42300A' },
    bad: { foreground: '#FFA79E', background: '#4A1A1A' },
    emergency,
}

/** In points. Each is a Tailwind size too: `p-gutter`, `min-h-target`, `max-w-form`, `w-pane`. */
export const sizes = {
    gutter: 16,
    radius: 16,
    target: 48,
    rail: 84,
    /** A list beside its detail. */
    pane: 360,
    form: 640,
    content: 1120,
    /** Under this width, divided by the font scale, text counts as large. */
    narrow: 270,
    /** From here on, tabs become a rail. */
    wide: 900,
    /** Under this height, divided by the font scale, little can stay pinned. */
    short: 500,
} as const
