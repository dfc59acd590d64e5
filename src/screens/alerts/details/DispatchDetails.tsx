import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, type IconName } from '../../../components/Icon'
import { IconAction } from '../../../components/IconAction'
import { AppText } from '../../../components/AppText'
import { useAlertPosition } from '../../../context/live/useBoard'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../../context/ServicesContext'
import { useNow } from '../../../context/useNow'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { useFormats } from '../../../i18n/formats'
import { STALE_AFTER } from '../../../services/live/roundUrgency'
import { isActiveEmergency } from '../../../stores/liveStore'

interface DetailRowProps {
    readonly icon: IconName
    readonly title: string
    readonly detail: ReactNode
    readonly copy?: { readonly what: string; readonly text: string }
}

function DetailRow({ icon, title, detail, copy }: DetailRowProps): ReactNode {
    const { t } = useTranslation()
    const { devices, errorLog, toast } = useServices()
    return (
        <View className="min-h-target flex-row items-center gap-3">
            <Icon name={icon} size={22} />
            <View className="flex-1 py-1">
                <AppText selectable variant="titleSmall">
                    {title}
                </AppText>
                {detail ? (
                    <AppText selectable variant="bodySmall" tone="neutral">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {copy && (
                <View className="-mx-3">
                    <IconAction
                        icon="content-copy"
                        size={18}
                        tone="neutral"
                        label={t('alerts.actions.copy', { what: copy.what })}
                        onPress={() => {
                            devices.system.copy(copy.text).then(
                                () => {
                                    toast(t('alerts.actions.copied'))
                                },
                                (error: unknown) => {
                                    errorLog.record('clipboard', error)

                                    toast(t('alerts.actions.couldNotCopy'))
                                },
                            )
                        }}
                    />
                </View>
            )}
        </View>
    )
}

function PositionAge({
    position: { at },
}: {
    readonly position: Position
}): ReactNode {
    const { t } = useTranslation()
    const { ago } = useFormats()
    const age = useNow() - at
    return (
        <AppText
            variant="bodySmall"
            tone={age > STALE_AFTER ? 'warn' : 'neutral'}
            tabular
        >
            {t('alerts.details.updated', { ago: ago(age) })}
        </AppText>
    )
}

interface DispatchDetailsProps {
    readonly alert: Alert
    readonly details: AlertDetails | undefined
}

/** What an operator reads out to the police or pastes to a mobile unit. */
export function DispatchDetails({
    alert,
    details,
}: DispatchDetailsProps): ReactNode {
    const { t } = useTranslation()
    const { coordinates, distance, dayAndTime } = useFormats()
    const position = useAlertPosition(alert)
    const { site } = alert
    const isEmergencyActive = isActiveEmergency(alert)
    const name = getPatrollerName(t, alert)
    const formatPhone = usePhoneFormat()
    const phone = details?.patrollerPhone

    return (
        <View>
            {position && (
                <DetailRow
                    icon="map-marker"
                    title={coordinates(position)}
                    detail={
                        <>
                            {position.accuracyM !== null &&
                                `${t('alerts.details.accuracy', { distance: distance(position.accuracyM) })} · `}
                            {isEmergencyActive ? (
                                <PositionAge position={position} />
                            ) : (
                                dayAndTime(position.at, alert.clock)
                            )}
                        </>
                    }
                    copy={{
                        what: t('alerts.details.coordinates'),
                        text: coordinates(position),
                    }}
                />
            )}
            {isEmergencyActive && !position && (
                <DetailRow
                    icon="map-marker-question-outline"
                    title={t('alerts.details.noPosition')}
                    detail={
                        alert.cutOff
                            ? t(`cutOff.${alert.cutOff}.brief`)
                            : t('alerts.details.noPositionHint')
                    }
                />
            )}
            {site && (
                <DetailRow
                    icon="office-building-outline"
                    title={site.name}
                    detail={details?.siteAddress}
                    copy={
                        details?.siteAddress
                            ? {
                                  what: t('alerts.details.address'),
                                  text: `${site.name}, ${details.siteAddress}`,
                              }
                            : undefined
                    }
                />
            )}
            {phone ? (
                <DetailRow
                    icon="cellphone"
                    title={formatPhone(phone)}
                    detail={t('alerts.details.phoneOf', { name })}
                    copy={{ what: t('alerts.details.phone'), text: phone }}
                />
            ) : null}
            {isEmergencyActive && phone === null && (
                <DetailRow
                    icon="phone-off-outline"
                    title={t('alerts.details.noPhone')}
                    detail={t('alerts.details.noPhoneHint')}
                />
            )}
        </View>
    )
}
