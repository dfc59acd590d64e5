import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { MapPlacement } from '../../../components/desk/MapAndPanel'
import { PanelHeading } from '../../../components/desk/PanelHeading'
import { PendingPanel } from '../../../components/desk/PendingPanel'
import { useAlert } from '../../../context/live/useAlerts'
import { isEmergency } from '../../../stores/liveStore'
import { usePalette } from '../../../theme/paperThemes'
import { IncidentReportButton } from '../../reports/incident/IncidentReportButton'
import { EmergencyLog } from '../log/EmergencyLog'
import type { ComposerMode } from '../log/LogComposer'
import { useShort } from '../../../theme/useShort'
import { AlertPanel, type AlertPanelProps } from './AlertPanel'
import type { WorkspaceColumns } from './useWorkspaceColumns'
import { useWorkspaceTab, WorkspaceTabs } from './WorkspaceTabs'

interface AlertWorkspaceProps {
    readonly alertId: string
    readonly columns: WorkspaceColumns
    /** For a routine alert. With three columns the screen draws an emergency's map, and with fewer it is within. */
    readonly mapPlacement: MapPlacement
    /** Opens the screen's `useResolveDialog`. */
    readonly onResolve: () => void
    readonly onClose?: () => void
}

type EmergencyWorkspaceProps = Omit<
    AlertWorkspaceProps,
    'alertId' | 'mapPlacement'
> &
    Pick<AlertPanelProps, 'alert' | 'details'>

function EmergencyWorkspace({
    alert,
    details,
    columns,
    onResolve,
    onClose,
}: EmergencyWorkspaceProps): ReactNode {
    const { t } = useTranslation()
    const { page, hairline } = usePalette()
    // Both are kept here, so that turning a phone or resizing a window does not change them.
    const [tab, setTab] = useWorkspaceTab(alert.id)
    const [mode, setMode] = useState<ComposerMode>(
        alert.status === 'resolved' ? 'note' : 'message',
    )
    // Only the desk's log needs its heading, for the button that closes it.
    const isHeadless = useShort() && !onClose
    const reportButton = <IncidentReportButton alert={alert} />
    // The key keeps its open dialogs too.
    const panel = (
        <AlertPanel
            key="panel"
            alert={alert}
            details={details}
            mapPlacement={columns === 3 ? 'elsewhere' : 'within'}
            onResolve={onResolve}
        >
            {(columns === 1 || isHeadless) && reportButton}
        </AlertPanel>
    )
    const log = (
        <EmergencyLog
            alert={alert}
            details={details}
            mode={mode}
            onMode={(chosen) => {
                setMode(chosen)
                setTab('log')
            }}
        />
    )

    return (
        <View
            role="region"
            aria-label={t('alerts.details.pageTitle')}
            className={columns === 1 ? 'flex-1' : 'flex-1 flex-row'}
        >
            {columns === 1 ? (
                <>
                    <WorkspaceTabs
                        alertId={alert.id}
                        chosen={tab}
                        onChoose={setTab}
                    />
                    {tab === 'log' ? log : panel}
                </>
            ) : (
                <>
                    {panel}
                    <View
                        className="w-pane border-l"
                        style={{ backgroundColor: page, borderColor: hairline }}
                    >
                        {!isHeadless && (
                            <View className="px-gutter py-2">
                                <PanelHeading
                                    title={t('workspace.log')}
                                    action={reportButton}
                                    onClose={onClose}
                                />
                            </View>
                        )}
                        {log}
                    </View>
                </>
            )}
        </View>
    )
}

/** An open alert. A routine one is a single panel, and an emergency has its log beside that. */
export function AlertWorkspace({
    alertId,
    columns,
    ...panel
}: AlertWorkspaceProps): ReactNode {
    const { alert, details } = useAlert(alertId)
    if (!alert) return <PendingPanel query={details} onClose={panel.onClose} />
    const props = { ...panel, alert, details }
    return isEmergency(alert) ? (
        <EmergencyWorkspace {...props} columns={columns} />
    ) : (
        <AlertPanel {...props}>
            <IncidentReportButton alert={alert} />
        </AlertPanel>
    )
}
