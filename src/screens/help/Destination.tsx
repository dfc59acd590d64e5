import { toCompassPoint } from '@wardline/domain/alerts/place'
import { bearingBetween, metresBetween } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import type { HelpAssignment } from '@wardline/domain/help/schemas'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { ListRow } from '../../components/ListRow'
import { joinScenes, type MapScene } from '../../components/map/scene'
import { SiteMap } from '../../components/map/SiteMap'
import { Notice } from '../../components/Notice'
import { Panel } from '../../components/Panel'
import { useFix } from '../../context/patroller/useFix'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import { formatAlertLocation } from '../../i18n/formatAlert'
import { useFormats } from '../../i18n/formats'
import { STALE_AFTER } from '../../services/live/roundUrgency'
import { usePalette } from '../../theme/paperThemes'

// On a shorter phone the map would push the note and the instructions out of view.
const MIN_HEIGHT_FOR_MAP_FIRST = 720

function createScene(
    t: TFunction,
    to: Position,
    from: Position | null,
): MapScene {
    const sos = t('emergency.sos')
    return joinScenes(
        {
            markers: [
                {
                    id: 'sos',
                    point: to,
                    kind: 'emergency',
                    tone: 'emergency',
                    text: sos,
                },
            ],
        },
        from
            ? {
                  markers: [
                      {
                          id: 'self',
                          point: from,
                          kind: 'self',
                          tone: 'primary',
                          label: t('help.phone.you'),
                      },
                  ],
                  routes: [{ id: 'way', kind: 'heading', points: [from, to] }],
              }
            : {},
    )
}

interface DestinationProps {
    readonly emergency: NonNullable<HelpAssignment['emergency']>
}

/** Where to go, and what to know on getting there. */
export function Destination({ emergency }: DestinationProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const { primary } = usePalette()
    const { clock, devices } = useServices()
    const now = useNow()
    const fix = useFix()
    const { height, fontScale } = useWindowDimensions()
    const isShort = height < MIN_HEIGHT_FOR_MAP_FIRST * fontScale
    const { position, note, siteName, siteAddress, siteInstructions } =
        emergency
    const phoneNow = now + devices.clock.now() - clock.now()
    const here = fix && phoneNow - fix.at <= STALE_AFTER ? fix : null
    const bearing = here && position && bearingBetween(here, position)
    const way =
        here &&
        position &&
        t('help.phone.way', {
            distance: formats.distance(metresBetween(here, position)),
            direction: t(`alerts.directions.${toCompassPoint(bearing ?? 0)}`),
        })
    const [title = '', ...details] = [
        way,
        formatAlertLocation(t, { ...emergency, site: null }),
        position &&
            now - position.at > STALE_AFTER &&
            t('alerts.details.updated', {
                ago: formats.ago(now - position.at),
            }),
    ].filter((line) => typeof line === 'string')
    const advice = [note && t('help.phone.note', { note }), siteInstructions]
        .filter(Boolean)
        .join('\n')

    const map = position && (
        <View className="max-h-96 min-h-40 grow overflow-hidden rounded-2xl">
            <SiteMap
                scene={createScene(t, position, here)}
                fitKey={String(here !== null)}
            />
        </View>
    )

    return (
        <>
            {!isShort && map}
            <Panel className="px-gutter py-1">
                <ListRow
                    title={title}
                    detail={details.join(' · ')}
                    leading={
                        <View
                            style={{
                                transform: [{ rotate: `${bearing ?? 0}deg` }],
                            }}
                        >
                            <Icon
                                name={way ? 'navigation' : 'map-marker'}
                                size={24}
                                color={primary.foreground}
                            />
                        </View>
                    }
                />
                {siteName ? (
                    <ListRow
                        title={siteName}
                        detail={siteAddress}
                        leading={
                            <Icon name="office-building-outline" size={24} />
                        }
                    />
                ) : null}
            </Panel>
            {advice ? (
                <Notice icon="alert-outline" tone="warn" text={advice} />
            ) : null}
            {isShort && map}
        </>
    )
}
