import type { ReactNode } from 'react'
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper'
import { PressGuard } from './PressGuard'

/** A row, card or strip that can be pressed. */
export function Touchable(props: Readonly<TouchableRippleProps>): ReactNode {
    return (
        <PressGuard>
            <TouchableRipple role="button" {...props} />
        </PressGuard>
    )
}
