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
import { useLiveRecords } from '../../context/live/useLiveRecords'
import { useRoundTracks, useTrail } from '../../context/live/useTrail'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'
import { useFormats } from '../../i18n/formats'
import type { SelectedItem } from '../../stores/selectionStore'
import { isActiveEmergency } from '../../stores/liveStore'
import { usePalette } from '../../theme/paperThemes'
import {
    createPatrollerMarkers,
    createAlertsScene,
    createHelperScene,
} from './liveScene'

const MAX_SITE_PINS = 100
const MAX_SITES_ALWAYS_PINNED = 20

interface LiveMapProps {
    readonly alert?: Alert
    /** The round whose checkpoints and trail are drawn. An alert brings its own. */
    readonly roundId?: string
    readonly siteId?: string
    /** With a caption and zoom buttons. */
    readonly large?: boolean
    /** Passed by the desk, whose map shows every patroller and not only the selected alert or round. */
    readonly onOpen?: (subject: SelectedItem) => void
}

/** The live map, fitted to an alert or a round where one is given. */
export function LiveMap({
    alert,
    siteId,
    large,
    onOpen,
    ...props
}: LiveMapProps): ReactNode {
    const roundId = props.roundId ?? alert?.round?.id ?? ''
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
    const requests = useLiveRecords('help_request')
    const emergency = alert?.facts.type === 'emergency' ? alert : undefined
    // A colleague's track says nothing about where the sender of the SOS has been.
    const trackedId =
        !emergency || emergency.patroller?.id === round?.patroller?.id
            ? roundId
            : ''
    const trail = useTrail(
        trackedId,
        emergency?.id ?? '',
        positions.get(trackedId),
    )
    const tracks = useRoundTracks(trackedId)

    // Derive values only below the last hook. React Compiler cannot memoise them above it, and the map would re-render with the banner.
    const labelContext = { t, formats, now }
    const subjectId = alert?.id ?? roundId
    const isEmergencyActive = alert !== undefined && isActiveEmergency(alert)
    const sites = (siteList?.sites ?? []).filter(
        ({ id }) => !siteId || id === siteId,
    )
    const showsEveryone = onOpen !== undefined || isEmergencyActive
    const rounds = (board ?? []).filter(
        ({ round: { id, site }, urgency }) =>
            id === roundId ||
            (showsEveryone &&
                (!siteId || site.id === siteId || urgency === 'sos')),
    )
    const otherEmergencies = unresolved.filter(
        (other) =>
            isActiveEmergency(other) &&
            other.id !== alert?.id &&
            (showsEveryone || other.round?.id === roundId),
    )
    const alerts = alert ? [...otherEmergencies, alert] : otherEmergencies
    const helpers = requests.filter(
        ({ alertId, position }) =>
            position && alerts.some(({ id }) => id === alertId),
    )
    const roundScene = createRoundScene(
        round?.visits ?? [],
        trail,
        tracks?.otherPaths,
    )
    const liveScene = joinScenes(
        {
            markers: createPatrollerMarkers(
                labelContext,
                rounds,
                positions,
                alerts,
                helpers,
            ),
        },
        ...helpers.map((request) =>
            createHelperScene(
                labelContext,
                request,
                alerts.find(({ id }) => id === request.alertId),
            ),
        ),
        createAlertsScene(labelContext, alerts),
    )
    // A helper's marker stands for the emergency that they were sent to.
    const getSubjectId = (markerId: string): string =>
        helpers.find(({ id }) => id === markerId)?.alertId ?? markerId
    const focus = [
        ...roundScene.markers,
        ...liveScene.markers.filter(
            ({ id }) => getSubjectId(id) === subjectId || id === roundId,
        ),
    ].map(({ point }) => point)
    // With few sites, their pins help to locate patrollers. With nobody on patrol, they keep the map from being blank.
    const sitePins = sites.slice(0, MAX_SITE_PINS).map((site): MapMarker => ({
        id: site.id,
        point: site,
        kind: 'pin',
        tone: 'neutral',
        hollow: true,
        label: site.name,
    }))
    const isBlank = liveScene.markers.length === 0 && roundId === ''
    const overview = (siteId && sites[0]?.name) ?? t('desk.allSites')

    function open(marker: MapMarker): void {
        const id = getSubjectId(marker.id)
        if (alerts.some((shown) => shown.id === id))
            onOpen?.({ kind: 'alert', id })
        else if (positions.has(id)) onOpen?.({ kind: 'round', id })
        else if (roundId) onOpen?.({ kind: 'round', id: roundId })
        else services.selection.store.setState({ siteId: id })
    }

    const scene = joinScenes(roundScene, liveScene, {
        markers:
            isBlank ||
            (subjectId === '' && sites.length <= MAX_SITES_ALWAYS_PINNED)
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
