import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
    FormDialog,
    type DialogAction,
} from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'
import type { NfcState } from '../../../device/tagReader/tagReader'
import { DeviceStatus } from '../shared/DeviceStatus'

type Scanning = NfcState | 'failed'

const LOOKS = {
    ready: { icon: 'nfc', tone: 'primary', words: 'hold' },
    off: { icon: 'nfc-variant-off', tone: 'warn', words: 'nfcOff' },
    absent: { icon: 'cellphone-nfc-off', tone: 'neutral', words: 'nfcAbsent' },
    failed: { icon: 'alert-circle-outline', tone: 'bad', words: 'unread' },
} as const

interface ScanTagDialogProps {
    /** Null where the scan was cancelled. */
    readonly onEnd: (uid: string | null) => void
}

/** Waits for a tag for as long as it is mounted. */
export function ScanTagDialog({ onEnd }: ScanTagDialogProps): ReactNode {
    const { t } = useTranslation()
    const { tagReader, system } = useServices().devices
    const [scanning, setScanning] = useState<Scanning>('ready')
    const tryAgain = (): void => {
        setScanning('ready')
    }

    const scan = useEffectEvent(
        async (signal: AbortSignal): Promise<Scanning> => {
            const state = await tagReader.state()
            if (state !== 'ready') return state
            const uid = await tagReader.read(
                t('admin.checkpoints.hold'),
                signal,
            )
            if (!signal.aborted) onEnd(uid)
            return state
        },
    )

    useEffect(() => {
        if (scanning !== 'ready')
            return system.onForeground(() => {
                setScanning((last) => (last === 'off' ? 'ready' : last))
            })
        const waiting = new AbortController()
        scan(waiting.signal).then(setScanning, () => {
            setScanning('failed')
        })
        return () => {
            waiting.abort()
        }
    }, [scanning, system])

    const actions: Partial<Record<Scanning, DialogAction>> = {
        off: {
            label: t('admin.position.openSettings'),
            onPress: () => void tagReader.openSettings().then(tryAgain),
        },
        failed: { label: t('common.retry'), onPress: tryAgain },
    }
    const { words, ...emblem } = LOOKS[scanning]
    return (
        <FormDialog
            title={t('admin.checkpoints.scan')}
            action={actions[scanning]}
            onDismiss={() => {
                onEnd(null)
            }}
        >
            <DeviceStatus
                {...emblem}
                title={t(`admin.checkpoints.${words}`)}
                hint={t(`admin.checkpoints.${words}Hint`)}
            />
        </FormDialog>
    )
}
