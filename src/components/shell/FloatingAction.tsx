import type { ReactNode } from 'react'
import { FAB } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { useLargeText } from '../../theme/useLargeText'
import { ActionButton } from '../ActionButton'
import type { IconName } from '../Icon'
import { PressGuard } from '../PressGuard'

interface FloatingActionProps {
    readonly icon: IconName
    readonly label: string
    readonly onPress: () => void
}

export function FloatingAction(action: FloatingActionProps): ReactNode {
    const { primary, onPrimary } = usePalette()
    if (useLargeText()) return <ActionButton {...action} />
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
