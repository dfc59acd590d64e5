import type { Point } from '@wardline/domain/geo/position'
import { parseCoordinates } from '@wardline/domain/parsing/coordinates'
import { useState } from 'react'
import { useFormats } from '../../../i18n/formats'

interface Pin {
    /** Null while the text is not a position. */
    readonly point: Point | null
    readonly fitKey: string
    readonly movePin: (point: Point) => void
}

/** Ties a pin to a coordinates field. The map follows what is typed or captured, and stays still under a tap. */
export function usePin(text: string, onChange: (text: string) => void): Pin {
    const { coordinates } = useFormats()
    const [tapped, setTapped] = useState<{
        text: string
        fitKey: string
    } | null>(null)
    const parsed = parseCoordinates(text)
    const fitKey = tapped?.text === text ? tapped.fitKey : text
    return {
        point: 'value' in parsed ? parsed.value : null,
        fitKey,
        movePin: (point) => {
            setTapped({ text: coordinates(point), fitKey })
            onChange(coordinates(point))
        },
    }
}
