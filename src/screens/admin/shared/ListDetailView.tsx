import { router, useLocalSearchParams } from 'expo-router'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import type { IconName } from '../../../components/Icon'
import { QueryView } from '../../../components/QueryView'
import type { QueryResult } from '../../../context/queryResult'
import { matchesSearch } from '../../../components/matchesSearch'
import { Panel } from '../../../components/Panel'
import { StatusMessage } from '../../../components/StatusMessage'
import { PageSlotsContext } from '../../../components/shell/pageSlots'
import { FloatingAction } from '../../../components/shell/FloatingAction'
import { Page } from '../../../components/shell/Page'
import { leavePage } from '../../../components/shell/PageHeader'
import { SplitView } from '../../../components/shell/SplitView'
import { useWide } from '../../../theme/useWide'
import { RecordFallbackPage } from './RecordFallbackPage'
import {
    MIN_ITEMS_FOR_SEARCH,
    SearchField,
} from '../../../components/forms/SearchField'

// The list beside it already has the way back and the layout's notices.
const DETAIL_PAGE_SLOTS = { onRail: true }

interface ListDetailViewProps<Item> {
    readonly kind: 'sites' | 'plans'
    readonly icon: IconName
    readonly from: QueryResult<readonly Item[]>
    /** The item that the address names. */
    readonly openedId?: string
    readonly getSearchText: (item: Item) => string
    readonly renderCard: (item: Item) => ReactNode
    readonly renderDetail: (item: Item, onDeleted?: () => void) => ReactNode
}

/** A searchable list with its detail: beside it on a monitor, and on a page of its own on a phone. */
export function ListDetailView<Item extends { readonly id: string }>({
    kind,
    icon,
    from,
    openedId,
    getSearchText,
    renderCard,
    renderDetail,
}: Readonly<ListDetailViewProps<Item>>): ReactNode {
    const { t } = useTranslation()
    const isWide = useWide()
    const [search, setSearch] = useState('')
    const { selected: pickedId = openedId } = useLocalSearchParams<{
        selected?: string
    }>()
    const title = t(`common.destinations.${kind}`)
    const items = from.data ?? []
    const picked = items.find(({ id }) => id === pickedId)
    if (openedId && !isWide)
        return picked ? (
            renderDetail(picked, leavePage)
        ) : (
            <RecordFallbackPage title={title} from={from} />
        )

    const matching = items.filter((item) =>
        matchesSearch(getSearchText(item), search),
    )
    const shown = pickedId ? picked : matching[0]
    const isGone = pickedId !== undefined && from.data !== undefined
    const add = {
        icon: 'plus',
        label: t(`admin.${kind}.add`),
        onPress: () => {
            router.push(`/${kind}/new`)
        },
    } as const
    const open = (id: string): void => {
        if (isWide) router.setParams({ selected: id })
        else router.push(`/${kind}/${id}`)
    }
    const placeholder = isGone
        ? ({
              icon: 'map-marker-off-outline',
              title: t('common.noRecord'),
              hint: t('admin.notFoundHint'),
          } as const)
        : ({
              icon: 'map-outline',
              title: t(`admin.${kind}.asideTitle`),
              hint: t(`admin.${kind}.asideHint`),
          } as const)
    const detail = shown ? (
        <Fragment key={shown.id}>{renderDetail(shown)}</Fragment>
    ) : (
        <StatusMessage tone="neutral" {...placeholder} />
    )
    const emptyMessage =
        items.length > 0 ? (
            <StatusMessage
                icon="magnify"
                tone="neutral"
                title={t('common.noMatch')}
                hint={t('admin.noMatchHint')}
            />
        ) : (
            <StatusMessage
                icon={icon}
                title={t(`admin.${kind}.emptyTitle`)}
                hint={t(`admin.${kind}.emptyHint`)}
            >
                <ActionButton {...add} />
            </StatusMessage>
        )
    const cards = matching.map((item) => (
        <Panel
            key={item.id}
            selected={isWide && item === shown}
            onPress={() => {
                open(item.id)
            }}
        >
            {renderCard(item)}
        </Panel>
    ))

    return (
        <SplitView
            detail={
                <PageSlotsContext value={DETAIL_PAGE_SLOTS}>
                    {detail}
                </PageSlotsContext>
            }
        >
            <Page
                title={title}
                floating={
                    items.length > 0 ? <FloatingAction {...add} /> : undefined
                }
                onRefresh={from.refetch}
            >
                {(items.length >= MIN_ITEMS_FOR_SEARCH || search !== '') && (
                    <SearchField
                        label={t(`admin.${kind}.search`)}
                        value={search}
                        onChange={setSearch}
                    />
                )}
                <QueryView query={from}>
                    {() => (cards.length > 0 ? cards : emptyMessage)}
                </QueryView>
            </Page>
        </SplitView>
    )
}
