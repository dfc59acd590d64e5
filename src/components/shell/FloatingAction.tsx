import type { ReactNode } from 'react'
import { FAB } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import type { GlyphName } from '../Glyph'
import { PressGuard } from '../PressGuard'

interface FloatingActionProps {
    readonly icon: GlyphName
    readonly label: string
    readonly onPress: () => void
}

export function FloatingAction(action: FloatingActionProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    return (
        <PressGuard subject={action.label}>
            <FAB
                color={onPrimary}
                style={{ backgroundColor: primary.ink }}
                {...action}
            />
        </PressGuard>
    )
}
