import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { useSide } from './useSide'

const REPLIES = {
    patroller: ['allClear', 'onMyWay', 'runningLate', 'callMe'],
    desk: ['understood', 'areYouSafe', 'helpComing', 'callDesk'],
} as const

interface QuickRepliesProps {
    readonly onPick: (body: string) => void
}

export function QuickReplies({ onPick }: QuickRepliesProps): ReactNode {
    const { t } = useTranslation()
    const replies = REPLIES[useSide()].map((reply) =>
        t(`messages.quick.${reply}`),
    )
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-gutter"
        >
            {replies.map((body) => (
                <ActionButton
                    key={body}
                    kind="outline"
                    label={body}
                    onPress={() => {
                        onPick(body)
                    }}
                />
            ))}
        </ScrollView>
    )
}
