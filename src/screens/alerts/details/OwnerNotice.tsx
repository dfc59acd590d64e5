import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { PressScope } from '../../../components/PressGuard'
import { ALERT_STATUS_STYLES } from '../../../components/statusStyles'
import { useAlertAction } from '../../../context/live/useAlertAction'
import { useServices } from '../../../context/ServicesContext'
import { useMembership } from '../../../context/useMembership'
import { formatSelfResolution } from '../../../i18n/formatAlert'
import { useFormats } from '../../../i18n/formats'

/** Who has the alert or resolved it, or why nobody has it any more. A colleague can take it over from here. */
export function OwnerNotice({ alert }: { readonly alert: Alert }): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const { alertActions } = useServices()
    const { user } = useMembership()
    const { run } = useAlertAction((reason) =>
        t('handover.notTakenOver', { reason }),
    )
    const { status, acknowledged, resolved, ownerLeft, clock } = alert
    if (ownerLeft)
        return (
            <Notice
                icon="logout"
                tone="warn"
                text={t('handover.ringsAgain', {
                    reason: t(`handover.left.${ownerLeft.reason}`, {
                        name: ownerLeft.name,
                    }),
                })}
            />
        )

    const lastAction = resolved ?? acknowledged
    if (status === 'open' || !lastAction) return null
    const { by } = lastAction
    const step = !resolved && acknowledged?.takenOver ? 'takenOver' : status
    const time = formats.time(lastAction.at, clock)
    const resolvedItself = [
        t('alerts.details.resolvedItself', { time }),
        formatSelfResolution(t, alert),
    ]
        .filter(Boolean)
        .join('. ')
    return (
        <PressScope resetKey={by?.id ?? ''}>
            <Notice
                {...ALERT_STATUS_STYLES[status]}
                text={
                    by
                        ? t(`alerts.details.${step}By`, {
                              name: by.name,
                              time,
                          })
                        : resolvedItself
                }
                action={
                    !resolved && by && by.id !== user.id
                        ? {
                              label: t('handover.takeOver'),
                              onPress: () => {
                                  run(() => alertActions.takeOver(alert, by.id))
                              },
                          }
                        : undefined
                }
            />
        </PressScope>
    )
}
