import {
    Children,
    createContext,
    type ReactNode,
    use,
    useEffect,
    useState,
} from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'

// Longer than a double tap, and than it takes to hold back a press that has begun.
const PRESS_DELAY = 500

const ScopeContext = createContext('')

interface PressScopeProps {
    /** What a press would act on, or whatever else decides which control lies where. */
    readonly resetKey: string | number
    readonly children: ReactNode
}

function useScopedKey(resetKey: PressScopeProps['resetKey']): string {
    return `${use(ScopeContext)}/${resetKey}`
}

/** When its `resetKey` changes, every `PressGuard` inside it ignores presses for a moment. */
export function PressScope({ resetKey, children }: PressScopeProps): ReactNode {
    return (
        <ScopeContext value={useScopedKey(resetKey)}>{children}</ScopeContext>
    )
}

interface GuardedRowsProps {
    /** In any list further up the page that changes by itself too. */
    readonly rowsAbove?: number
    readonly children: ReactNode
}

/** The keyed rows of a list that changes by itself. A row that moves ignores presses for a moment. */
export function GuardedRows({
    rowsAbove = 0,
    children,
}: GuardedRowsProps): ReactNode {
    return Children.map(children, (row, index) => (
        <PressScope resetKey={rowsAbove + index}>{row}</PressScope>
    ))
}

interface PressGuardProps extends Partial<PressScopeProps> {
    /** Turns the guard off. Only for controls that lead to SOS. */
    readonly immediate?: boolean
    readonly style?: ViewProps['style']
}

/**
 * Ignores touches and clicks for a moment after it appears or its `resetKey` changes, since they were meant for what was
 * there before. A transparent view takes them, so the control looks the same, and keys and screen readers still reach it.
 */
export function PressGuard({
    resetKey = '',
    immediate,
    style,
    children,
}: PressGuardProps): ReactNode {
    const current = useScopedKey(resetKey)
    const [readyFor, setReadyFor] = useState<string | null>(null)

    useEffect(() => {
        const timer = setTimeout(() => {
            setReadyFor(current)
        }, PRESS_DELAY)
        return () => {
            clearTimeout(timer)
            setReadyFor(null)
        }
    }, [current])

    return (
        <View style={style}>
            {children}
            {readyFor !== current && !immediate && (
                <View
                    collapsable={false}
                    style={[StyleSheet.absoluteFill, { cursor: 'pointer' }]}
                />
            )}
        </View>
    )
}
