import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TouchableRipple } from 'react-native-paper'
import { AppText } from '../../../components/AppText'
import { CountBadge } from '../../../components/CountBadge'
import { useUnseenMessages } from '../../../context/live/useConversation'
import { useServices } from '../../../context/ServicesContext'
import { usePalette } from '../../../theme/paperThemes'
import { useLargeText } from '../../../theme/useLargeText'
import { IconAction } from '../../../components/IconAction'
import { leavePage } from '../../../components/shell/PageHeader'

const TABS = ['details', 'log'] as const
type Tab = (typeof TABS)[number]

/** Opening an emergency with a new message waiting leads to the log. */
export function useWorkspaceTab(alertId: string): [Tab, (tab: Tab) => void] {
    const { selection } = useServices()
    const unseen = useUnseenMessages(alertId).length
    const [chosen, setChosen] = useState<Tab>(unseen > 0 ? 'log' : 'details')

    // A press on the banner's strip selects the emergency again.
    useEffect(
        () =>
            selection.store.subscribe(({ selected }, before) => {
                if (
                    unseen > 0 &&
                    selected !== before.selected &&
                    selected?.id === alertId
                )
                    setChosen('log')
            }),
        [selection, alertId, unseen],
    )

    return [chosen, setChosen]
}

interface WorkspaceTabsProps {
    readonly alertId: string
    readonly chosen: Tab
    readonly onChoose: (tab: Tab) => void
}

export function WorkspaceTabs({
    alertId,
    chosen,
    onChoose,
}: WorkspaceTabsProps): ReactNode {
    const { t } = useTranslation()
    const { hairline, primary } = usePalette()
    const isLargeText = useLargeText()
    const unseen = useUnseenMessages(alertId).length
    return (
        <View className="flex-row border-b" style={{ borderColor: hairline }}>
            {isLargeText && (
                <IconAction
                    icon="arrow-left"
                    label={t('common.back')}
                    onPress={leavePage}
                />
            )}
            <View role="tablist" className="flex-1 flex-row">
                {TABS.map((tab) => (
                    <TouchableRipple
                        key={tab}
                        role="tab"
                        aria-selected={tab === chosen}
                        style={{
                            flex: 1,
                            borderBottomWidth: 3,
                            borderColor:
                                tab === chosen
                                    ? primary.foreground
                                    : 'transparent',
                        }}
                        onPress={() => {
                            onChoose(tab)
                        }}
                    >
                        <View className="min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-2">
                            <AppText
                                variant="titleSmall"
                                tone={tab === chosen ? 'primary' : 'neutral'}
                            >
                                {t(`workspace.${tab}`)}
                            </AppText>
                            {tab === 'log' && <CountBadge count={unseen} />}
                        </View>
                    </TouchableRipple>
                ))}
            </View>
        </View>
    )
}
