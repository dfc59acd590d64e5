import { router } from 'expo-router'
import { type ReactNode, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { IconAction } from '../../components/IconAction'
import { Page } from '../../components/shell/Page'
import { useChosenSite } from '../../context/live/useBoard'
import { useServices } from '../../context/ServicesContext'
import type { SelectedItem } from '../../stores/selectionStore'
import { getEmergencies } from '../../stores/liveStore'
import { useWide } from '../../theme/useWide'
import { useResolveDialog } from '../alerts/details/useResolveDialog'
import { DeskOverview } from './DeskOverview'
import { LiveMap } from '../../components/desk/LiveMap'
import { useShort } from '../../theme/useShort'
import { MapFrame } from '../../components/map/MapFrame'
import { SoundChip } from './SoundChip'
import { StayOpenHint } from './StayOpenHint'
import { WideDesk } from './WideDesk'

interface DeskProps {
    readonly selected: SelectedItem | null
}

function openPage({ kind, id }: SelectedItem): void {
    router.push(`/${kind}/${id}`)
}

function PhoneDesk({ selected }: DeskProps): ReactNode {
    const { t } = useTranslation()
    // The map would push every alert out of sight.
    const isShort = useShort()
    const openMapLabel = t(isShort ? 'workspace.showMap' : 'desk.enlargeMap')
    const emergency = useDeferredValue(
        useStore(useServices().live.store, ({ alerts }) => {
            const emergencies = getEmergencies(alerts)
            return (
                emergencies.find(({ id }) => id === selected?.id) ??
                emergencies.at(0)
            )
        }),
    )
    const siteId = useChosenSite()
    const [isEnlarged, setIsEnlarged] = useState(false)
    const map = (
        <LiveMap
            alert={emergency}
            siteId={siteId}
            large={isEnlarged}
            onOpen={openPage}
        />
    )

    return (
        <Page
            bare
            width="full"
            title={t('common.destinations.desk')}
            actions={
                <IconAction
                    icon={isEnlarged ? 'format-list-bulleted' : 'map-outline'}
                    label={isEnlarged ? t('desk.shrinkMap') : openMapLabel}
                    onPress={() => {
                        setIsEnlarged(!isEnlarged)
                    }}
                />
            }
        >
            {isEnlarged ? (
                map
            ) : (
                <DeskOverview selectedId={undefined} onOpen={openPage}>
                    <StayOpenHint trailing={<SoundChip />} />
                    {!isShort && <MapFrame>{map}</MapFrame>}
                </DeskOverview>
            )}
        </Page>
    )
}

export function DeskScreen(): ReactNode {
    // Deferred, so that a new emergency's banner is painted before its map and panel render.
    const selected = useDeferredValue(
        useStore(
            useServices().selection.store,
            (selection) => selection.selected,
        ),
    )
    const isWide = useWide()
    const { dialog, beginResolving } = useResolveDialog(
        selected?.kind === 'alert' ? selected.id : null,
    )
    return (
        <>
            {isWide ? (
                <WideDesk selected={selected} onResolve={beginResolving} />
            ) : (
                <PhoneDesk selected={selected} />
            )}
            {dialog}
        </>
    )
}
