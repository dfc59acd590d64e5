import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton } from '../../components/ActionButton'
import { LiveMap } from '../../components/desk/LiveMap'
import { useExtraWide } from '../../components/desk/useExtraWide'
import { Page } from '../../components/shell/Page'
import { PageHeader } from '../../components/shell/PageHeader'
import { useAlert, useUnresolvedAlerts } from '../../context/live/useAlerts'
import { useChosenSite } from '../../context/live/useBoard'
import { useServices } from '../../context/ServicesContext'
import { isEmergency } from '../../stores/liveStore'
import type { SelectedItem } from '../../stores/selectionStore'
import { usePalette } from '../../theme/paperThemes'
import { sizes } from '../../theme/tokens'
import { AlertWorkspace } from '../alerts/details/AlertWorkspace'
import { DispatchBar } from '../alerts/details/DispatchBar'
import { useWorkspaceColumns } from '../alerts/details/useWorkspaceColumns'
import { ConnectionChip } from './ConnectionChip'
import { DeskOverview } from './DeskOverview'
import { RoundPanel } from './rounds/RoundPanel'
import { SoundChip } from './SoundChip'
import { StayOpenHint } from './StayOpenHint'

const LIST_WIDTH = 340

interface OverviewButtonProps {
    readonly alertId: string
    readonly onPress: () => void
}

function OverviewButton({ alertId, onPress }: OverviewButtonProps): ReactNode {
    const { t } = useTranslation()
    const count = useUnresolvedAlerts().filter(
        ({ id }) => id !== alertId,
    ).length
    return (
        <ActionButton
            kind="outline"
            icon="format-list-bulleted"
            label={
                count > 0
                    ? t('workspace.otherAlerts', { count })
                    : t('workspace.overview')
            }
            onPress={onPress}
        />
    )
}

interface OverviewPageProps {
    readonly selectedId: string | undefined
    /** Given while the list stands in the map's place. */
    readonly onShowMap: (() => void) | undefined
}

function OverviewPage({ selectedId, onShowMap }: OverviewPageProps): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    return (
        <Page
            bare
            title={t('common.destinations.desk')}
            actions={
                <>
                    <ConnectionChip />
                    <SoundChip />
                </>
            }
            footer={
                onShowMap && (
                    <ActionButton
                        kind="tonal"
                        icon="map-outline"
                        label={t('workspace.showMap')}
                        onPress={onShowMap}
                    />
                )
            }
        >
            <DeskOverview selectedId={selectedId} onOpen={selection.select}>
                {Platform.OS !== 'web' && <StayOpenHint />}
            </DeskOverview>
        </Page>
    )
}

interface WideDeskProps {
    readonly selected: SelectedItem | null
    readonly onResolve: () => void
}

/** The list, the map and what is selected. Where they do not all fit, the list gives way first. */
export function WideDesk({ selected, onResolve }: WideDeskProps): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    const { page, card, hairline } = usePalette()
    const { alert, details } = useAlert(
        selected?.kind === 'alert' ? selected.id : '',
    )
    const { top } = useSafeAreaInsets()
    const siteId = useChosenSite()
    const isExtraWide = useExtraWide()
    const columns = useWorkspaceColumns()
    const columnsBesideList = useWorkspaceColumns(LIST_WIDTH)
    // The list takes an emergency's map's place on request, until something else is selected.
    const [listShownFor, setListShownFor] = useState<SelectedItem | null>(null)

    const hasLog = alert !== undefined && isEmergency(alert)
    const listFits = hasLog ? columnsBesideList === 3 : isExtraWide || !selected
    const hasHeader = hasLog && !listFits
    const mapFits = !hasLog || columns === 3
    const isSwapped = !listFits && mapFits && listShownFor === selected
    const close = (): void => {
        selection.select(null)
    }

    return (
        <View className="flex-1 flex-row">
            <View
                style={[
                    isSwapped
                        ? { flex: 1 }
                        : { width: LIST_WIDTH, borderRightWidth: 1 },
                    {
                        borderColor: hairline,
                        display: listFits || isSwapped ? 'flex' : 'none',
                    },
                ]}
            >
                <OverviewPage
                    selectedId={selected?.id}
                    onShowMap={
                        isSwapped
                            ? () => {
                                  setListShownFor(null)
                              }
                            : undefined
                    }
                />
            </View>
            {mapFits && !isSwapped && (
                <View
                    className="flex-1"
                    style={{
                        backgroundColor: page,
                        paddingTop: hasHeader ? top : 0,
                    }}
                >
                    {hasHeader && (
                        <PageHeader
                            title={t('common.destinations.desk')}
                            actions={
                                <OverviewButton
                                    alertId={alert.id}
                                    onPress={() => {
                                        setListShownFor(selected)
                                    }}
                                />
                            }
                        />
                    )}
                    <LiveMap
                        large
                        alert={alert}
                        roundId={
                            selected?.kind === 'round' ? selected.id : undefined
                        }
                        // Help may come from any site.
                        siteId={hasLog ? undefined : siteId}
                        onOpen={selection.select}
                    />
                    {hasLog && (
                        <DispatchBar alert={alert} details={details.data} />
                    )}
                </View>
            )}
            {selected && (
                <View
                    key={selected.id}
                    style={[
                        mapFits
                            ? {
                                  width: (hasLog ? 2 : 1) * sizes.pane,
                                  borderLeftWidth: 1,
                              }
                            : { flex: 1 },
                        { backgroundColor: card, borderColor: hairline },
                    ]}
                >
                    {selected.kind === 'alert' ? (
                        <AlertWorkspace
                            alertId={selected.id}
                            columns={columns}
                            mapPlacement="elsewhere"
                            onResolve={onResolve}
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
