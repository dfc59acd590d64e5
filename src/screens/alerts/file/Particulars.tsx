import type { Alert, AlertFile } from '@wardline/domain/alerts/schemas'
import type { Position } from '@wardline/domain/geo/position'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Glyph, type GlyphName } from '../../../components/Glyph'
import { IconAction } from '../../../components/IconAction'
import { Words } from '../../../components/Words'
import { useAlertPosition } from '../../../context/live/useBoard'
import { useServices } from '../../../context/ServicesContext'
import { useNow } from '../../../context/useNow'
import { patrollerName } from '../../../i18n/alertSentence'
import { useFormats } from '../../../i18n/formats'
import { STALE_AFTER } from '../../../services/live/roundPulse'
import { needsHelp } from '../../../stores/liveStore'

interface ParticularProps {
    readonly icon: GlyphName
    readonly title: string
    readonly detail: ReactNode
    readonly copy?: { readonly what: string; readonly text: string }
}

function Particular({ icon, title, detail, copy }: ParticularProps): ReactNode {
    const { t } = useTranslation()
    const { devices, toast } = useServices()
    return (
        <View className="min-h-target flex-row items-center gap-3">
            <Glyph name={icon} size={22} />
            <View className="flex-1 py-1">
                <Words selectable variant="titleSmall">
                    {title}
                </Words>
                {detail ? (
                    <Words selectable variant="bodySmall" tone="neutral">
                        {detail}
                    </Words>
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
                            devices.handset.copy(copy.text).then(
                                () => {
                                    toast(t('alerts.actions.copied'))
                                },
                                () => {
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

function Freshness({
    position: { at },
}: {
    readonly position: Position
}): ReactNode {
    const { t } = useTranslation()
    const { ago } = useFormats()
    const age = useNow() - at
    return (
        <Words
            variant="bodySmall"
            tone={age > STALE_AFTER ? 'warn' : 'neutral'}
            figures
        >
            {t('alerts.file.updated', { ago: ago(age) })}
        </Words>
    )
}

interface ParticularsProps {
    readonly alert: Alert
    readonly file: AlertFile | undefined
}

/** What an operator reads out to the police or pastes to a mobile unit. */
export function Particulars({ alert, file }: ParticularsProps): ReactNode {
    const { t } = useTranslation()
    const { coordinates, distance, dayAndTime } = useFormats()
    const position = useAlertPosition(alert)
    const { site } = alert
    const isCall = needsHelp(alert)
    const name = patrollerName(t, alert)
    const phone = file?.patrollerPhone

    return (
        <View>
            {position && (
                <Particular
                    icon="map-marker"
                    title={coordinates(position)}
                    detail={
                        <>
                            {position.accuracyM !== null &&
                                `${t('alerts.file.accuracy', { distance: distance(position.accuracyM) })} · `}
                            {isCall ? (
                                <Freshness position={position} />
                            ) : (
                                dayAndTime(position.at, alert.clock)
                            )}
                        </>
                    }
                    copy={{
                        what: t('alerts.file.coordinates'),
                        text: coordinates(position),
                    }}
                />
            )}
            {isCall && !position && (
                <Particular
                    icon="map-marker-question-outline"
                    title={t('alerts.file.noPosition')}
                    detail={
                        alert.cutOff
                            ? t(`cutOff.${alert.cutOff}.brief`)
                            : t('alerts.file.noPositionHint')
                    }
                />
            )}
            {site && (
                <Particular
                    icon="office-building-outline"
                    title={site.name}
                    detail={file?.siteAddress}
                    copy={
                        file?.siteAddress
                            ? {
                                  what: t('alerts.file.address'),
                                  text: `${site.name}, ${file.siteAddress}`,
                              }
                            : undefined
                    }
                />
            )}
            {phone ? (
                <Particular
                    icon="cellphone"
                    title={phone}
                    detail={t('alerts.file.phoneOf', { name })}
                    copy={{ what: t('alerts.file.phone'), text: phone }}
                />
            ) : null}
            {isCall && phone === null && (
                <Particular
                    icon="phone-off-outline"
                    title={t('alerts.file.noPhone')}
                    detail={t('alerts.file.noPhoneHint')}
                />
            )}
        </View>
    )
}
