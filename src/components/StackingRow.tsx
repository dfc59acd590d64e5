import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useLargeText } from '../theme/useLargeText'

interface StackingRowProps {
    readonly leading?: ReactNode
    /** Takes the width that the others leave. */
    readonly children: ReactNode
    readonly trailing?: ReactNode
    readonly rowClassName?: string
    readonly stackClassName?: string
}

/** A row whose parts go one under another with large text. */
export function StackingRow({
    leading,
    children,
    trailing,
    rowClassName = 'items-center gap-3',
    stackClassName = '',
}: StackingRowProps): ReactNode {
    const isStacked = useLargeText()
    return (
        <View
            className={isStacked ? stackClassName : `flex-row ${rowClassName}`}
        >
            {leading}
            <View className={isStacked ? 'self-stretch' : 'flex-1'}>
                {children}
            </View>
            {trailing}
        </View>
    )
}
