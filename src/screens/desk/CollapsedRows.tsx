import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { GuardedRows } from '../../components/PressGuard'

interface CollapsedRowsProps {
    readonly max: number
    readonly rowsAbove: number
    readonly expandLabel: string
    readonly children: readonly ReactNode[]
}

/** The first rows of a list that changes by itself, with a button for the rest. */
export function CollapsedRows({
    max,
    rowsAbove,
    expandLabel,
    children,
}: CollapsedRowsProps): ReactNode {
    const { t } = useTranslation()
    const [isExpanded, setIsExpanded] = useState(false)
    return (
        <>
            <GuardedRows rowsAbove={rowsAbove}>
                {isExpanded ? children : children.slice(0, max)}
            </GuardedRows>
            {children.length > max && (
                <ActionButton
                    kind="quiet"
                    label={isExpanded ? t('desk.banner.fewer') : expandLabel}
                    onPress={() => {
                        setIsExpanded(!isExpanded)
                    }}
                />
            )}
        </>
    )
}
