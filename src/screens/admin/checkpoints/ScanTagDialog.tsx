import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
    FormDialog,
    type DialogAction,
} from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'
import type { NfcState } from '../../../device/tagReader/tagReader'
import { DeviceStatus } from '../shared/DeviceStatus'

type ScanState = NfcState | 'failed'

const SCAN_STATES = {
    ready: { icon: 'nfc', tone: 'primary', textKey: 'hold' },
    off: { icon: 'nfc-variant-off', tone: 'warn', textKey: 'nfcOff' },
    absent: {
        icon: 'cellphone-nfc-off',
        tone: 'neutral',
        textKey: 'nfcAbsent',
    },
    failed: {
        icon: 'alert-circle-outline',
        tone: 'bad',
        textKey: 'readFailed',
    },
} as const

interface ScanTagDialogProps {
    /** Null where the scan was cancelled. */
    readonly onEnd: (uid: string | null) => void
}

/** Waits for a tag for as long as it is mounted. */
export function ScanTagDialog({ onEnd }: ScanTagDialogProps): ReactNode {
    const { t } = useTranslation()
    const { devices, errorLog } = useServices()
    const { tagReader, system } = devices
    const [scanState, setScanState] = useState<ScanState>('ready')
    const tryAgain = (): void => {
        setScanState('ready')
    }

    const scan = useEffectEvent(
        async (signal: AbortSignal): Promise<ScanState> => {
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
        if (scanState !== 'ready')
            return system.onForeground(() => {
                setScanState((last) => (last === 'off' ? 'ready' : last))
            })
        const controller = new AbortController()
        scan(controller.signal).then(setScanState, (error: unknown) => {
            errorLog.record('nfc.read', error)
            setScanState('failed')
        })
        return () => {
            controller.abort()
        }
    }, [errorLog, scanState, system])

    const actions: Partial<Record<ScanState, DialogAction>> = {
        off: {
            label: t('admin.position.openSettings'),
            onPress: () => void tagReader.openSettings().then(tryAgain),
        },
        failed: { label: t('common.retry'), onPress: tryAgain },
    }
    const { textKey, ...statusStyle } = SCAN_STATES[scanState]
    return (
        <FormDialog
            title={t('admin.checkpoints.scan')}
            action={actions[scanState]}
            onDismiss={() => {
                onEnd(null)
            }}
        >
            <DeviceStatus
                {...statusStyle}
                title={t(`admin.checkpoints.${textKey}`)}
                hint={t(`admin.checkpoints.${textKey}Hint`)}
            />
        </FormDialog>
    )
}
