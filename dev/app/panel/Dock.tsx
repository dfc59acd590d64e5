import { type ReactNode, useLayoutEffect } from 'react'
import { View } from 'react-native'
import { usePalette } from '../../../src/theme/paperThemes'

interface DockProps {
    readonly label: string
    readonly edge: 'right' | 'bottom'
    readonly size: number
    readonly children: ReactNode
}

/** A strip along one edge of the browser's window. The app makes room for it, so it covers nothing, and no dialog covers it. */
export function Dock({ label, edge, size, children }: DockProps): ReactNode {
    const { card, hairline } = usePalette()

    useLayoutEffect(() => {
        const app = document.getElementById('root')?.style
        app?.setProperty(`padding-${edge}`, `${size}px`)
        return () => {
            app?.removeProperty(`padding-${edge}`)
        }
    }, [edge, size])

    return (
        <View
            role="complementary"
            aria-label={label}
            className={
                edge === 'right'
                    ? 'fixed inset-y-0 right-0 border-l'
                    : 'fixed inset-x-0 bottom-0 border-t'
            }
            style={{
                backgroundColor: card,
                borderColor: hairline,
                [edge === 'right' ? 'width' : 'height']: size,
            }}
        >
            {children}
        </View>
    )
}
