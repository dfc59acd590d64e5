import type { ReactNode } from 'react'
import { FAB } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import type { IconName } from '../Icon'
import { PressGuard } from '../PressGuard'

interface FloatingActionProps {
    readonly icon: IconName
    readonly label: string
    readonly onPress: () => void
}

export function FloatingAction(action: FloatingActionProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    return (
        <PressGuard resetKey={action.label}>
            <FAB
                color={onPrimary}
                style={{ backgroundColor: primary.foreground }}
                {...action}
            />
        </PressGuard>
    )
}
