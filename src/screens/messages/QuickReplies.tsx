import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from 'react-native-paper'
import { usePalette } from '../../theme/paperThemes'
import { measures } from '../../theme/tokens'
import { useSide } from './useSide'

const REPLIES = {
    patroller: ['allClear', 'runningLate', 'callMe'],
    desk: ['understood', 'areYouSafe', 'helpComing'],
} as const

interface QuickRepliesProps {
    readonly onPick: (body: string) => void
}

export function QuickReplies({ onPick }: QuickRepliesProps): ReactNode {
    const { t } = useTranslation()
    const { hairline } = usePalette()
    const replies = REPLIES[useSide()].map((reply) =>
        t(`messages.quick.${reply}`),
    )
    return (
        <View className="max-w-md flex-row flex-wrap gap-2">
            {replies.map((body) => (
                <Button
                    key={body}
                    compact
                    mode="outlined"
                    style={{
                        flexGrow: 1,
                        borderRadius: 24,
                        borderColor: hairline,
                    }}
                    contentStyle={{ minHeight: measures.target }}
                    onPress={() => {
                        onPick(body)
                    }}
                >
                    {body}
                </Button>
            ))}
        </View>
    )
}
