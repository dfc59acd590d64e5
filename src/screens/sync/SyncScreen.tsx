import { useIsFocused } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../components/ActionButton'
import { CaptionDivider } from '../../components/CaptionDivider'
import { FigureCard } from '../../components/FigureCard'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Notice } from '../../components/Notice'
import { Panel } from '../../components/Panel'
import { StatusMessage } from '../../components/StatusMessage'
import { SectionTitle } from '../../components/SectionTitle'
import { Page } from '../../components/shell/Page'
import { useUnsentWork } from '../../context/patroller/useUnsentWork'
import { useServices } from '../../context/ServicesContext'
import {
    isWaiting,
    getPhotoIds,
    groupItems,
} from '../../services/patroller/outbox/writes'
import { isUnsentWork } from '../../services/patroller/urgent/urgentItem'
import { ignoreNotSaved } from '../../services/storage'
import { RefusedCard } from './RefusedCard'
import { SyncStatus } from './SyncStatus'
import { useItemGroupLabels } from './useItemGroupLabels'

const MAX_LISTED = 50

export function SyncScreen(): ReactNode {
    const { t } = useTranslation()
    const { outbox, urgent } = useServices()
    const hasUnsentSos = useUnsentWork().sos
    const urgentCount = useStore(
        urgent.store,
        (state) => state.items.filter(isUnsentWork).length,
    )
    const items = useStore(outbox.store, (state) => state.items)
    const unreadable = useStore(outbox.store, (state) => state.unreadable)
    const getLabels = useItemGroupLabels()
    const waiting = groupItems(items.filter(isWaiting))
    const waitingCount = waiting.length + urgentCount + Number(hasUnsentSos)
    const refused = groupItems(items.filter((item) => !isWaiting(item)))
    const photos = new Set(items.filter(isWaiting).flatMap(getPhotoIds)).size
    const isShowingRefusals =
        useIsFocused() && items.some(({ status }) => status === 'refused')

    useEffect(() => {
        if (isShowingRefusals) outbox.noteRefusals().catch(ignoreNotSaved)
    }, [outbox, isShowingRefusals, items])

    return (
        <Page
            title={t('common.destinations.sync')}
            footer={
                waiting.length > 0 && (
                    <ActionButton
                        icon="cloud-upload-outline"
                        label={t('sync.sendNow')}
                        onPress={() => void outbox.sendNow()}
                    />
                )
            }
        >
            {unreadable > 0 && (
                <Notice
                    icon="file-question-outline"
                    tone="warn"
                    text={t('sync.unreadable', { count: unreadable })}
                />
            )}
            {items.length + waitingCount + unreadable === 0 ? (
                <StatusMessage
                    icon="cloud-check-outline"
                    tone="good"
                    title={t('sync.allSent')}
                    hint={t('sync.allSentHint')}
                />
            ) : (
                <FigureCard
                    figures={[
                        {
                            label: t('sync.figures.waiting'),
                            value: waitingCount,
                            tone: waitingCount > 0 ? 'primary' : undefined,
                        },
                        { label: t('sync.figures.photos'), value: photos },
                        {
                            label: t('sync.figures.refused'),
                            value: refused.length,
                            tone: refused.length > 0 ? 'bad' : undefined,
                        },
                    ]}
                />
            )}
            {urgentCount > 0 && (
                <Notice
                    icon="cloud-upload-outline"
                    tone="primary"
                    text={t('sync.urgent', { count: urgentCount })}
                />
            )}
            {refused.length > 0 && (
                <SectionTitle>{t('sync.refusedTitle')}</SectionTitle>
            )}
            {refused.map((group) => (
                <RefusedCard
                    key={group[0].clientId}
                    group={group}
                    labels={getLabels(group)}
                />
            ))}
            {waiting.length > 0 && (
                <>
                    <SectionTitle>{t('sync.waitingTitle')}</SectionTitle>
                    <SyncStatus />
                    <Panel className="px-gutter py-2">
                        {waiting.slice(0, MAX_LISTED).map((group) => {
                            const { icon, ...lines } = getLabels(group)
                            return (
                                <ListRow
                                    key={group[0].clientId}
                                    {...lines}
                                    leading={
                                        <IconDisc icon={icon} tone="primary" />
                                    }
                                />
                            )
                        })}
                    </Panel>
                </>
            )}
            {waiting.length > MAX_LISTED && (
                <CaptionDivider>
                    {t('sync.andMore', { count: waiting.length - MAX_LISTED })}
                </CaptionDivider>
            )}
        </Page>
    )
}
