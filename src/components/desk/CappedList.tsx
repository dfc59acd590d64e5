import { PAGE_SIZE } from '@wardline/domain/api/fields'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../ActionButton'
import { GuardedRows } from '../PressGuard'

interface CappedListProps<Item> {
    readonly items: readonly Item[]
    readonly rowsAbove?: number
    readonly children: (item: Item) => ReactNode
}

/** Renders a long list a page at a time. */
export function CappedList<Item>({
    items,
    rowsAbove,
    children,
}: CappedListProps<Item>): ReactNode {
    const { t } = useTranslation()
    const [shown, setShown] = useState(PAGE_SIZE)
    return (
        <>
            <GuardedRows rowsAbove={rowsAbove}>
                {items.slice(0, shown).map((item) => children(item))}
            </GuardedRows>
            {items.length > shown && (
                <ActionButton
                    kind="outline"
                    label={t('common.showMore')}
                    onPress={() => {
                        setShown(shown + PAGE_SIZE)
                    }}
                />
            )}
        </>
    )
}
