import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LiveMap } from '../../../components/desk/LiveMap'
import { Page } from '../../../components/shell/Page'
import { PageHeader } from '../../../components/shell/PageHeader'
import { useAlert } from '../../../context/live/useAlerts'
import { isEmergency } from '../../../stores/liveStore'
import { usePalette } from '../../../theme/paperThemes'
import { sizes } from '../../../theme/tokens'
import { useWide } from '../../../theme/useWide'
import { useLargeText } from '../../../theme/useLargeText'
import { AlertWorkspace } from './AlertWorkspace'
import { DispatchBar } from './DispatchBar'
import { useResolveDialog } from './useResolveDialog'
import { useWorkspaceColumns } from './useWorkspaceColumns'

interface AlertScreenProps {
    readonly alertId: string
}

export function AlertScreen({ alertId }: AlertScreenProps): ReactNode {
    const { t } = useTranslation()
    const mapPlacement = useWide() ? 'beside' : 'within'
    const columns = useWorkspaceColumns()
    const { dialog, beginResolving } = useResolveDialog(alertId)
    const { hairline } = usePalette()
    const { alert, details } = useAlert(alertId)
    const title = t('alerts.details.pageTitle')
    const hasLog = alert !== undefined && isEmergency(alert)
    // With large text, the tabs take the header's place.
    const hasTabsOnTop = useLargeText() && columns === 1 && hasLog
    // As on the desk, the heading is above the map alone, which leaves the contacts and helpers the whole height.
    const hasMap = columns === 3 && hasLog
    return (
        <Page
            bare
            width="full"
            title={title}
            hideHeader={hasMap || hasTabsOnTop}
        >
            <View className="flex-1 flex-row">
                {hasMap && (
                    <View className="flex-1">
                        <PageHeader title={title} />
                        <LiveMap large alert={alert} />
                        <DispatchBar alert={alert} details={details.data} />
                    </View>
                )}
                <View
                    className={hasMap ? 'border-l' : 'flex-1'}
                    style={
                        hasMap && {
                            width: 2 * sizes.pane,
                            borderColor: hairline,
                        }
                    }
                >
                    <AlertWorkspace
                        key={alertId}
                        alertId={alertId}
                        columns={columns}
                        mapPlacement={mapPlacement}
                        onResolve={beginResolving}
                    />
                </View>
            </View>
            {dialog}
        </Page>
    )
}
