import type { Alert } from '@wardline/domain/alerts/schemas'
import { sitesApi } from '@wardline/domain/sites/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createRoundScene } from '../map/roundScene'
import { joinScenes, type MapMarker } from '../map/scene'
import { SiteMap } from '../map/SiteMap'
import { StatusMessage } from '../StatusMessage'
import { useUnresolvedAlerts } from '../../context/live/useAlerts'
import {
    useBoard,
    usePositions,
    useOptionalRound,
    useSlowNow,
} from '../../context/live/useBoard'
import { useTrail } from '../../context/live/useTrail'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'
import { useFormats } from '../../i18n/formats'
import type { SelectedItem } from '../../stores/selectionStore'
import { isActiveEmergency } from '../../stores/liveStore'
import { usePalette } from '../../theme/paperThemes'
import { patrollerMarkers, sceneOfAlerts } from './liveScene'

const MOST_SITE_PINS = 100
const FEW_SITES = 20

interface LiveMapProps {
    readonly alert?: Alert
    /** The round whose checkpoints and trail are drawn. An alert brings its own. */
    readonly roundId?: string
    readonly siteId?: string
    /** With a caption and zoom buttons. */
    readonly large?: boolean
    /** Given on the desk, whose map shows everyone and not only its subject. */
    readonly onOpen?: (subject: SelectedItem) => void
}

/** The live map, framed on an alert or a round where one is given. */
export function LiveMap({
    alert,
    siteId,
    large,
    onOpen,
    ...given
}: LiveMapProps): ReactNode {
    const roundId = given.roundId ?? alert?.round?.id ?? ''
    const { t } = useTranslation()
    const services = useServices()
    const { page } = usePalette()
    const formats = useFormats()
    const now = useSlowNow()
    const round = useOptionalRound(roundId)
    const siteList = useApiQuery(sitesApi.list).data
    const board = useBoard().data
    const positions = usePositions()
    const unresolved = useUnresolvedAlerts()
    const emergency = alert?.facts.type === 'emergency' ? alert : undefined
    // A round that a colleague is walking says nothing about where the caller has been.
    const trackedId =
        !emergency || emergency.patroller?.id === round?.patroller?.id
            ? roundId
            : ''
    const trail = useTrail(
        trackedId,
        emergency?.id ?? '',
        positions.get(trackedId),
    )

    // Nothing is built above the last hook: the compiler could not keep it, and the map would be redrawn with the banner.
    const lettering = { t, formats, now }
    const subjectId = alert?.id ?? roundId
    const isCall = alert !== undefined && isActiveEmergency(alert)
    const sites = (siteList?.sites ?? []).filter(
        ({ id }) => !siteId || id === siteId,
    )
    const showsEveryone = onOpen !== undefined || isCall
    const rounds = (board ?? []).filter(
        ({ round: { id, site }, urgency }) =>
            id === roundId ||
            (showsEveryone &&
                (!siteId || site.id === siteId || urgency === 'sos')),
    )
    const otherCalls = unresolved.filter(
        (other) =>
            isActiveEmergency(other) &&
            other.id !== alert?.id &&
            (showsEveryone || other.round?.id === roundId),
    )
    const alerts = alert ? [...otherCalls, alert] : otherCalls
    const ofRound = createRoundScene(round?.visits ?? [], trail)
    const live = joinScenes(
        { markers: patrollerMarkers(lettering, rounds, positions, alerts) },
        sceneOfAlerts(lettering, alerts),
    )
    const focus = [
        ...ofRound.markers,
        ...live.markers.filter(({ id }) => id === subjectId || id === roundId),
    ].map(({ point }) => point)
    // Among a few sites, their names say where everyone is. With nobody out, they keep the map from being blank.
    const sitePins = sites.slice(0, MOST_SITE_PINS).map((site): MapMarker => ({
        id: site.id,
        point: site,
        kind: 'pin',
        tone: 'neutral',
        hollow: true,
        label: site.name,
    }))
    const isBlank = live.markers.length === 0 && roundId === ''
    const overview = (siteId && sites[0]?.name) ?? t('desk.allSites')

    function open({ id }: MapMarker): void {
        if (alerts.some((shown) => shown.id === id))
            onOpen?.({ kind: 'alert', id })
        else if (positions.has(id)) onOpen?.({ kind: 'round', id })
        else if (roundId) onOpen?.({ kind: 'round', id: roundId })
        else services.selection.store.setState({ siteId: id })
    }

    const scene = joinScenes(ofRound, live, {
        markers:
            isBlank || (subjectId === '' && sites.length <= FEW_SITES)
                ? sitePins
                : [],
    })
    if (scene.markers.length === 0 && isBlank && siteList)
        return (
            <View
                className="flex-1 overflow-hidden"
                style={{ backgroundColor: page }}
            >
                <StatusMessage
                    icon="map-marker-off-outline"
                    tone="neutral"
                    title={t('desk.noSites')}
                    hint={t('desk.noSitesHint')}
                />
            </View>
        )

    return (
        <SiteMap
            scene={scene}
            fitKey={`${subjectId} ${siteId ?? ''}`}
            focus={focus}
            caption={
                large ? ((alert ?? round)?.site?.name ?? overview) : undefined
            }
            selectedId={roundId}
            controls={large}
            onPressMarker={onOpen && open}
        />
    )
}
