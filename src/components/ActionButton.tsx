import type { ReactNode } from 'react'
import { usePalette } from '../theme/paperThemes'
import { sizes } from '../theme/tokens'
import { BaseButton } from './BaseButton'
import type { IconName } from './Icon'
import { PressGuard } from './PressGuard'

const MODES = {
    main: 'contained',
    tonal: 'contained-tonal',
    outline: 'outlined',
    quiet: 'text',
    danger: 'outlined',
} as const

interface ActionButtonProps {
    readonly label: string
    readonly onPress: () => void
    /** A screen has one `main` action. */
    readonly kind?: keyof typeof MODES
    readonly icon?: IconName
    readonly busy?: boolean
    readonly disabled?: boolean
    /** Shares a wrapping row with its neighbours, and takes a line of its own where its label would not fit. */
    readonly grow?: boolean
    /** For screen readers, where the label alone does not say what it acts on. */
    readonly accessibilityLabel?: string
    /** Takes a press from the moment that it appears. Only for controls that lead to SOS. */
    readonly immediate?: boolean
}

export function ActionButton({
    label,
    onPress,
    kind = 'main',
    icon,
    busy,
    disabled,
    grow,
    accessibilityLabel,
    immediate,
}: ActionButtonProps): ReactNode {
    const { foreground } = usePalette().bad
    return (
        <PressGuard
            resetKey={label}
            immediate={immediate}
            style={{ flexGrow: grow ? 1 : 0, maxWidth: '100%' }}
        >
            <BaseButton
                label={label}
                mode={MODES[kind]}
                icon={icon}
                busy={busy}
                disabled={disabled}
                accessibilityLabel={accessibilityLabel}
                colours={kind === 'danger' ? { foreground } : undefined}
                minHeight={kind === 'main' ? 56 : sizes.target}
                onPress={onPress}
            />
        </PressGuard>
    )
}
