import type { Message } from '@wardline/domain/messages/schemas'
import type { TFunction } from 'i18next'

const MAX_QUOTE_LENGTH = 100

/** A message with its sender, short enough for a notice that does not scroll. */
export function formatMessageQuote(
    t: TFunction,
    { sender, body }: Pick<Message, 'sender' | 'body'>,
): string {
    const characters = Array.from(body.replace(/\s+/g, ' '))
    const ellipsis = characters.length > MAX_QUOTE_LENGTH ? '…' : ''
    return t('messages.quotedFrom', {
        name: sender.name,
        body: characters.slice(0, MAX_QUOTE_LENGTH).join('') + ellipsis,
    })
}
