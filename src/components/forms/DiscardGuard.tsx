import { useIsFocused, usePreventRemove } from 'expo-router'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from './FormDialog'

interface DiscardGuardProps {
    /** Usually the `unsaved` of a draft. */
    readonly when: boolean
}

/** Asks before a screen with unsaved input is left. */
export function DiscardGuard({ when }: DiscardGuardProps): ReactNode {
    const { t } = useTranslation()
    const [heldBack, setHeldBack] = useState<{ repeat: () => void } | null>(
        null,
    )
    const [discarded, setDiscarded] = useState(false)
    usePreventRemove(when && !discarded, setHeldBack)
    const isFocused = useIsFocused()
    // A question that was left for SOS is asked afresh by the next attempt to leave.
    useEffect(
        () => () => {
            setHeldBack(null)
        },
        [isFocused],
    )

    if (!heldBack || discarded) return null
    const discard = (): void => {
        setDiscarded(true)
        heldBack.repeat()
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
                setHeldBack(null)
            }}
        />
    )
}
