import type { Fix } from '@wardline/domain/geo/position'
import { evaluatePosition } from '@wardline/domain/rounds/evidence'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../../components/forms/FormDialog'
import { useServices } from '../../../context/ServicesContext'
import { useFormats } from '../../../i18n/formats'
import { DeviceStatus } from '../shared/DeviceStatus'

interface CapturePositionDialogProps {
    /** Takes only a fix that would itself pass a checkpoint, since every later visit is measured from it. */
    readonly precise: boolean
    readonly onUse: (fix: Fix) => void
    readonly onDismiss: () => void
}

/** Shows the accuracy as it improves, and leaves the moment of capture to the person standing there. */
export function CapturePositionDialog({
    precise,
    onUse,
    onDismiss,
}: CapturePositionDialogProps): ReactNode {
    const { t } = useTranslation()
    const { locator, clock } = useServices().devices
    const { distance } = useFormats()
    const [latest, setLatest] = useState<{
        fix: Fix
        isUsable: boolean
    } | null>(null)

    useEffect(
        () =>
            locator.watch((fix) => {
                const { shortfall } = evaluatePosition(
                    { ...fix, radiusM: 0 },
                    fix,
                    clock.now(),
                )
                // A replayed fix may be from the previous checkpoint.
                if (shortfall !== 'stale_fix')
                    setLatest({ fix, isUsable: shortfall === null })
            }),
        [locator, clock],
    )

    const title = t('admin.position.dialogTitle')
    if (!latest)
        return (
            <FormDialog title={title} onDismiss={onDismiss}>
                <DeviceStatus
                    icon="crosshairs"
                    tone="primary"
                    title={t('admin.position.waiting')}
                    hint={t('admin.position.waitingHint')}
                />
            </FormDialog>
        )

    const { fix, isUsable } = latest
    const warning = fix.mocked
        ? t('admin.position.mocked')
        : t('admin.position.weak')
    const use = {
        label: t('admin.position.use'),
        onPress: () => {
            onUse(fix)
        },
    }
    return (
        <FormDialog
            title={title}
            action={isUsable || !precise ? use : undefined}
            onDismiss={onDismiss}
        >
            <DeviceStatus
                icon="crosshairs-gps"
                tone={isUsable ? 'good' : 'warn'}
                title={
                    fix.accuracyM === null
                        ? t('admin.position.waiting')
                        : t('admin.position.accuracy', {
                              accuracy: distance(fix.accuracyM),
                          })
                }
                hint={isUsable ? t('admin.position.accuracyHint') : warning}
            />
        </FormDialog>
    )
}
