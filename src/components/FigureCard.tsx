import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import type { Tone } from '../theme/tokens'
import { useLargeText } from '../theme/useLargeText'
import { Panel } from './Panel'
import { AppText } from './AppText'

const MIN_CELL_WIDTH = 88

export interface Figure {
    readonly label: string
    readonly value: string | number
    readonly tone?: Tone
    readonly onPress?: () => void
}

interface FigureCardProps {
    readonly figures: readonly Figure[]
}

/** A zero that may be out of date would reassure, so it is shown as unknown. */
export function countOrDash(
    count: number | undefined,
    isStale: boolean,
): Figure['value'] {
    return count === undefined || (isStale && count === 0) ? '–' : count
}

function FigureCell({ label, value, tone, onPress }: Figure): ReactNode {
    const { fontScale } = useWindowDimensions()
    const isRow = useLargeText()
    const cell = {
        'aria-label': `${label}: ${value}`,
        accessible: true,
        style: {
            flexGrow: 1,
            flexBasis: isRow ? '100%' : MIN_CELL_WIDTH * fontScale,
        },
    } as const
    const content = (
        <View
            className={`grow items-center justify-between ${isRow ? 'flex-row flex-wrap gap-x-2 px-3' : 'px-1'} ${isRow && !onPress ? 'py-1' : 'py-3'}`}
        >
            <AppText variant="bodySmall" tone="neutral" centred>
                {label}
            </AppText>
            <AppText variant="titleLarge" tone={tone} tabular centred>
                {value}
            </AppText>
        </View>
    )
    return onPress ? (
        <TouchableRipple role="button" onPress={onPress} {...cell}>
            {content}
        </TouchableRipple>
    ) : (
        <View role="group" {...cell}>
            {content}
        </View>
    )
}

/** The summary card above a list. */
export function FigureCard({ figures }: FigureCardProps): ReactNode {
    return (
        <Panel className="flex-row flex-wrap">
            {figures.map((figure) => (
                <FigureCell key={figure.label} {...figure} />
            ))}
        </Panel>
    )
}
