import type { StatusStyle } from '../statusStyles'

/** How far something that a patroller wrote has got. */
export const DELIVERY_STYLES = {
    sent: { icon: 'check', tone: 'neutral' },
    waiting: { icon: 'clock-outline', tone: 'neutral' },
    refused: { icon: 'alert-circle-outline', tone: 'bad' },
} as const satisfies Record<string, StatusStyle>
