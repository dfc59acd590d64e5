import { router } from 'expo-router'
import { Fragment, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import type { GlyphName } from '../../../components/Glyph'
import { Loaded, type Reading } from '../../../components/Loaded'
import { matchesSearch } from '../../../components/matchesSearch'
import { Panel } from '../../../components/Panel'
import { Placard } from '../../../components/Placard'
import { ChromeContext } from '../../../components/shell/chrome'
import { FloatingAction } from '../../../components/shell/FloatingAction'
import { Page } from '../../../components/shell/Page'
import { leavePage } from '../../../components/shell/PageHeader'
import { SplitView } from '../../../components/shell/SplitView'
import { useWide } from '../../../theme/useWide'
import { AbsentPage } from './AbsentPage'
import { SEARCH_FROM, SearchField } from '../../../components/forms/SearchField'

// The list beside it already has the way back and the layout's notices.
const BESIDE_THE_LIST = { onRail: true }

interface CatalogueProps<Item> {
    readonly kind: 'sites' | 'plans'
    readonly icon: GlyphName
    readonly from: Reading<readonly Item[]>
    /** The item that the address names. */
    readonly openedId?: string
    readonly searchedText: (item: Item) => string
    readonly renderCard: (item: Item) => ReactNode
    readonly renderDetail: (item: Item, onDeleted?: () => void) => ReactNode
}

/** A searchable list with its detail: beside it on a monitor, and on a page of its own on a phone. */
export function Catalogue<Item extends { readonly id: string }>({
    kind,
    icon,
    from,
    openedId,
    searchedText,
    renderCard,
    renderDetail,
}: Readonly<CatalogueProps<Item>>): ReactNode {
    const { t } = useTranslation()
    const isWide = useWide()
    const [search, setSearch] = useState('')
    const [pickedId, setPickedId] = useState(openedId)
    const title = t(`common.places.${kind}`)
    const items = from.data ?? []
    const picked = items.find(({ id }) => id === pickedId)
    if (openedId && !isWide)
        return picked ? (
            renderDetail(picked, leavePage)
        ) : (
            <AbsentPage title={title} from={from} />
        )

    const matching = items.filter((item) =>
        matchesSearch(searchedText(item), search),
    )
    const shown = picked ?? matching[0]
    const add = {
        icon: 'plus',
        label: t(`admin.${kind}.add`),
        onPress: () => {
            router.push(`/${kind}/new`)
        },
    } as const
    const open = (id: string): void => {
        if (isWide) setPickedId(id)
        else router.push(`/${kind}/${id}`)
    }
    const detail = shown ? (
        <Fragment key={shown.id}>{renderDetail(shown)}</Fragment>
    ) : (
        <Placard
            icon="map-outline"
            tone="neutral"
            title={t(`admin.${kind}.asideTitle`)}
            hint={t(`admin.${kind}.asideHint`)}
        />
    )
    const nothing =
        items.length > 0 ? (
            <Placard
                icon="magnify"
                tone="neutral"
                title={t('common.noMatch')}
                hint={t('admin.noMatchHint')}
            />
        ) : (
            <Placard
                icon={icon}
                title={t(`admin.${kind}.emptyTitle`)}
                hint={t(`admin.${kind}.emptyHint`)}
            >
                <ActionButton {...add} />
            </Placard>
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
                <ChromeContext value={BESIDE_THE_LIST}>{detail}</ChromeContext>
            }
        >
            <Page
                title={title}
                floating={
                    items.length > 0 ? <FloatingAction {...add} /> : undefined
                }
                onRefresh={from.refetch}
            >
                {(items.length >= SEARCH_FROM || search !== '') && (
                    <SearchField
                        label={t(`admin.${kind}.search`)}
                        value={search}
                        onChange={setSearch}
                    />
                )}
                <Loaded from={from}>
                    {() => (cards.length > 0 ? cards : nothing)}
                </Loaded>
            </Page>
        </SplitView>
    )
}
