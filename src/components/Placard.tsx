import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { Tone } from '../theme/tokens'
import type { GlyphName } from './Glyph'
import { IconDisc } from './IconDisc'
import { Words } from './Words'

interface PlacardProps {
    readonly icon: GlyphName
    readonly title: string
    readonly hint: string
    readonly tone?: Tone
    /** What to do next. */
    readonly children?: ReactNode
}

/** Stands where content would be: an empty list, or one that could not be loaded. */
export function Placard({
    icon,
    title,
    hint,
    tone = 'primary',
    children,
}: PlacardProps): ReactNode {
    return (
        <View className="grow items-center justify-center gap-gutter px-gutter py-8">
            <IconDisc icon={icon} tone={tone} size={72} />
            <View className="w-full max-w-sm gap-1">
                <Words variant="titleMedium" centred>
                    {title}
                </Words>
                <Words tone="neutral" centred>
                    {hint}
                </Words>
            </View>
            {children}
        </View>
    )
}
