import { router } from 'expo-router'
import { type ReactNode, useDeferredValue, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useStore } from 'zustand'
import { IconAction } from '../../components/IconAction'
import { Page } from '../../components/shell/Page'
import { AppText } from '../../components/AppText'
import { useChosenSite } from '../../context/live/useBoard'
import { useServices } from '../../context/ServicesContext'
import type { SelectedItem } from '../../stores/selectionStore'
import { getEmergencies } from '../../stores/liveStore'
import { usePalette } from '../../theme/paperThemes'
import { useWide } from '../../theme/useWide'
import { AlertPanel } from '../alerts/details/AlertPanel'
import { useNoteDialogs } from '../alerts/details/useNoteDialogs'
import type { NoteKind } from '../alerts/NoteDialog'
import { DeskOverview } from './DeskOverview'
import { ConnectionChip } from './ConnectionChip'
import { LiveMap } from '../../components/desk/LiveMap'
import { RoundPanel } from './rounds/RoundPanel'
import { SoundChip } from './SoundChip'
import { useExtraWide } from '../../components/desk/useExtraWide'

interface DeskProps {
    readonly selected: SelectedItem | null
}

function openPage({ kind, id }: SelectedItem): void {
    router.push(`/${kind}/${id}`)
}

function StayOpenHint(): ReactNode {
    const { t } = useTranslation()
    return (
        <AppText variant="bodySmall" tone="neutral">
            {t('desk.stayOpen')}
        </AppText>
    )
}

function PhoneDesk({ selected }: DeskProps): ReactNode {
    const { t } = useTranslation()
    const { hairline } = usePalette()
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
                    label={
                        isEnlarged ? t('desk.shrinkMap') : t('desk.enlargeMap')
                    }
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
                    <View className="flex-row items-center gap-3">
                        <View className="flex-1">
                            <StayOpenHint />
                        </View>
                        <SoundChip />
                    </View>
                    <View
                        className="h-56 overflow-hidden rounded-card border"
                        style={{ borderColor: hairline }}
                    >
                        {map}
                    </View>
                </DeskOverview>
            )}
        </Page>
    )
}

interface WideDeskProps extends DeskProps {
    readonly onOpenNote: (kind: NoteKind) => void
}

function WideDesk({ selected, onOpenNote }: WideDeskProps): ReactNode {
    const { t } = useTranslation()
    const { live, selection } = useServices()
    const { card, hairline } = usePalette()
    const alert = useStore(
        live.store,
        ({ alerts }) => alerts[selected?.id ?? ''],
    )
    const siteId = useChosenSite()
    // With no room for all three columns, the panel replaces the list and the map keeps its size.
    const showsList = useExtraWide() || selected === null
    const close = (): void => {
        selection.select(null)
    }

    return (
        <View className="flex-1 flex-row">
            <View
                className="w-[340px] border-r"
                style={{
                    borderColor: hairline,
                    display: showsList ? 'flex' : 'none',
                }}
            >
                <Page
                    bare
                    title={t('common.destinations.desk')}
                    actions={
                        <>
                            <ConnectionChip />
                            <SoundChip />
                        </>
                    }
                >
                    <DeskOverview
                        selectedId={selected?.id}
                        onOpen={selection.select}
                    >
                        {Platform.OS !== 'web' && <StayOpenHint />}
                    </DeskOverview>
                </Page>
            </View>
            <LiveMap
                large
                alert={alert}
                roundId={selected?.kind === 'round' ? selected.id : undefined}
                siteId={siteId}
                onOpen={selection.select}
            />
            {selected && (
                <View
                    key={selected.id}
                    className="w-pane border-l"
                    style={{ backgroundColor: card, borderColor: hairline }}
                >
                    {selected.kind === 'alert' ? (
                        <AlertPanel
                            alertId={selected.id}
                            mapPlacement="elsewhere"
                            onOpenNote={onOpenNote}
                            onClose={close}
                        />
                    ) : (
                        <RoundPanel
                            roundId={selected.id}
                            mapPlacement="elsewhere"
                            onClose={close}
                        />
                    )}
                </View>
            )}
        </View>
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
    const { dialog, openNote } = useNoteDialogs(
        selected?.kind === 'alert' ? selected.id : null,
    )
    return (
        <>
            {isWide ? (
                <WideDesk selected={selected} onOpenNote={openNote} />
            ) : (
                <PhoneDesk selected={selected} />
            )}
            {dialog}
        </>
    )
}
