import { useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useAlert } from '../../../context/live/useAlerts'
import { ResolveDialog } from './ResolveDialog'

interface OpenDialogProps {
    readonly alertId: string
    readonly onDismiss: () => void
}

function OpenDialog({ alertId, onDismiss }: OpenDialogProps): ReactNode {
    const { alert } = useAlert(alertId)
    return alert && <ResolveDialog alert={alert} onDismiss={onDismiss} />
}

interface ResolveDialogState {
    readonly dialog: ReactNode
    readonly beginResolving: () => void
}

/** The screen renders the dialog, because narrowing the window unmounts the alert's panel. */
export function useResolveDialog(alertId: string | null): ResolveDialogState {
    const isFocused = useIsFocused()
    const [openId, setOpenId] = useState<string | null>(null)
    if (openId && (openId !== alertId || !isFocused)) setOpenId(null)
    return {
        dialog: openId !== null && (
            <OpenDialog
                alertId={openId}
                onDismiss={() => {
                    // A slow save can end after another alert's dialog has opened.
                    setOpenId((open) => (open === openId ? null : open))
                }}
            />
        ),
        beginResolving: () => {
            setOpenId(alertId)
        },
    }
}
