import { useIsFocused, usePreventRemove } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from './FormDialog'

interface DiscardGuardProps {
    /** Usually the `unsaved` of a draft. */
    readonly when: boolean
    /** For input that is stored, and would otherwise outlast the screen. */
    readonly onDiscard?: () => void
}

/** Asks before a screen with unsaved input is left. */
export function DiscardGuard({
    when,
    onDiscard,
}: DiscardGuardProps): ReactNode {
    const { t } = useTranslation()
    const [blockedNavigation, setBlockedNavigation] = useState<{
        repeat: () => void
    } | null>(null)
    const [discarded, setDiscarded] = useState(false)
    usePreventRemove(when && !discarded, setBlockedNavigation)
    const isFocused = useIsFocused()
    // Losing focus, as to SOS, closes the dialog. The next attempt to leave opens it again.
    useEffect(
        () => () => {
            setBlockedNavigation(null)
        },
        [isFocused],
    )

    if (!blockedNavigation || discarded) return null
    const discard = (): void => {
        setDiscarded(true)
        onDiscard?.()
        blockedNavigation.repeat()
    }
    return (
        <FormDialog
            title={t('common.discardTitle')}
            text={t('common.discardHint')}
            dismissLabel={t('common.keepEditing')}
            action={{
                label: t('common.discard'),
                destructive: true,
                onPress: discard,
            }}
            onDismiss={() => {
                setBlockedNavigation(null)
            }}
        />
    )
}
