export const reports = {
    rangeReversed: 'The range must end after it starts.',
    rangeTooLong: 'A range can be at most {{days}} days. Choose a shorter one.',
} as const
